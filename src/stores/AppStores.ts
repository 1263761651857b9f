import type { i18n as I18n } from 'i18next';
import { makeObservable, observable, reaction, runInAction } from 'mobx';
import { getCellKey } from '../domain/coordinates';
import { MINUTE_MS } from '../domain/taiwanTime';
import type { WatchedPlace } from '../domain/watchedPlace';
import type { WeatherSnapshot } from '../domain/weather';
import { createI18n } from '../i18n';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/common';
import { clearAllRecords } from '../storage/KeyValueRepository';
import { CampusStore } from './CampusStore';
import { ClockStore } from './ClockStore';
import { ContentStore } from './ContentStore';
import { ForecastPointStore } from './ForecastPointStore';
import { HealthStore } from './HealthStore';
import { MedicalStore } from './MedicalStore';
import { NotifierStore } from './NotifierStore';
import { PlaceStore } from './PlaceStore';
import type { RemoteCache } from './RemoteCache';
import { SettingsStore } from './SettingsStore';
import { SpotStore } from './SpotStore';
import { ToastStore } from './ToastStore';
import { TripStore } from './TripStore';
import { WarningStore } from './WarningStore';
import { createWeatherCache } from './weatherCache';

const CLOCK_TICK_INTERVAL_MS = MINUTE_MS / 2;
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export class AppStores {
  status: 'loading' | 'ready' | 'failed' = 'loading';

  /** Each `RemoteCache` adds itself. */
  readonly remoteCaches: Pick<
    RemoteCache<unknown>,
    'refreshWatched' | 'clearMemory'
  >[] = [];
  readonly toasts = new ToastStore();
  readonly i18n: I18n;
  readonly clock: ClockStore;
  readonly settings: SettingsStore;
  readonly place: PlaceStore;
  readonly weather: RemoteCache<WeatherSnapshot>;
  readonly campus: CampusStore;
  readonly content: ContentStore;
  readonly forecastPoints: ForecastPointStore;
  readonly health: HealthStore;
  readonly medical: MedicalStore;
  readonly spots: SpotStore;
  readonly trips: TripStore;
  readonly warnings: WarningStore;
  readonly notifier: NotifierStore;

  private loading: Promise<void> | null = null;

  constructor(readonly services: Services) {
    this.clock = new ClockStore(services.device);
    this.settings = new SettingsStore(this);
    this.i18n = createI18n(this.settings.current.language);
    this.place = new PlaceStore(this);
    this.weather = createWeatherCache(this);
    this.campus = new CampusStore(this);
    this.content = new ContentStore(this);
    this.forecastPoints = new ForecastPointStore(this);
    this.health = new HealthStore(this);
    this.medical = new MedicalStore(this);
    this.spots = new SpotStore(this);
    this.trips = new TripStore(this);
    this.warnings = new WarningStore(this);
    this.notifier = new NotifierStore(this);
    makeObservable(this, { status: observable });
    reaction(
      () => this.settings.current.language,
      (language) => this.i18n.changeLanguage(language),
    );
  }

  get watchedPlaces(): WatchedPlace[] {
    return [
      ...this.campus.watchedPlaces,
      ...this.spots.watchedPlaces,
      ...this.trips.watchedPlaces,
    ];
  }

  /** Reads the device's records once, for the screens and background tasks alike. Sets `status`. */
  load(): Promise<void> {
    this.loading ??= this.loadRecords();
    return this.loading;
  }

  /** Starts the timers and subscriptions that run while the app is on screen. */
  start(): Unsubscribe {
    const { device } = this.services;
    const timers = [
      setInterval(() => this.clock.tick(), CLOCK_TICK_INTERVAL_MS),
      setInterval(() => this.refreshCaches(), REFRESH_INTERVAL_MS),
    ];
    const subscriptions = [
      device.onResume(() => this.resume()),
      device.onReconnect(() => this.refreshCaches()),
      this.notifier.start(),
    ];
    this.resume();
    return () => {
      timers.forEach((timer) => clearInterval(timer));
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  async clearLocalData(): Promise<void> {
    try {
      await clearAllRecords(this.services.storage);
    } catch {
      this.toasts.showError(this.i18n.t('settings.clear.failed'));
      return;
    }
    this.remoteCaches.forEach((cache) => cache.clearMemory());
    void this.notifier.cancelNotifications();
    // Leaving `ready` stops and restarts everything that `start` began.
    this.setStatus('loading');
    this.loading = null;
    await this.load();
  }

  private resume(): void {
    this.clock.tick();
    this.refreshCaches();
    void this.place.refresh();
  }

  private refreshCaches(): void {
    this.remoteCaches.forEach((cache) => cache.refreshWatched());
  }

  private async loadRecords(): Promise<void> {
    const { place, campus, health, spots, trips, warnings, notifier } = this;
    try {
      // Settings come first, so that a message about another record is in the user's language.
      await this.settings.load();
      await Promise.all(
        [place, campus, health, spots, trips, warnings, notifier].map((store) =>
          store.load(),
        ),
      );
      if (place.current) {
        await this.weather.restore(getCellKey(place.current));
      }
      this.setStatus('ready');
    } catch {
      // Starting empty instead would let a later write replace what is stored.
      this.loading = null;
      this.setStatus('failed');
    }
  }

  private setStatus(status: AppStores['status']): void {
    runInAction(() => {
      this.status = status;
    });
  }
}

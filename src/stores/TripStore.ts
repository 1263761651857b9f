import { Mutex } from 'async-mutex';
import { nanoid } from 'nanoid/non-secure';
import { getCellKey } from '../domain/coordinates';
import { getTaiwanDate } from '../domain/taiwanTime';
import { TRIP_LIMITS, type Trip, type TripDraft } from '../domain/trip';
import { isStopPast, sortStops, sortTrips } from '../domain/tripSchedule';
import type { WatchedPlace } from '../domain/watchedPlace';
import { TRIP_FORMAT } from '../storage/formats/trip';
import type { RootStore } from './RootStore';
import { StoredCollection } from './StoredCollection';

export class TripStore {
  private readonly collection: StoredCollection<Trip>;
  /** Keeps the limit check and its write together. */
  private readonly mutex = new Mutex();

  constructor(private readonly root: RootStore) {
    this.collection = new StoredCollection(root, TRIP_FORMAT);
  }

  /** In the order of `sortTrips`. */
  get all(): Trip[] {
    return sortTrips(this.collection.values, this.root.clock.now);
  }

  get watchedPlaces(): WatchedPlace[] {
    const today = getTaiwanDate(this.root.clock.getTime());
    return this.collection.values
      .flatMap(({ stops }) => stops)
      .filter(({ date }) => date >= today)
      .map(({ name, townshipCode, date }) => ({
        source: 'stop',
        name,
        townshipCode,
        date,
      }));
  }

  load(): Promise<void> {
    return this.collection.load();
  }

  getTrip(tripId: string): Trip | null {
    return this.collection.get(tripId);
  }

  /** Shows the limit message and returns false when no trip can be added. */
  checkTripLimit(): boolean {
    const limit = TRIP_LIMITS.maxTripCount;
    if (this.collection.size < limit) {
      return true;
    }
    this.root.toasts.showError(this.root.i18n.t('trips.limit', { limit }));
    return false;
  }

  /** Adds a trip, or replaces the one with `tripId`. Resolves to its id, or to null after showing why it was not saved. */
  saveTrip(draft: TripDraft, tripId = nanoid()): Promise<string | null> {
    return this.mutex.runExclusive(async () => {
      const savedTrip = this.getTrip(tripId);
      if (!savedTrip && !this.checkTripLimit()) {
        return null;
      }
      const isSaved = await this.collection.save(tripId, {
        ...draft,
        id: tripId,
        createdAt: savedTrip?.createdAt ?? this.root.clock.getTime(),
        stops: sortStops(draft.stops),
      });
      return isSaved ? tripId : null;
    });
  }

  deleteTrip(tripId: string): Promise<boolean> {
    return this.mutex.runExclusive(() => this.collection.remove(tripId));
  }

  /** Loads the weather of every stop that is still ahead, on screen or not. */
  async loadWeather({ stops }: Trip): Promise<void> {
    const { clock, weather } = this.root;
    const cellKeys = new Set(
      stops
        .filter((stop) => !isStopPast(stop, clock.getTime()))
        .map(getCellKey),
    );
    await Promise.all([...cellKeys].map((key) => weather.refresh(key)));
  }
}

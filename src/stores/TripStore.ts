import { nanoid } from 'nanoid/non-secure';
import { getCellKey } from '../domain/coordinates';
import { getTaiwanDate } from '../domain/taiwanTime';
import {
  TRIP_LIMITS,
  tripDraftSchema,
  type Trip,
  type TripDraft,
} from '../domain/trip';
import { isStopPast, sortStops, sortTrips } from '../domain/tripSchedule';
import type { WatchedPlace } from '../domain/watchedPlace';
import { TRIP_FORMAT } from '../storage/formats/trip';
import type { AppStores } from './AppStores';
import { LimitedCollection } from './LimitedCollection';

export class TripStore {
  private readonly collection: LimitedCollection<Trip>;

  constructor(private readonly root: AppStores) {
    this.collection = new LimitedCollection(root, TRIP_FORMAT, {
      maxCount: TRIP_LIMITS.maxTripCount,
      messageKey: 'trips.limit',
    });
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

  checkCapacity(): boolean {
    return this.collection.checkCapacity();
  }

  /** Adds a trip, or replaces the one with `tripId`. Resolves to its id, or to null after showing why it was not saved. */
  async saveTrip(draft: TripDraft, tripId = nanoid()): Promise<string | null> {
    const isSaved = await this.collection.update(tripId, (savedTrip) => ({
      ...tripDraftSchema.parse({ ...draft, stops: sortStops(draft.stops) }),
      id: tripId,
      createdAt: savedTrip?.createdAt ?? this.root.clock.getTime(),
    }));
    return isSaved ? tripId : null;
  }

  deleteTrip(tripId: string): Promise<boolean> {
    return this.collection.remove(tripId);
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

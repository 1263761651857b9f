import { Mutex } from 'async-mutex';
import { nanoid } from 'nanoid/non-secure';
import { MAX_SPOT_COUNT, type Spot, type SpotDraft } from '../domain/spot';
import type { WatchedPlace } from '../domain/watchedPlace';
import { SPOT_FORMAT } from '../storage/formats/spot';
import type { RootStore } from './RootStore';
import { StoredCollection } from './StoredCollection';

export class SpotStore {
  private readonly collection: StoredCollection<Spot>;
  /** Keeps the limit check and its write together. */
  private readonly addMutex = new Mutex();

  constructor(private readonly root: RootStore) {
    this.collection = new StoredCollection(root, SPOT_FORMAT);
  }

  /** In the order in which they were added. */
  get all(): Spot[] {
    return this.collection.values.sort(
      (first, second) => first.createdAt - second.createdAt,
    );
  }

  get watchedPlaces(): WatchedPlace[] {
    return this.all.map(({ name, position }) => ({
      source: 'spot',
      name,
      townshipCode: position.townshipCode,
    }));
  }

  load(): Promise<void> {
    return this.collection.load();
  }

  getSpot(spotId: string): Spot | null {
    return this.collection.get(spotId);
  }

  /** Shows the limit message and returns false when the list is full. */
  checkCapacity(): boolean {
    const hasCapacity = this.collection.size < MAX_SPOT_COUNT;
    if (!hasCapacity) {
      this.root.toasts.showError(
        this.root.i18n.t('fisheries.limit', { limit: MAX_SPOT_COUNT }),
      );
    }
    return hasCapacity;
  }

  /** Resolves to the new id, or to null after a toast has said why nothing was saved. */
  addSpot(draft: SpotDraft): Promise<string | null> {
    return this.addMutex.runExclusive(async () => {
      if (!this.checkCapacity()) {
        return null;
      }
      const id = nanoid();
      const spot = { ...draft, id, createdAt: this.root.clock.getTime() };
      return (await this.collection.save(id, spot)) ? id : null;
    });
  }

  updateSpot(spot: Spot, draft: SpotDraft): Promise<boolean> {
    return this.collection.save(spot.id, { ...spot, ...draft });
  }

  deleteSpot(spotId: string): Promise<boolean> {
    return this.collection.remove(spotId);
  }
}

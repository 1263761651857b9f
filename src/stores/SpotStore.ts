import { nanoid } from 'nanoid/non-secure';
import {
  MAX_SPOT_COUNT,
  spotDraftSchema,
  type Spot,
  type SpotDraft,
} from '../domain/spot';
import type { WatchedPlace } from '../domain/watchedPlace';
import { SPOT_FORMAT } from '../storage/formats/spot';
import type { AppStores } from './AppStores';
import { LimitedCollection } from './LimitedCollection';

export class SpotStore {
  private readonly collection: LimitedCollection<Spot>;

  constructor(private readonly root: AppStores) {
    this.collection = new LimitedCollection(root, SPOT_FORMAT, {
      maxCount: MAX_SPOT_COUNT,
      messageKey: 'fisheries.limit',
    });
  }

  /** In the order in which they were added. */
  get all(): Spot[] {
    return this.collection.values.sort(
      (first, second) => first.createdAt - second.createdAt,
    );
  }

  get watchedPlaces(): WatchedPlace[] {
    return this.all.map(({ name, townshipCode }) => ({
      source: 'spot',
      name,
      townshipCode,
    }));
  }

  load(): Promise<void> {
    return this.collection.load();
  }

  getSpot(spotId: string): Spot | null {
    return this.collection.get(spotId);
  }

  checkCapacity(): boolean {
    return this.collection.checkCapacity();
  }

  /** Adds a spot, or replaces the one with `spotId`. Resolves to its id, or to null after showing why it was not saved. */
  async saveSpot(draft: SpotDraft, spotId = nanoid()): Promise<string | null> {
    const isSaved = await this.collection.update(spotId, (savedSpot) => ({
      ...spotDraftSchema.parse(draft),
      id: spotId,
      createdAt: savedSpot?.createdAt ?? this.root.clock.getTime(),
    }));
    return isSaved ? spotId : null;
  }

  deleteSpot(spotId: string): Promise<boolean> {
    return this.collection.remove(spotId);
  }
}

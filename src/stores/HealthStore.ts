import {
  DEFAULT_HEALTH_PREFERENCES,
  type HealthPreferences,
  type HealthProfile,
} from '../domain/healthProfile';
import { HEALTH_PROFILE_FORMAT } from '../storage/formats/healthProfile';
import type { AppStores } from './AppStores';
import { StoredCollection } from './StoredCollection';

const RECORD_ID = 'current';

export class HealthStore {
  private readonly collection: StoredCollection<HealthProfile>;

  constructor(private readonly root: AppStores) {
    this.collection = new StoredCollection(root, HEALTH_PROFILE_FORMAT);
  }

  /** Null until the user saves one. */
  get profile(): HealthProfile | null {
    return this.collection.get(RECORD_ID);
  }

  get preferences(): HealthPreferences {
    return this.profile ?? DEFAULT_HEALTH_PREFERENCES;
  }

  load(): Promise<void> {
    return this.collection.load();
  }

  saveProfile(preferences: HealthPreferences): Promise<boolean> {
    return this.collection.save(RECORD_ID, {
      ...preferences,
      id: RECORD_ID,
      updatedAt: new Date(this.root.clock.getTime()).toISOString(),
    });
  }
}

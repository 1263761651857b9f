import type { WatchedPlace } from '../domain/watchedPlace';
import type { RootStore } from './RootStore';

export class CampusStore {
  constructor(private readonly root: RootStore) {}

  get watchedPlaces(): WatchedPlace[] {
    return [];
  }

  async load(): Promise<void> {}
}

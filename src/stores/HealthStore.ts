import type { RootStore } from './RootStore';

export class HealthStore {
  constructor(private readonly root: RootStore) {}

  async load(): Promise<void> {}
}

import type { RootStore } from './RootStore';

export class WarningStore {
  constructor(private readonly root: RootStore) {}

  async load(): Promise<void> {}

  async refresh(): Promise<void> {}
}

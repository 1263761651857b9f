import type { RootStore } from './RootStore';

export class ForecastPointStore {
  constructor(private readonly root: RootStore) {}
}

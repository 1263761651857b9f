import type { RootStore } from './RootStore';

export class ContentStore {
  constructor(private readonly root: RootStore) {}
}

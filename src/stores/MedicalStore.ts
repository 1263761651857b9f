import type { RootStore } from './RootStore';

export class MedicalStore {
  constructor(private readonly root: RootStore) {}
}

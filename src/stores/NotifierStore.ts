import type { PermissionStatus, Unsubscribe } from '../services/common';
import type { RootStore } from './RootStore';

export class NotifierStore {
  permission: PermissionStatus = 'requestable';

  constructor(private readonly root: RootStore) {}

  async load(): Promise<void> {}

  start(): Unsubscribe {
    return () => {};
  }

  async requestPermission(): Promise<void> {
    await this.root.services.notifications.requestPermission();
  }

  async syncInBackground(): Promise<void> {
    await this.root.load();
  }
}

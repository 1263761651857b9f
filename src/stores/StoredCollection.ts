import { Mutex } from 'async-mutex';
import { observable, runInAction } from 'mobx';
import {
  KeyValueRepository,
  type CollectionFormat,
} from '../storage/KeyValueRepository';
import type { Repository } from '../storage/repository';
import type { AppStores } from './AppStores';

/**
 * The user's records of one kind, observable and stored on the device.
 * Memory changes only after a write succeeds, so a screen never shows unsaved
 * data. A failed write shows a toast and resolves to false.
 */
export class StoredCollection<Value> {
  private readonly records = observable.map<string, Value>({}, { deep: false });
  private readonly mutex = new Mutex();
  private readonly repository: Repository<Value>;

  constructor(
    private readonly root: AppStores,
    format: CollectionFormat<Value>,
  ) {
    this.repository = new KeyValueRepository(
      root.services.storage,
      format,
      () => root.toasts.showError(root.i18n.t('common.unreadableRecord')),
    );
  }

  get size(): number {
    return this.records.size;
  }

  get values(): Value[] {
    return [...this.records.values()];
  }

  get(id: string): Value | null {
    return this.records.get(id) ?? null;
  }

  /** Writes wait for it, so that none builds on the records that it replaces. */
  load(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const records = await this.repository.getMany(
        await this.repository.listIds(),
      );
      runInAction(() => this.records.replace(records));
    });
  }

  save(id: string, value: Value): Promise<boolean> {
    return this.update(id, () => value);
  }

  /** `createValue` sees the result of every earlier write. */
  update(
    id: string,
    createValue: (current: Value | null) => Value,
  ): Promise<boolean> {
    return this.runWrite(async () => {
      const value = createValue(this.get(id));
      await this.repository.save(id, value);
      runInAction(() => this.records.set(id, value));
    });
  }

  remove(id: string): Promise<boolean> {
    return this.runWrite(async () => {
      await this.repository.removeMany([id]);
      runInAction(() => this.records.delete(id));
    });
  }

  private async runWrite(write: () => Promise<void>): Promise<boolean> {
    try {
      await this.mutex.runExclusive(write);
      return true;
    } catch {
      this.root.toasts.showError(this.root.i18n.t('common.saveFailed'));
      return false;
    }
  }
}

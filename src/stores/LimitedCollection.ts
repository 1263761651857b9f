import { Mutex } from 'async-mutex';
import type { CollectionFormat } from '../storage/KeyValueRepository';
import type { AppStores } from './AppStores';
import { StoredCollection } from './StoredCollection';

interface RecordLimit {
  maxCount: number;
  messageKey: `${'trips' | 'fisheries' | 'campus'}.limit`;
}

/** A `StoredCollection` that refuses a record beyond its limit, also when several are added at once. */
export class LimitedCollection<Value> extends StoredCollection<Value> {
  /** Keeps the limit check and its write together. */
  private readonly limitMutex = new Mutex();
  private readonly showLimitMessage: () => void;

  constructor(
    root: AppStores,
    format: CollectionFormat<Value>,
    private readonly limit: RecordLimit,
  ) {
    super(root, format);
    this.showLimitMessage = () =>
      root.toasts.showError(
        root.i18n.t(limit.messageKey, { limit: limit.maxCount }),
      );
  }

  /** Shows the limit message and returns false when no record can be added. */
  checkCapacity(): boolean {
    const hasCapacity = this.size < this.limit.maxCount;
    if (!hasCapacity) {
      this.showLimitMessage();
    }
    return hasCapacity;
  }

  override update(
    id: string,
    createValue: (current: Value | null) => Value,
  ): Promise<boolean> {
    return this.limitMutex.runExclusive(() =>
      this.get(id) !== null || this.checkCapacity()
        ? super.update(id, createValue)
        : false,
    );
  }

  override remove(id: string): Promise<boolean> {
    return this.limitMutex.runExclusive(() => super.remove(id));
  }
}

import { observable, runInAction } from 'mobx';
import { z } from 'zod';
import { ApiError } from '../api/client';
import type { Unsubscribe } from '../services/common';
import { KeyValueRepository } from '../storage/KeyValueRepository';
import type { Repository } from '../storage/repository';
import type { AppStores } from './AppStores';

interface CacheEntry<Data> {
  data: Data;
  receivedAt: number;
}

export type RemoteState<Data> =
  | { status: 'loading' }
  /** Nothing has ever loaded. */
  | { status: 'failed'; errorCode: string }
  /** `offline`: the last request failed, and this is the earlier data. */
  | ({ status: 'ready' | 'offline' } & CacheEntry<Data>);

export interface RemoteCacheOptions<Data> {
  name: string;
  /** Validates responses and stored entries. */
  schema: z.ZodType<Data>;
  fetchData: (key: string) => Promise<Data>;
  reuseDurationMs: number;
  maxEntryCount: number;
}

const LOADING = { status: 'loading' } as const;
// Eviction reads every entry, so it frees some room to stay rare.
const RETAINED_FRACTION = 0.8;

export function getRemoteData<Data>(state: RemoteState<Data>): Data | null {
  return 'data' in state ? state.data : null;
}

/** Server data by key: the stored copy at once, then the network, then the stored copy again. */
export class RemoteCache<Data> {
  private readonly states = observable.map<string, RemoteState<Data>>(
    {},
    { deep: false },
  );
  private readonly requests = new Map<string, Promise<void>>();
  private readonly watches = new Set<{ key: string }>();
  private readonly repository: Repository<CacheEntry<Data>>;
  private hasReportedWriteFailure = false;
  /** Counts calls of `clearMemory`, so that the reply to an earlier request is dropped. */
  private generation = 0;

  constructor(
    private readonly root: AppStores,
    private readonly options: RemoteCacheOptions<Data>,
  ) {
    this.repository = new KeyValueRepository(root.services.storage, {
      name: options.name,
      schema: z.object({ data: options.schema, receivedAt: z.number() }),
    });
    root.remoteCaches.push(this);
  }

  getState(key: string): RemoteState<Data> {
    return this.states.get(key) ?? LOADING;
  }

  /** Keeps `key` current, on resume and reconnect too, until unsubscribed. */
  watch(key: string): Unsubscribe {
    const watch = { key };
    this.watches.add(watch);
    void this.refresh(key);
    return () => this.watches.delete(watch);
  }

  /** Never rejects: a failure becomes the key's state. */
  async refresh(key: string, { force = false } = {}): Promise<void> {
    await this.restore(key);
    if (!force && this.isReusable(key)) {
      return;
    }
    const request =
      this.requests.get(key) ??
      this.fetchEntry(key).finally(() => this.requests.delete(key));
    this.requests.set(key, request);
    await request;
  }

  async refreshWatched({ force = false } = {}): Promise<void> {
    await Promise.all(
      [...this.watches].map(({ key }) => this.refresh(key, { force })),
    );
  }

  /** Reads the stored copy of `key` into memory, without a request. */
  async restore(key: string): Promise<void> {
    if (this.states.has(key)) {
      return;
    }
    // A cache that cannot be read is the same as an empty one.
    const entries = await this.repository.getMany([key]).catch(() => null);
    const entry = entries?.get(key);
    if (entry && !this.states.has(key)) {
      this.setState(key, { status: 'ready', ...entry });
    }
  }

  clearMemory(): void {
    this.generation += 1;
    this.requests.clear();
    runInAction(() => this.states.clear());
  }

  private isReusable(key: string): boolean {
    const state = this.getState(key);
    if (state.status !== 'ready') {
      return false;
    }
    const ageMs = this.root.clock.getTime() - state.receivedAt;
    return ageMs >= 0 && ageMs < this.options.reuseDurationMs;
  }

  private async fetchEntry(key: string): Promise<void> {
    if (this.getState(key).status === 'failed') {
      this.setState(key, LOADING);
    }
    const { generation } = this;
    try {
      const data = this.options.schema.parse(await this.options.fetchData(key));
      if (generation !== this.generation) {
        return;
      }
      const entry = { data, receivedAt: this.root.clock.getTime() };
      this.setState(key, { status: 'ready', ...entry });
      await this.storeEntry(key, entry);
    } catch (error) {
      const state = this.getState(key);
      const errorCode =
        error instanceof ApiError ? error.code : 'invalid_response';
      this.setState(
        key,
        'data' in state
          ? { ...state, status: 'offline' }
          : { status: 'failed', errorCode },
      );
    }
  }

  private async storeEntry(
    key: string,
    entry: CacheEntry<Data>,
  ): Promise<void> {
    try {
      await this.repository.save(key, entry);
      await this.evictOldestEntries();
    } catch {
      if (!this.hasReportedWriteFailure) {
        this.hasReportedWriteFailure = true;
        this.root.toasts.showError(this.root.i18n.t('common.cacheFailed'));
      }
    }
  }

  private async evictOldestEntries(): Promise<void> {
    const keys = await this.repository.listIds();
    if (keys.length <= this.options.maxEntryCount) {
      return;
    }
    const watchedKeys = new Set([...this.watches].map(({ key }) => key));
    const evictedKeys = [...(await this.repository.getMany(keys))]
      .sort(([, first], [, second]) => second.receivedAt - first.receivedAt)
      .slice(Math.ceil(this.options.maxEntryCount * RETAINED_FRACTION))
      .map(([key]) => key)
      .filter((key) => !watchedKeys.has(key));
    await this.repository.removeMany(evictedKeys);
    runInAction(() => evictedKeys.forEach((key) => this.states.delete(key)));
  }

  private setState(key: string, state: RemoteState<Data>): void {
    runInAction(() => this.states.set(key, state));
  }
}

import { Mutex } from 'async-mutex';
import {
  computed,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import {
  OVERDUE_KINDS_HEADER,
  parseOverdueKinds,
  parseWarnings,
} from '../api/warningSchemas';
import {
  applyUpdate,
  isActive,
  matchesQuery,
  sortBySeverity,
  type Warning,
  type WarningQuery,
  type WarningUpdate,
} from '../domain/warning';
import { WARNING_KINDS, type WarningKind } from '../domain/warningKind';
import {
  WARNINGS_FORMAT,
  type StoredWarnings,
} from '../storage/formats/warnings';
import { KeyValueRepository } from '../storage/KeyValueRepository';
import type { Repository } from '../storage/repository';
import type { RootStore } from './RootStore';

const RECORD_ID = 'current';

/** The outcome of the latest request since launch. Only `checked` justifies "no warnings". */
export type WarningCheck =
  | { status: 'checking' | 'checked' | 'failed' }
  | { status: 'incomplete'; overdueKinds: WarningKind[] };

interface WarningListResponse {
  warnings: Warning[];
  overdueKinds: WarningKind[];
}

/** Every warning in Taiwan, for all banners, badges and notifications. */
export class WarningStore {
  /** When the server last answered. */
  checkedAt: number | null = null;
  private warnings: Warning[] = [];
  private check: WarningCheck = { status: 'checking' };

  private readonly repository: Repository<StoredWarnings>;
  private readonly requestMutex = new Mutex();
  private readonly processMutex = new Mutex();
  /** Not null while a request is in flight, whose response may predate these updates. */
  private updatesSinceRequest: WarningUpdate[] | null = null;

  constructor(private readonly root: RootStore) {
    this.repository = new KeyValueRepository(
      root.services.storage,
      WARNINGS_FORMAT,
    );
    makeObservable<this, 'warnings' | 'check'>(this, {
      checkedAt: observable,
      warnings: observableRef,
      check: observableRef,
      active: computed,
    });
  }

  /** Most severe first. */
  get active(): Warning[] {
    const { now } = this.root.clock;
    return sortBySeverity(this.warnings.filter((item) => isActive(item, now)));
  }

  /** Most severe first. */
  findActive(query: WarningQuery): Warning[] {
    const { now } = this.root.clock;
    return this.active.filter((warning) => matchesQuery(warning, query, now));
  }

  getCheck(kinds: readonly WarningKind[] = WARNING_KINDS): WarningCheck {
    if (this.check.status !== 'incomplete') {
      return this.check;
    }
    const overdueKinds = this.check.overdueKinds.filter((kind) =>
      kinds.includes(kind),
    );
    return overdueKinds.length === kinds.length
      ? { status: 'failed' }
      : createCheck(overdueKinds);
  }

  async load(): Promise<void> {
    const stored = (await this.repository.getMany([RECORD_ID])).get(RECORD_ID);
    runInAction(() => {
      this.warnings = stored?.warnings ?? [];
      this.checkedAt = stored?.checkedAt ?? null;
      this.check = { status: 'checking' };
    });
  }

  /** Replaces the warnings with the server's list. A failure keeps them and shows in `getCheck`. */
  refresh(): Promise<void> {
    return this.requestMutex.runExclusive(async () => {
      const laterUpdates: WarningUpdate[] = [];
      this.updatesSinceRequest = laterUpdates;
      const response = await this.fetchWarnings().catch(() => null);
      this.updatesSinceRequest = null;
      if (response === null) {
        runInAction(() => {
          this.check = { status: 'failed' };
        });
        return;
      }
      const warnings = laterUpdates.reduce(applyUpdate, response.warnings);
      await this.processWarnings({ warnings, cancelledIds: [] }, () => {
        this.warnings = warnings;
        this.check = createCheck(response.overdueKinds);
        this.checkedAt = this.root.clock.getTime();
      });
    });
  }

  receiveUpdate(update: WarningUpdate): Promise<void> {
    this.updatesSinceRequest?.push(update);
    return this.processWarnings(update, () => {
      this.warnings = applyUpdate(this.warnings, update);
    });
  }

  private async fetchWarnings(): Promise<WarningListResponse> {
    const { body, headers } = await this.root.services.api.get('/warnings', {});
    const warnings = parseWarnings(body);
    const serverTime = Date.parse(headers.date ?? '');
    if (!Number.isNaN(serverTime)) {
      this.root.clock.synchronize(serverTime);
    }
    return {
      warnings,
      overdueKinds: parseOverdueKinds(headers[OVERDUE_KINDS_HEADER]),
    };
  }

  /** The one path from any source to a notification, so that no two deliveries interleave. */
  private processWarnings(
    update: WarningUpdate,
    changeState: () => void,
  ): Promise<void> {
    return this.processMutex.runExclusive(async () => {
      this.root.clock.tick();
      runInAction(changeState);
      const { warnings, checkedAt } = this;
      // A full device must not prevent a notification, and the next change saves again.
      await this.repository
        .save(RECORD_ID, { warnings, checkedAt })
        .catch(() => {});
      await this.root.notifier.deliverUpdate(update);
    });
  }
}

function createCheck(overdueKinds: WarningKind[]): WarningCheck {
  return overdueKinds.length === 0
    ? { status: 'checked' }
    : { status: 'incomplete', overdueKinds };
}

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
  listUnreadableKinds,
  parseOverdueKinds,
  parseWarnings,
} from '../api/warningSchemas';
import { MINUTE_MS } from '../domain/taiwanTime';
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
import type { AppStores } from './AppStores';

const RECORD_ID = 'current';
/** Over two poll intervals, so a check is this old only after the app was suspended. */
const MAX_CHECK_AGE_MS = 5 * MINUTE_MS;
/** Above the request timeout, so only a reply that waited in a suspended app is this old. */
const MAX_RESPONSE_AGE_MS = MINUTE_MS / 2;

/** The outcome of the latest request, if it is recent. Only `checked` justifies "no warnings". */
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

  constructor(private readonly root: AppStores) {
    this.repository = new KeyValueRepository(
      root.services.storage,
      WARNINGS_FORMAT,
    );
    makeObservable<this, 'warnings' | 'check' | 'isCheckOutdated'>(this, {
      checkedAt: observable,
      warnings: observableRef,
      check: observableRef,
      active: computed,
      isCheckOutdated: computed,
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
    if (this.check.status !== 'failed' && this.isCheckOutdated) {
      return { status: 'checking' };
    }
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
      await this.processWarnings(() => {
        const cancelledIds = this.active
          .map(({ id }) => id)
          .filter((id) => !warnings.some((warning) => warning.id === id));
        this.warnings = warnings;
        this.check = createCheck(response.overdueKinds);
        this.checkedAt = this.root.clock.now;
        return { warnings, cancelledIds };
      });
    });
  }

  receiveUpdate(update: WarningUpdate): Promise<void> {
    this.updatesSinceRequest?.push(update);
    return this.processWarnings(() => {
      this.warnings = applyUpdate(this.warnings, update);
      return update;
    });
  }

  /** Matches the warnings against the saved places again, unless they may have been lifted. */
  async redeliver(): Promise<void> {
    const { status } = this.getCheck();
    if (status === 'checked' || status === 'incomplete') {
      await this.processMutex.runExclusive(() =>
        this.root.notifier.deliverUpdate({
          warnings: this.active,
          cancelledIds: [],
        }),
      );
    }
  }

  private get isCheckOutdated(): boolean {
    return (
      this.checkedAt === null ||
      this.root.clock.now - this.checkedAt > MAX_CHECK_AGE_MS
    );
  }

  private async fetchWarnings(): Promise<WarningListResponse> {
    const { api, device } = this.root.services;
    const requestedAt = device.getTime();
    const { body, headers } = await api.get('/warnings', {});
    const ageMs = device.getTime() - requestedAt;
    if (ageMs > MAX_RESPONSE_AGE_MS) {
      throw new Error(`Response of /warnings is outdated: ageMs=${ageMs}`);
    }
    const warnings = parseWarnings(body);
    const serverTime = Date.parse(headers.date ?? '');
    if (!Number.isNaN(serverTime)) {
      this.root.clock.synchronize(serverTime);
    }
    return {
      warnings,
      overdueKinds: [
        ...new Set([
          ...parseOverdueKinds(headers[OVERDUE_KINDS_HEADER]),
          ...listUnreadableKinds(body),
        ]),
      ],
    };
  }

  /** The one path from any source to a notification, so that no two deliveries interleave. */
  private processWarnings(changeState: () => WarningUpdate): Promise<void> {
    return this.processMutex.runExclusive(async () => {
      this.root.clock.tick();
      const update = runInAction(changeState);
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

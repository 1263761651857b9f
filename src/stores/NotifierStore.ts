import { makeObservable, observable, reaction, runInAction } from 'mobx';
import { parseUpdateMessage, tokenMessageSchema } from '../api/warningSchemas';
import { MINUTE_MS } from '../domain/taiwanTime';
import {
  belongsToEpisode,
  sortBySeverity,
  type Warning,
  type WarningUpdate,
} from '../domain/warning';
import {
  addDelivery,
  listAffectedPlaceNames,
  type Delivery,
} from '../domain/warningDelivery';
import { createWarningFormatter } from '../i18n/warningFormatter';
import type { PermissionStatus, Unsubscribe } from '../services/common';
import { DELIVERIES_FORMAT } from '../storage/formats/warnings';
import { KeyValueRepository } from '../storage/KeyValueRepository';
import type { Repository } from '../storage/repository';
import type { AppStores } from './AppStores';

const RECORD_ID = 'history';
/** Covers a phone without a socket, and learns which feeds are overdue. */
const POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** Keeps warnings arriving, and notifies once for each that concerns a saved place. */
export class NotifierStore {
  permission: PermissionStatus = 'requestable';

  private readonly repository: Repository<Delivery[]>;
  private deliveries: Delivery[] = [];
  private hasUnsavedDeliveries = false;

  constructor(private readonly root: AppStores) {
    this.repository = new KeyValueRepository(
      root.services.storage,
      DELIVERIES_FORMAT,
    );
    makeObservable(this, { permission: observable });
  }

  async load(): Promise<void> {
    const records = await this.repository.getMany([RECORD_ID]);
    this.deliveries = records.get(RECORD_ID) ?? [];
  }

  start(): Unsubscribe {
    const { services, settings, warnings } = this.root;
    const connectAndRefresh = (): void => {
      void this.connect();
      void warnings.refresh();
    };
    const timer = setInterval(() => warnings.refresh(), POLL_INTERVAL_MS);
    const subscriptions = [
      services.push.onMessage((message) => this.handleMessage(message)),
      services.device.onResume(connectAndRefresh),
      services.device.onReconnect(connectAndRefresh),
      reaction(
        () => [
          this.root.watchedPlaces,
          settings.current.notifyTypes,
          this.permission,
        ],
        () => warnings.redeliver(),
      ),
    ];
    connectAndRefresh();
    return () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      void services.push.unregister();
    };
  }

  async requestPermission(): Promise<void> {
    this.setPermission(
      await this.root.services.notifications.requestPermission(),
    );
    // Not awaited: an unreachable server must not hold up the screen that asked.
    void this.registerForPush();
  }

  async syncInBackground(): Promise<void> {
    await this.root.load();
    // Without the delivery history, every active warning would notify again.
    if (this.root.status === 'ready') {
      await this.root.warnings.refresh();
    }
  }

  /** Only `WarningStore` calls this, one update at a time. */
  async deliverUpdate({
    warnings,
    cancelledIds,
  }: WarningUpdate): Promise<void> {
    for (const warning of sortBySeverity(warnings)) {
      // A failed display is not recorded, so the next sync tries it again.
      await this.deliverWarning(warning).catch(() => {});
    }
    await this.saveDeliveries();

    const { active } = this.root.warnings;
    const endedDeliveries = this.deliveries.filter(
      ({ episodeId }) =>
        cancelledIds.some((id) => belongsToEpisode(id, episodeId)) &&
        !active.some((warning) => warning.episodeId === episodeId),
    );
    await this.cancelNotifications(endedDeliveries);
  }

  async cancelNotifications(deliveries = this.deliveries): Promise<void> {
    // One at a time: Android's group summary goes only with the last of its group.
    for (const { warningId } of deliveries) {
      await this.root.services.notifications.cancel(warningId).catch(() => {});
    }
  }

  private async deliverWarning(warning: Warning): Promise<void> {
    const { clock, i18n, services, settings, warnings } = this.root;
    const previous = this.deliveries.find(
      ({ episodeId }) => episodeId === warning.episodeId,
    );
    if (
      !settings.current.notifyTypes.includes(warning.kind) ||
      (previous && previous.level >= warning.level)
    ) {
      return;
    }
    const placeNames = listAffectedPlaceNames(
      warning,
      this.root.watchedPlaces,
      clock.getTime(),
    );
    if (
      placeNames.length === 0 ||
      (await services.notifications.getPermission()) !== 'granted'
    ) {
      return;
    }

    const formatter = createWarningFormatter(i18n.t, settings.current);
    await services.notifications.display(
      formatter.createNotification(warning, placeNames, clock.getTime()),
    );
    this.deliveries = addDelivery(this.deliveries, warning);
    this.hasUnsavedDeliveries = true;
    await this.saveDeliveries();
    if (
      previous &&
      !warnings.active.some(({ id }) => id === previous.warningId)
    ) {
      await services.notifications.cancel(previous.warningId);
    }
  }

  private async saveDeliveries(): Promise<void> {
    if (!this.hasUnsavedDeliveries) {
      return;
    }
    try {
      await this.repository.save(RECORD_ID, this.deliveries);
      this.hasUnsavedDeliveries = false;
    } catch {
      // On a full device, memory prevents repeats until a later update can save.
    }
  }

  private handleMessage(message: unknown): void {
    const update = parseUpdateMessage(message);
    const token = tokenMessageSchema.safeParse(message).data?.token;
    if (update) {
      void this.root.warnings.receiveUpdate(update);
    } else if (token !== undefined) {
      // A token begins each connection; the list has whatever was sent before it.
      void this.root.warnings.refresh();
      void this.saveToken(token);
    }
  }

  private async connect(): Promise<void> {
    this.setPermission(await this.root.services.notifications.getPermission());
    await this.registerForPush();
  }

  private async registerForPush(): Promise<void> {
    const { push } = this.root.services;
    if (this.permission === 'granted') {
      await this.saveToken(await push.register());
    } else {
      await push.unregister();
      await this.saveToken(null);
    }
  }

  private async saveToken(pushToken: string | null): Promise<void> {
    if (pushToken !== this.root.settings.current.pushToken) {
      await this.root.settings.update({ pushToken });
    }
  }

  private setPermission(permission: PermissionStatus): void {
    runInAction(() => {
      this.permission = permission;
    });
  }
}

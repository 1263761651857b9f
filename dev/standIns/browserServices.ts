import { toPng } from 'html-to-image';
import { reaction, runInAction } from 'mobx';
import type {
  Permission,
  PermissionStatus,
  Unsubscribe,
} from '../../src/services/common';
import type { DeviceService } from '../../src/services/device';
import type { GyroscopeService } from '../../src/services/gyroscope';
import type { LocationService } from '../../src/services/location';
import type { NotificationService } from '../../src/services/notifications';
import type { ShareService } from '../../src/services/share';
import type { KeyValueStorage } from '../../src/services/storage';
import { activeScenarios, type Scenario } from '../scenarios';
import { systemLog } from './systemLog';

const DAAN_PARK = { lat: 25.0296, lon: 121.5357 };
const TOKYO = { lat: 35.68, lon: 139.77 };
const GYROSCOPE_INTERVAL_MS = 33;

function addListener(
  target: EventTarget,
  type: string,
  handler: (event: Event) => void,
): Unsubscribe {
  target.addEventListener(type, handler);
  return () => target.removeEventListener(type, handler);
}

function createPermission(deniedScenario: Scenario): Permission {
  const getStatus = async (): Promise<PermissionStatus> =>
    activeScenarios.has(deniedScenario) ? 'blocked' : 'granted';
  return { getPermission: getStatus, requestPermission: getStatus };
}

async function logOpenedUrl(url: string): Promise<void> {
  runInAction(() => systemLog.openedUrls.push(url));
}

export const device: DeviceService = {
  getTime: () => Date.now(),
  getLanguageTags: () => [...navigator.languages],
  onResume: (handler) =>
    addListener(
      document,
      'visibilitychange',
      () => !document.hidden && handler(),
    ),
  onReconnect(handler) {
    const subscriptions = [
      addListener(window, 'online', handler),
      reaction(
        () => activeScenarios.has('offline'),
        (isOffline) => !isOffline && handler(),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
  hideSplashScreen: async () => {},
  openUrl: logOpenedUrl,
  openSystemSettings: () => logOpenedUrl('app-settings:'),
};

export const location: LocationService = {
  ...createPermission('locationDenied'),
  getPosition: async () =>
    activeScenarios.has('outsideTaiwan') ? TOKYO : DAAN_PARK,
};

const notificationPresses = new EventTarget();

export function pressNotification(id: string): void {
  notificationPresses.dispatchEvent(new CustomEvent('press', { detail: id }));
}

export const notifications: NotificationService = {
  ...createPermission('notificationsDenied'),
  async display(notification) {
    runInAction(() => systemLog.notifications.push(notification));
  },
  // The log is a history, so a cancelled notification stays in it.
  cancel: async () => {},
  onPress: (handler) =>
    addListener(notificationPresses, 'press', (event) =>
      handler((event as CustomEvent<string>).detail),
    ),
};

export const share: ShareService = {
  // In a browser, the ref of a View is its DOM element.
  captureImage: (viewRef) =>
    toPng(viewRef.current as unknown as HTMLElement, { pixelRatio: 2 }),
  async openSheet(content) {
    runInAction(() => systemLog.shares.push(content));
  },
};

/** A phone that turns slowly to the right. */
export const gyroscope: GyroscopeService = {
  watch(onRate) {
    const timer = setInterval(
      () => onRate({ x: 0, y: -0.2, z: 0, timestampMs: Date.now() }),
      GYROSCOPE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  },
};

export const storage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getMany: async (keys) =>
    Object.fromEntries(keys.map((key) => [key, localStorage.getItem(key)])),
  async setItem(key, value) {
    if (activeScenarios.has('storageFull')) {
      throw new Error('The storageFull scenario is active');
    }
    localStorage.setItem(key, value);
  },
  removeMany: async (keys) =>
    keys.forEach((key) => localStorage.removeItem(key)),
};

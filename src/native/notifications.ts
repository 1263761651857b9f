import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { WarningKind } from '../domain/warningKind';
import type {
  NotificationService,
  WarningNotification,
} from '../services/notifications';
import { createNotificationPermission } from './permissions';

const ICON_COLOR = '#1B6A8F';

// Notifee renders text as HTML on Android, and it can contain names that users typed.
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

function getAndroidOptions(kind: WarningKind): NotificationAndroid {
  return {
    channelId: kind,
    groupId: kind,
    groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    // Android 7 has no channels and reads the importance from here.
    importance: AndroidImportance.HIGH,
    smallIcon: 'ic_notification',
    color: ICON_COLOR,
    onlyAlertOnce: true,
    showTimestamp: true,
    pressAction: { id: 'default' },
  };
}

async function displayWarning({
  id,
  kind,
  channelName,
  title,
  body,
}: WarningNotification): Promise<void> {
  // Creating a channel again only renames it, so its name follows the app's language.
  await notifee.createChannel({
    id: kind,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { warningId: id },
    android: {
      ...getAndroidOptions(kind),
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { threadId: kind, sound: 'default' },
  });
  // Android groups notifications only under a summary notification.
  if (Platform.OS === 'android') {
    await notifee.displayNotification({
      id: `summary:${kind}`,
      subtitle: channelName,
      android: { ...getAndroidOptions(kind), groupSummary: true },
    });
  }
}

async function cancelWarning(id: string): Promise<void> {
  const displayed = await notifee.getDisplayedNotifications();
  const remaining = displayed
    .map(({ notification }) => notification)
    .filter((notification) => notification.id !== id);
  const activeGroupIds = remaining
    .filter(({ android }) => !android?.groupSummary)
    .map(({ android }) => android?.groupId);
  // Android keeps a summary on screen after the app cancels its last child.
  const emptySummaryIds = remaining
    .filter(({ android }) => !activeGroupIds.includes(android?.groupId))
    .flatMap((summary) => summary.id ?? []);
  await notifee.cancelDisplayedNotifications([id, ...emptySummaryIds]);
}

/** Call at startup: Notifee needs its background handler before any event arrives. */
export function createNotificationService(): NotificationService {
  const pressHandlers = new Set<(id: string) => void>();
  let pendingPress: Notification | undefined;

  function reportPress(notification: Notification | undefined): void {
    const warningId = notification?.data?.warningId;
    if (typeof warningId !== 'string') {
      return;
    }
    pendingPress = pressHandlers.size === 0 ? notification : undefined;
    pressHandlers.forEach((handler) => handler(warningId));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  async function reportLaunchPress(): Promise<void> {
    // iOS reports the launching tap as an event; Android does not always.
    const launch =
      Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    reportPress(pendingPress ?? launch?.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...createNotificationPermission(),
    display: displayWarning,
    cancel: cancelWarning,
    onPress(handler) {
      pressHandlers.add(handler);
      void reportLaunchPress();
      return () => pressHandlers.delete(handler);
    },
  };
}

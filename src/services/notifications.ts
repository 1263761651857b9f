import type { WarningKind } from '../domain/warningKind';
import type { Permission, Unsubscribe } from './common';

export interface WarningNotification {
  /** The warning's id. Displaying an id again replaces that notification. */
  id: string;
  /** Selects the channel. Notifications of one kind are grouped. */
  kind: WarningKind;
  /** The channel's name in the system settings, in the app's language. */
  channelName: string;
  title: string;
  body: string;
}

export interface NotificationService extends Permission {
  display(notification: WarningNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app, to the first handler. */
  onPress(handler: (id: string) => void): Unsubscribe;
}

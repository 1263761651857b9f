import type { Unsubscribe } from './common';

export interface PushService {
  /** Connects. Resolves to null when notifications are not permitted or the server is unreachable. */
  register(): Promise<string | null>;
  /** `handler` receives each decoded message, not yet validated. */
  onMessage(handler: (message: unknown) => void): Unsubscribe;
  unregister(): Promise<void>;
}

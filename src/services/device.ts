import type { Unsubscribe } from './common';

export interface DeviceService {
  /** Epoch milliseconds by the device's clock, which may be wrong. */
  getTime(): number;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** The app returned to the foreground. */
  onResume(handler: () => void): Unsubscribe;
  /** The network came back after being offline. */
  onReconnect(handler: () => void): Unsubscribe;
  hideSplashScreen(): Promise<void>;
  /** Rejects when no app handles `url` (https: or tel:). */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

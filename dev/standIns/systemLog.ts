import { observable } from 'mobx';
import type { WarningNotification } from '../../src/services/notifications';
import type { ShareContent } from '../../src/services/share';

/** What the app handed to the system. The overlay shows it, and Chromium flows read it. */
export const systemLog = {
  notifications: observable.array<WarningNotification>([], { deep: false }),
  shares: observable.array<ShareContent>([], { deep: false }),
  openedUrls: observable.array<string>([]),
};

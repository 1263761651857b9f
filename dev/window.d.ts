import type { navigationRef } from '../src/navigation/Stack';
import type { AppStores } from '../src/stores/AppStores';
import type { setScenario } from './scenarios';
import type { FakePushService } from './standIns/FakePushService';
import type { systemLog } from './standIns/systemLog';

declare global {
  interface Window {
    /** For the browser's console, Chromium flows and screenshots. */
    sunisle: {
      stores: AppStores;
      navigation: typeof navigationRef;
      setScenario: typeof setScenario;
      systemLog: typeof systemLog;
      fakePush: FakePushService | null;
    };
  }
}

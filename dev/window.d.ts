import type { navigationRef } from '../src/navigation/Stack';
import type { RootStore } from '../src/stores/RootStore';
import type { setScenario } from './scenarios';
import type { FakePushService } from './standIns/FakePushService';
import type { systemLog } from './standIns/systemLog';

declare global {
  interface Window {
    /** For the browser's console, Chromium flows and screenshots. */
    sunisle: {
      stores: RootStore;
      navigation: typeof navigationRef;
      setScenario: typeof setScenario;
      systemLog: typeof systemLog;
      fakePush: FakePushService | null;
    };
  }
}

import type { FakePushService } from './standIns/FakePushService';

export function WarningControls(_props: {
  push: FakePushService | null;
}): null {
  return null;
}

import type { ComponentType } from 'react';
import type { ApiClient } from '../api/client';
import type { DeviceService } from './device';
import type { GyroscopeService } from './gyroscope';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { NotificationService } from './notifications';
import type { PushService } from './push';
import type { ShareService } from './share';
import type { KeyValueStorage } from './storage';
import type { TimePickerProps } from './timePicker';
import type { WebPageProps } from './webPage';

/** Everything outside the JavaScript runtime. An entry point hands these in. */
export interface Services {
  api: ApiClient;
  device: DeviceService;
  gyroscope: GyroscopeService;
  location: LocationService;
  notifications: NotificationService;
  push: PushService;
  share: ShareService;
  storage: KeyValueStorage;
  /** Null when the build has no map provider (Android without a Maps key). */
  MapView: ComponentType<MapViewProps> | null;
  TimePicker: ComponentType<TimePickerProps>;
  WebPage: ComponentType<WebPageProps>;
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createApiClient } from '../api/client';
import { createWebSocketPushService } from '../api/webSocketPushService';
import type { Services } from '../services';
import { readBuildConfig } from './buildConfig';
import { createDeviceService } from './device';
import { gyroscopeService } from './gyroscope';
import { locationService } from './location';
import { NativeMapView } from './NativeMapView';
import { NativeTimePicker } from './NativeTimePicker';
import { NativeWebPage } from './NativeWebPage';
import { createNotificationService } from './notifications';
import { shareService } from './share';

// A named database is SQLite on both platforms, so each write is atomic.
const DATABASE_NAME = 'sunisle';

export function createNativeServices(): Services {
  const { apiUrl, hasMapProvider } = readBuildConfig();
  const notifications = createNotificationService();
  return {
    api: createApiClient(apiUrl),
    device: createDeviceService(),
    gyroscope: gyroscopeService,
    location: locationService,
    notifications,
    push: createWebSocketPushService({ baseUrl: apiUrl, notifications }),
    share: shareService,
    storage: createAsyncStorage(DATABASE_NAME),
    MapView: hasMapProvider ? NativeMapView : null,
    TimePicker: NativeTimePicker,
    WebPage: NativeWebPage,
  };
}

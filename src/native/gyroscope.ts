import {
  gyroscope,
  SensorTypes,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import type { GyroscopeService } from '../services/gyroscope';

// Android's default interval of 0 needs the HIGH_SAMPLING_RATE_SENSORS permission.
const UPDATE_INTERVAL_MS = 16;

export const gyroscopeService: GyroscopeService = {
  watch(onRate, onUnavailable) {
    setUpdateIntervalForType(SensorTypes.gyroscope, UPDATE_INTERVAL_MS);
    const subscription = gyroscope.subscribe({
      next: ({ x, y, z, timestamp }) =>
        onRate({ x, y, z, timestampMs: timestamp }),
      error: () => onUnavailable(),
    });
    return () => subscription.unsubscribe();
  },
};

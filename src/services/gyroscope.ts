import type { Unsubscribe } from './common';

/** Radians per second around the device's axes: x right, y up, z out of the screen. */
export interface RotationRate {
  x: number;
  y: number;
  z: number;
  timestampMs: number;
}

export interface GyroscopeService {
  /** Calls `onUnavailable` when the device has no gyroscope or it fails. */
  watch(
    onRate: (rate: RotationRate) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
}

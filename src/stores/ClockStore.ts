import { makeAutoObservable } from 'mobx';
import { MINUTE_MS } from '../domain/taiwanTime';
import type { DeviceService } from '../services/device';

const TOLERATED_SKEW_MS = 2 * MINUTE_MS;

/** The time for every rule, corrected when the phone's clock is wrong. */
export class ClockStore {
  /** Observable, and at most one tick behind `getTime()`. */
  now: number;
  private offsetMs = 0;

  constructor(private readonly device: DeviceService) {
    this.now = device.getTime();
    makeAutoObservable<this, 'device' | 'offsetMs'>(this, {
      device: false,
      offsetMs: false,
      getTime: false,
    });
  }

  getTime(): number {
    return this.device.getTime() + this.offsetMs;
  }

  tick(): void {
    this.now = this.getTime();
  }

  /** `serverTime` must come from a response that no cache can have stored. */
  synchronize(serverTime: number): void {
    const skewMs = serverTime - this.device.getTime();
    this.offsetMs = Math.abs(skewMs) > TOLERATED_SKEW_MS ? skewMs : 0;
    this.tick();
  }
}

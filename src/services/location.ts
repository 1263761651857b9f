import type { Coordinates } from '../domain/coordinates';
import type { Permission } from './common';

export interface LocationService extends Permission {
  /** Never prompts. Resolves to null when no position is available in time. */
  getPosition(): Promise<Coordinates | null>;
}

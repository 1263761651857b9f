import type { Coordinates } from './coordinates';

/** Where Home and Health show the weather for. */
export interface HomePlace extends Coordinates {
  /** A `device` place follows the phone; a `manual` one stays as chosen. */
  source: 'device' | 'manual';
  townshipCode: string;
}

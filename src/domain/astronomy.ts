import { getMoonIllumination, getPosition, getTimes } from 'suncalc';
import type { Coordinates } from './coordinates';
import { parseTaiwanTime } from './taiwanTime';

export type SunPhase = 'dawn' | 'day' | 'dusk' | 'night';

export type MoonPhase =
  | 'new'
  | 'waxingCrescent'
  | 'firstQuarter'
  | 'waxingGibbous'
  | 'full'
  | 'waningGibbous'
  | 'lastQuarter'
  | 'waningCrescent';

export interface Moon {
  phase: MoonPhase;
  /** 0 to 1. */
  litFraction: number;
  isWaxing: boolean;
}

const TWILIGHT_ALTITUDE_DEG = 6;
// A principal phase is named for a little over 12 hours on each side of it.
const PRINCIPAL_PHASE_MARGIN = 0.02;
const MOON_PHASE_ENDS: readonly [MoonPhase, number][] = [
  ['new', PRINCIPAL_PHASE_MARGIN],
  ['waxingCrescent', 0.25 - PRINCIPAL_PHASE_MARGIN],
  ['firstQuarter', 0.25 + PRINCIPAL_PHASE_MARGIN],
  ['waxingGibbous', 0.5 - PRINCIPAL_PHASE_MARGIN],
  ['full', 0.5 + PRINCIPAL_PHASE_MARGIN],
  ['waningGibbous', 0.75 - PRINCIPAL_PHASE_MARGIN],
  ['lastQuarter', 0.75 + PRINCIPAL_PHASE_MARGIN],
  ['waningCrescent', 1 - PRINCIPAL_PHASE_MARGIN],
];

/** Degrees; azimuth is clockwise from north. */
export function getSunPosition(
  { lat, lon }: Coordinates,
  time: number,
): { altitude: number; azimuth: number } {
  return getPosition(new Date(time), lat, lon);
}

export function isSunDown(coordinates: Coordinates, time: number): boolean {
  return getSunPosition(coordinates, time).altitude < 0;
}

export function getSunPhase(coordinates: Coordinates, time: number): SunPhase {
  const { altitude, azimuth } = getSunPosition(coordinates, time);
  if (Math.abs(altitude) <= TWILIGHT_ALTITUDE_DEG) {
    return azimuth < 180 ? 'dawn' : 'dusk';
  }
  return altitude > 0 ? 'day' : 'night';
}

export function getSunTimes(
  { lat, lon }: Coordinates,
  date: string,
): { sunrise: number | null; sunset: number | null } {
  const { sunrise, sunset } = getTimes(
    new Date(parseTaiwanTime(date, '12:00')),
    lat,
    lon,
  );
  return {
    sunrise: sunrise?.getTime() ?? null,
    sunset: sunset?.getTime() ?? null,
  };
}

export function getMoon(time: number): Moon {
  const { fraction, phase, waxing } = getMoonIllumination(new Date(time));
  return {
    phase: MOON_PHASE_ENDS.find(([, end]) => phase < end)?.[0] ?? 'new',
    litFraction: fraction,
    isWaxing: waxing,
  };
}

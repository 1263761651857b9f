import rules from '../data/clothingRules.json';
import {
  DAY_MS,
  MINUTE_MS,
  getTaiwanDate,
  parseTaiwanTime,
  toEpochMs,
} from './taiwanTime';
import { findStepAt, type WeatherSnapshot } from './weather';

export type Clothing = 'warmJacket' | 'lightJacket' | 'shortSleeves';

export interface SchoolHint {
  occasion: 'now' | 'dropOff' | 'pickUp';
  time: number;
  /** False when the values are the snapshot's current ones. */
  isForecast: boolean;
  tempC: number | null;
  rainChance: number | null;
  isRaining: boolean;
  clothing: Clothing | null;
  /** Null when the rain chance is missing. */
  needsUmbrella: boolean | null;
}

/** The hints that decide what to take along until the next pick-up. */
export interface SchoolAdvice {
  coldest: (SchoolHint & { tempC: number; clothing: Clothing }) | null;
  wettest: SchoolHint | null;
}

/** Older current values say less about now than the forecast for this hour. */
const MAX_CURRENT_AGE_MS = 90 * MINUTE_MS;

/** Uses the rounded temperature, so that the hint agrees with the number on screen. */
export function selectClothing(tempC: number): Clothing {
  const roundedC = Math.round(tempC);
  if (roundedC < rules.warmJacketBelowC) {
    return 'warmJacket';
  }
  return roundedC <= rules.lightJacketUpToC ? 'lightJacket' : 'shortSleeves';
}

/** Now, the next drop-off and the next pick-up, in order of time. */
export function getSchoolHints(
  snapshot: WeatherSnapshot,
  now: number,
): SchoolHint[] {
  const isCurrent = now - toEpochMs(snapshot.fetchedAt) <= MAX_CURRENT_AGE_MS;
  return [
    createHint(snapshot, 'now', now, !isCurrent),
    createHint(snapshot, 'dropOff', getNextTime(rules.dropOffTime, now), true),
    createHint(snapshot, 'pickUp', getNextTime(rules.pickUpTime, now), true),
  ].sort((first, second) => first.time - second.time);
}

export function getSchoolAdvice(hints: readonly SchoolHint[]): SchoolAdvice {
  const pickUpIndex = hints.findIndex((hint) => hint.occasion === 'pickUp');
  const schoolDayHints = hints.slice(0, pickUpIndex + 1);
  const [coldest = null] = schoolDayHints
    .flatMap(({ tempC, clothing, ...hint }) =>
      tempC === null || clothing === null ? [] : { ...hint, tempC, clothing },
    )
    .sort((first, second) => first.tempC - second.tempC);
  const [wettest = null] = schoolDayHints
    .filter((hint) => hint.needsUmbrella !== null)
    .sort((first, second) => getWetness(second) - getWetness(first));
  return { coldest, wettest };
}

function createHint(
  snapshot: WeatherSnapshot,
  occasion: SchoolHint['occasion'],
  time: number,
  isForecast: boolean,
): SchoolHint {
  const values = isForecast ? findStepAt(snapshot.hourly, time) : snapshot;
  const tempC = values?.tempC ?? null;
  const rainChance = values?.rainChance ?? null;
  const isRaining = !isForecast && (snapshot.rainMm ?? 0) > 0;
  return {
    occasion,
    time,
    isForecast,
    tempC,
    rainChance,
    isRaining,
    clothing: tempC === null ? null : selectClothing(tempC),
    needsUmbrella:
      isRaining ||
      (rainChance === null ? null : rainChance >= rules.umbrellaFromRainChance),
  };
}

function getNextTime(timeOfDay: string, now: number): number {
  const time = parseTaiwanTime(getTaiwanDate(now), timeOfDay);
  return time >= now ? time : time + DAY_MS;
}

function getWetness(hint: SchoolHint): number {
  return hint.isRaining ? Infinity : (hint.rainChance ?? 0);
}

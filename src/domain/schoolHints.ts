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

export type SchoolRunOccasion = 'now' | 'dropOff' | 'pickUp';

export interface SchoolHint<Occasion = SchoolRunOccasion | 'schoolHours'> {
  occasion: Occasion;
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
  /** Null when a missing rain chance leaves the need for an umbrella open. */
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
): SchoolHint<SchoolRunOccasion>[] {
  const isCurrent = now - toEpochMs(snapshot.fetchedAt) <= MAX_CURRENT_AGE_MS;
  return [
    createHint(snapshot, 'now', now, !isCurrent),
    createHint(snapshot, 'dropOff', getNextTime(rules.dropOffTime, now), true),
    createHint(snapshot, 'pickUp', getNextTime(rules.pickUpTime, now), true),
  ].sort((first, second) => first.time - second.time);
}

export function getSchoolAdvice(
  snapshot: WeatherSnapshot,
  now: number,
): SchoolAdvice {
  const hints = listSchoolDayHints(snapshot, now);
  const [coldest = null] = hints
    .flatMap(({ tempC, clothing, ...hint }) =>
      tempC === null || clothing === null ? [] : { ...hint, tempC, clothing },
    )
    .sort((first, second) => first.tempC - second.tempC);
  const [wettest = null] = [...hints].sort(
    (first, second) => getWetness(second) - getWetness(first),
  );
  const isUmbrellaDecided =
    wettest?.needsUmbrella ||
    hints.every(({ needsUmbrella }) => needsUmbrella !== null);
  return { coldest, wettest: isUmbrellaDecided ? wettest : null };
}

/** The hints until the next pick-up, then one for each forecast step of that school day. */
function listSchoolDayHints(
  snapshot: WeatherSnapshot,
  now: number,
): SchoolHint[] {
  const endTime = getNextTime(rules.pickUpTime, now);
  const startTime = Math.max(
    now,
    parseTaiwanTime(getTaiwanDate(endTime), rules.dropOffTime),
  );
  return [
    ...getSchoolHints(snapshot, now).filter(({ time }) => time <= endTime),
    ...snapshot.hourly
      .map(({ time }) => toEpochMs(time))
      .filter((time) => time > startTime && time < endTime)
      .map((time) => createHint(snapshot, 'schoolHours', time, true)),
  ];
}

function createHint<Occasion extends SchoolHint['occasion']>(
  snapshot: WeatherSnapshot,
  occasion: Occasion,
  time: number,
  isForecast: boolean,
): SchoolHint<Occasion> {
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

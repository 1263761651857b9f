import { findRoughSea, type RoughSea } from './marine';
import { getSpeciesByIds, type Species } from './species';
import type { Spot } from './spot';
import {
  HOUR_MS,
  getTaiwanDate,
  getTaiwanWallClock,
  toEpochMs,
} from './taiwanTime';
import { getStepsFrom, type WeatherSnapshot } from './weather';

// CWA's forecast day: daytime from 06:00, then the night from 18:00.
const DAY_START_HOUR = 6;
const DAYTIME_HOUR_COUNT = 12;

export interface ForecastLow {
  tempC: number;
  /** A night belongs to the date on which it starts, as in the daily forecast. */
  date: string;
  isAtNight: boolean;
}

/** Derived from the forecast by this app; not one of CWA's warnings. */
export type SpotCaution =
  | ({ kind: 'roughSea' } & RoughSea)
  | {
      kind: 'coldSnap';
      /** The first temperature below the range of any of `species`. */
      onset: ForecastLow;
      low: ForecastLow;
      species: Species[];
    };

function createForecastLow(
  time: string,
  tempC: number,
  now: number,
): ForecastLow {
  const forecastDayTime = toEpochMs(time) - DAY_START_HOUR * HOUR_MS;
  const date = getTaiwanDate(forecastDayTime);
  const today = getTaiwanDate(now);
  return date < today
    ? { tempC, date: today, isAtNight: false }
    : {
        tempC,
        date,
        isAtNight:
          getTaiwanWallClock(forecastDayTime).hour() >= DAYTIME_HOUR_COUNT,
      };
}

/** The air temperatures still ahead, in order. `daily` would include this morning's low after it has passed. */
function listTemperatures(
  { hourly, periods }: WeatherSnapshot,
  now: number,
): { time: string; tempC: number }[] {
  return [
    ...getStepsFrom(hourly, now),
    ...periods
      .filter(({ endTime }) => toEpochMs(endTime) > now)
      .map(({ startTime, minTempC }) => ({ time: startTime, tempC: minTempC })),
  ].flatMap(({ time, tempC }) => (tempC === null ? [] : { time, tempC }));
}

export function findForecastLow(
  snapshot: WeatherSnapshot,
  now: number,
): ForecastLow | null {
  const readings = listTemperatures(snapshot, now);
  const lowestC = Math.min(...readings.map(({ tempC }) => tempC));
  const lowest = readings.find(({ tempC }) => tempC === lowestC);
  return lowest ? createForecastLow(lowest.time, lowestC, now) : null;
}

function findColdSnap(
  spot: Spot,
  snapshot: WeatherSnapshot,
  now: number,
): SpotCaution | null {
  const chosenSpecies = getSpeciesByIds(spot.speciesIds);
  const firstCold = listTemperatures(snapshot, now).find(({ tempC }) =>
    chosenSpecies.some(({ tempMinC }) => tempC < tempMinC),
  );
  const low = findForecastLow(snapshot, now);
  if (!firstCold || !low) {
    return null;
  }
  return {
    kind: 'coldSnap',
    onset: createForecastLow(firstCold.time, firstCold.tempC, now),
    low,
    species: chosenSpecies.filter(({ tempMinC }) => low.tempC < tempMinC),
  };
}

/** A cold snap for a land farm, and rough sea for every other type. */
export function findSpotCaution(
  spot: Spot,
  snapshot: WeatherSnapshot,
  now: number,
): SpotCaution | null {
  if (spot.type === 'land') {
    return findColdSnap(spot, snapshot, now);
  }
  const roughSea = findRoughSea(getStepsFrom(snapshot.marineHourly, now));
  return roughSea && { kind: 'roughSea', ...roughSea };
}

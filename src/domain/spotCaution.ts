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
  | { kind: 'coldSnap'; low: ForecastLow; species: Species[] };

/** The lowest air temperature still ahead. `daily` would include this morning's low after it has passed. */
export function findForecastLow(
  { hourly, periods }: WeatherSnapshot,
  now: number,
): ForecastLow | null {
  const readings = [
    ...getStepsFrom(hourly, now),
    ...periods
      .filter(({ endTime }) => toEpochMs(endTime) > now)
      .map(({ startTime, minTempC }) => ({ time: startTime, tempC: minTempC })),
  ];
  const tempC = Math.min(...readings.flatMap((entry) => entry.tempC ?? []));
  const lowest = readings.find((entry) => entry.tempC === tempC);
  if (!lowest) {
    return null;
  }
  const forecastDayTime = toEpochMs(lowest.time) - DAY_START_HOUR * HOUR_MS;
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

/** A cold snap for a land farm, and rough sea for every other type. */
export function findSpotCaution(
  spot: Spot,
  snapshot: WeatherSnapshot,
  now: number,
): SpotCaution | null {
  if (spot.type !== 'land') {
    const roughSea = findRoughSea(getStepsFrom(snapshot.marineHourly, now));
    return roughSea && { kind: 'roughSea', ...roughSea };
  }
  const low = findForecastLow(snapshot, now);
  if (!low) {
    return null;
  }
  const species = getSpeciesByIds(spot.speciesIds).filter(
    ({ tempMinC }) => low.tempC < tempMinC,
  );
  return species.length > 0 ? { kind: 'coldSnap', low, species } : null;
}

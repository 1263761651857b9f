import { findRoughSea, type RoughSea } from './marine';
import { getSpeciesByIds, type Species } from './species';
import type { Spot } from './spot';
import { getTaiwanDate, toEpochMs } from './taiwanTime';
import { getStepsFrom, type WeatherSnapshot } from './weather';

export interface ForecastLow {
  tempC: number;
  date: string;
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
    // A night period is coldest near its end, which is on the next date.
    ...periods
      .filter(({ endTime }) => toEpochMs(endTime) > now)
      .map(({ endTime, minTempC }) => ({ time: endTime, tempC: minTempC })),
  ];
  const tempC = Math.min(...readings.flatMap((entry) => entry.tempC ?? []));
  const lowest = readings.find((entry) => entry.tempC === tempC);
  return lowest ? { tempC, date: getTaiwanDate(lowest.time) } : null;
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

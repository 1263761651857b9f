import { getTaiwanDate } from './taiwanTime';
import type { Trip, TripStop } from './trip';
import { getDateRange, matchesQuery, type Warning } from './warning';

/** The first of `warnings` that covers a stop of today or later on its date. */
export function findTripWarning(
  trip: Trip,
  warnings: readonly Warning[],
  now: number,
): { warning: Warning; stop: TripStop } | null {
  const today = getTaiwanDate(now);
  const stops = trip.stops.filter(({ date }) => date >= today);
  for (const warning of warnings) {
    const stop = stops.find(({ townshipCode, date }) =>
      matchesQuery(warning, { townshipCode, range: getDateRange(date) }, now),
    );
    if (stop) {
      return { warning, stop };
    }
  }
  return null;
}

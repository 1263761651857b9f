import { getDateRange, matchesQuery, type Warning } from './warning';

export interface WarnablePlace {
  townshipCode: string;
  /** Set for a trip's stop, which a warning concerns only on this date. */
  date?: string;
}

/** The first of `warnings` that covers any of `places`, with the first place that it covers. */
export function findWarnedPlace<Place extends WarnablePlace>(
  places: readonly Place[],
  warnings: readonly Warning[],
  now: number,
): { warning: Warning; place: Place } | null {
  for (const warning of warnings) {
    const place = places.find(
      ({ townshipCode, date }) =>
        warning.townshipCodes.includes(townshipCode) &&
        matchesQuery(warning, date ? { range: getDateRange(date) } : {}, now),
    );
    if (place) {
      return { warning, place };
    }
  }
  return null;
}

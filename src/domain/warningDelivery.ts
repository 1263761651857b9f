import { getDateRange, matchesQuery, type Warning } from './warning';
import type { WarningKind } from './warningKind';
import type { WatchedPlace } from './watchedPlace';

/** Pruning by count rather than by age means that a wrong clock cannot cause a repeat. */
const MAX_DELIVERY_COUNT = 500;

const KINDS_NOT_FOR_SCHOOLS: readonly WarningKind[] = ['marine', 'strong_wind'];

/** The highest level of an episode that this device has shown. */
export interface Delivery {
  episodeId: string;
  level: number;
  warningId: string;
}

/** The distinct names of the `places` that `warning` concerns. */
export function listAffectedPlaceNames(
  warning: Warning,
  places: readonly WatchedPlace[],
  now: number,
): string[] {
  const affectedPlaces = places.filter((place) => {
    if (!matchesQuery(warning, { townshipCode: place.townshipCode }, now)) {
      return false;
    }
    switch (place.source) {
      case 'school':
        return !KINDS_NOT_FOR_SCHOOLS.includes(warning.kind);
      case 'spot':
        return true;
      case 'stop':
        return matchesQuery(warning, { range: getDateRange(place.date) }, now);
    }
  });
  return [...new Set(affectedPlaces.map((place) => place.name))];
}

export function addDelivery(
  deliveries: readonly Delivery[],
  { id, episodeId, level }: Warning,
): Delivery[] {
  return [
    ...deliveries.filter((delivery) => delivery.episodeId !== episodeId),
    { episodeId, level, warningId: id },
  ].slice(-MAX_DELIVERY_COUNT);
}

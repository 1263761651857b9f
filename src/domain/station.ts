import type { components } from '../api/schema';
import { getDistanceKm, type Coordinates } from './coordinates';
import { normalizeSearchText } from './searchText';

export type Station = components['schemas']['Station'];
export type StationSummary = components['schemas']['StationSummary'];
export type StationActivity = components['schemas']['StationActivity'];
export type PanoramaHotspot = components['schemas']['PanoramaHotspot'];

/** Keeps the editors' order when `origin` is null. */
export function sortStationsByDistance(
  stations: readonly StationSummary[],
  origin: Coordinates | null,
): readonly StationSummary[] {
  if (!origin) {
    return stations;
  }
  return [...stations].sort(
    (first, second) =>
      getDistanceKm(origin, first) - getDistanceKm(origin, second),
  );
}

export function searchStations(
  stations: readonly StationSummary[],
  query: string,
): StationSummary[] {
  const normalizedQuery = normalizeSearchText(query);
  return stations.filter(({ name, county }) =>
    [name, county].some((text) =>
      normalizeSearchText(text).includes(normalizedQuery),
    ),
  );
}

/** The server omits ended events, but a stored copy can outlive them. */
export function hasActivityEnded(
  { date, endDate }: StationActivity,
  today: string,
): boolean {
  const lastDate = endDate ?? date;
  return lastDate ? lastDate < today : false;
}

import { getDistanceKm, type Coordinates } from './coordinates';
import type { Language } from './language';
import type { IndexedPlace, Place, PlaceKind } from './placeIndex';
import { getSchoolName } from './school';
import { searchSchools } from './schoolSearch';
import { normalizeSearchText } from './searchText';
import { findTownshipAt } from './townshipLocator';
import { formatTownshipName } from './townships';

const MAX_MATCH_COUNT = 40;
const MAX_SCHOOL_COUNT = 15;
const PIN_NAME_RADIUS_KM = 0.5;

interface PlaceQuery {
  index: readonly IndexedPlace[];
  query: string;
  language: Language;
  /** These come first among equally good matches. */
  preferredKinds: readonly PlaceKind[];
  /** Orders equally good schools by distance. */
  origin: Coordinates | null;
}

/**
 * Exact names, prefixes, substrings, places in a district of that name,
 * schools, and last the names that the query only contains (玉山 for 玉山主峰).
 */
export function searchPlaces({
  index,
  query,
  language,
  preferredKinds,
  origin,
}: PlaceQuery): Place[] {
  const text = normalizeSearchText(query);
  if (text === '') {
    return [];
  }

  function findMatches(isMatch: (entry: IndexedPlace) => boolean): Place[] {
    const places = index.filter(isMatch).map(({ place }) => place);
    return [
      ...places.filter(({ kind }) => preferredKinds.includes(kind)),
      ...places.filter(({ kind }) => !preferredKinds.includes(kind)),
    ];
  }

  const closeMatches = new Set([
    ...findMatches(({ aliases }) => aliases.includes(text)),
    ...findMatches(({ aliases }) =>
      aliases.some((alias) => alias.startsWith(text)),
    ),
    // A township's aliases join it to its county, so their substrings mean little.
    ...findMatches(
      ({ aliases, place }) =>
        place.kind !== 'township' &&
        aliases.some((alias) => alias.includes(text)),
    ),
    ...findMatches(({ areaAliases }) => areaAliases.includes(text)),
  ]);
  const schools = searchSchools({
    query,
    origin,
    limit: MAX_SCHOOL_COUNT,
  }).schools.map((school): Place => ({
    name: getSchoolName(school, language),
    kind: 'school',
    lat: school.lat,
    lon: school.lon,
    townshipCode: school.townshipCode,
  }));
  const looseMatches = findMatches(
    ({ aliases, place }) =>
      !closeMatches.has(place) && aliases.some((alias) => text.includes(alias)),
  );
  return [
    ...[...closeMatches].slice(0, MAX_MATCH_COUNT),
    ...schools,
    ...looseMatches,
  ];
}

/** The places of `entries` within `radiusKm` of `origin`, nearest first. */
function listNearestPlaces(
  entries: readonly IndexedPlace[],
  origin: Coordinates,
  radiusKm = Infinity,
): Place[] {
  return entries
    .map(({ place }) => ({ place, distanceKm: getDistanceKm(origin, place) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ place }) => place);
}

/** The places of `kind`, nearest to `origin` first. */
export function listPlacesOfKind(
  index: readonly IndexedPlace[],
  kind: PlaceKind,
  origin: Coordinates,
): Place[] {
  return listNearestPlaces(
    index.filter(({ place }) => place.kind === kind),
    origin,
  );
}

/** A pin at `position`, named after a place beside it or else its township. Null outside the coverage. */
export function createPin(
  index: readonly IndexedPlace[],
  position: Coordinates,
  language: Language,
): Place | null {
  const township = findTownshipAt(position);
  if (!township) {
    return null;
  }
  const [neighbor] = listNearestPlaces(index, position, PIN_NAME_RADIUS_KM);
  return {
    name: neighbor?.name ?? formatTownshipName(township, language),
    kind: 'pin',
    lat: position.lat,
    lon: position.lon,
    townshipCode: township.code,
  };
}

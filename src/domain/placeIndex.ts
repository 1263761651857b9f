import type { Coordinates } from './coordinates';
import {
  getForecastPointName,
  type ForecastPoint,
  type ForecastPointCategory,
} from './forecastPoint';
import { LANGUAGES, type Language } from './language';
import { normalizeSearchText } from './searchText';
import type { StationSummary } from './station';
import { findTownshipAt } from './townshipLocator';
import { formatTownshipName, getTownshipAliases } from './townships';

export type PlaceKind =
  ForecastPointCategory | 'township' | 'station' | 'school' | 'pin';

/** A named position inside the weather coverage. */
export interface Place extends Coordinates {
  name: string;
  kind: PlaceKind;
  townshipCode: string;
}

export interface IndexedPlace {
  place: Place;
  /** Normalized, as are `areaAliases`. */
  aliases: string[];
  /** The names of its township and county. */
  areaAliases: string[];
}

/** Forecast points, townships and stations, in that order. Schools have an index of their own. */
export function createPlaceIndex({
  points,
  stations,
  language,
}: {
  points: readonly ForecastPoint[];
  stations: readonly StationSummary[];
  language: Language;
}): IndexedPlace[] {
  const areaAliasesByCode = new Map(
    getTownshipAliases().map(({ township, townshipAliases, countyAliases }) => [
      township.code,
      [...townshipAliases, ...countyAliases],
    ]),
  );

  /** Empty for a position outside the coverage. */
  function createEntries(
    place: Omit<Place, 'townshipCode'>,
    names: string[],
  ): IndexedPlace[] {
    const township = findTownshipAt(place);
    if (!township) {
      return [];
    }
    return [
      {
        place: { ...place, townshipCode: township.code },
        aliases: names.map(normalizeSearchText),
        areaAliases: areaAliasesByCode.get(township.code) ?? [],
      },
    ];
  }

  return [
    ...points.flatMap(({ name, category, lat, lon }) =>
      createEntries(
        {
          name: getForecastPointName(name, language),
          kind: category,
          lat,
          lon,
        },
        LANGUAGES.map((other) => getForecastPointName(name, other)),
      ),
    ),
    ...getTownshipAliases().map(
      ({ township, townshipAliases, countyAliases }): IndexedPlace => ({
        place: {
          name: formatTownshipName(township, language),
          kind: 'township',
          lat: township.lat,
          lon: township.lon,
          townshipCode: township.code,
        },
        aliases: townshipAliases,
        areaAliases: countyAliases,
      }),
    ),
    ...stations.flatMap(({ name, lat, lon }) =>
      createEntries({ name, kind: 'station', lat, lon }, [name]),
    ),
  ];
}

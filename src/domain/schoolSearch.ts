import type { Coordinates } from './coordinates';
import type { School, SchoolLevel } from './school';
import {
  appendValue,
  getSchoolSearchIndex,
  type IndexedSchool,
} from './schoolSearchIndex';
import { normalizeSchoolQuery } from './schoolSearchText';

export interface SchoolSearchOptions {
  /** A name, a district, or both. Blank matches every school. */
  query: string;
  level?: SchoolLevel | null;
  /** Among equally good matches, the nearest to this point comes first. */
  origin?: Coordinates | null;
  limit: number;
}

export interface SchoolSearchResult {
  schools: School[];
  /** Includes the matches beyond `limit`. */
  matchCount: number;
}

interface Match {
  school: School;
  /** The rank plus a fraction that grows with distance; lower is better. */
  score: number;
}

const MAX_SCHOOL_QUERY_LENGTH = 100;

// Ranks are even, so that a district's match falls just behind its equal.
const EXACT_RANK = 0;
const PREFIX_RANK = 2;
const DISTRICT_RANK = 4;
const SUBSTRING_RANK = 6;
/** Each character that an abbreviation omits adds 1. */
const ABBREVIATION_RANK = 8;
const NO_MATCH = Infinity;
const DISTRICT_PENALTY = 1;
/** Preschools are 63% of the directory and would bury the other schools. */
const PRESCHOOL_PENALTY = 100;

/** About 2 km. Keeps a school that stands on its township's point from passing as next door. */
const APPROXIMATION_ERROR_DEGREES = 0.02;

const TAIPEI: Coordinates = { lat: 25.04, lon: 121.54 };

export function searchSchools({
  query,
  level,
  origin,
  limit,
}: SchoolSearchOptions): SchoolSearchResult {
  if (query.length > MAX_SCHOOL_QUERY_LENGTH) {
    return { schools: [], matchCount: 0 };
  }
  const text = normalizeSchoolQuery(query);
  const rankSchool = createRanker(text);
  const districtRankers = createDistrictRankers(text);
  const getDistanceFraction = createDistanceFraction(origin ?? TAIPEI);
  const bestMatches: Match[] = [];
  let matchCount = 0;
  let scoreLimit = Infinity;

  getSchoolSearchIndex().schoolsByTownshipCode.forEach((entries, code) => {
    const rankers = districtRankers.get(code);
    entries.forEach((entry) => {
      const { school } = entry;
      const isListed = level
        ? entry.listedLevel === level
        : entry.isListedInAll;
      if (!isListed) {
        return;
      }
      let rank = rankSchool(entry);
      rankers?.forEach((rankInDistrict) => {
        rank = Math.min(rank, rankInDistrict(entry) + DISTRICT_PENALTY);
      });
      if (rank === NO_MATCH) {
        return;
      }
      matchCount++;
      const penalty = school.level === 'preschool' ? PRESCHOOL_PENALTY : 0;
      const score = rank + penalty + getDistanceFraction(school);
      // Sorting every match would take several frames for a short query.
      if (score < scoreLimit) {
        insertMatch(bestMatches, { school, score }, limit);
        scoreLimit = bestMatches[limit - 1]?.score ?? Infinity;
      }
    });
  });
  return { schools: bestMatches.map((match) => match.school), matchCount };
}

type Ranker = (entry: IndexedSchool) => number;

function createRanker(text: string): Ranker {
  if (text === '') {
    return () => DISTRICT_RANK;
  }
  const isEnglish = /^[ -~]+$/.test(text);
  const firstCharacterCode = text.charCodeAt(0);
  return (entry) => {
    const name =
      isEnglish && entry.englishName ? entry.englishName : entry.name;
    const position = name.indexOf(text);
    if (position === 0) {
      return name.length === text.length ? EXACT_RANK : PREFIX_RANK;
    }
    if (position > 0) {
      return SUBSTRING_RANK;
    }
    return !isEnglish &&
      name.charCodeAt(0) === firstCharacterCode &&
      isSubsequence(text, name)
      ? ABBREVIATION_RANK + name.length - text.length
      : NO_MATCH;
  };
}

/** Chinese abbreviations keep the order of characters: 臺大 for 臺灣大學. */
function isSubsequence(text: string, name: string): boolean {
  let position = -1;
  for (let index = 0; index < text.length; index++) {
    position = name.indexOf(text.charAt(index), position + 1);
    if (position < 0) {
      return false;
    }
  }
  return true;
}

/**
 * Reads the start or the end of `text` as a district. The townships so named
 * get a ranker for the rest: 大安龍安 searches 大安區 for 龍安.
 */
function createDistrictRankers(text: string): Map<string, Ranker[]> {
  const { townshipCodesByAlias } = getSchoolSearchIndex();
  const rankersByTownshipCode = new Map<string, Ranker[]>();
  const addRanker = (district: string, name: string): void => {
    const townshipCodes = townshipCodesByAlias.get(district);
    if (townshipCodes) {
      const ranker = createRanker(name);
      for (const code of townshipCodes) {
        appendValue(rankersByTownshipCode, code, ranker);
      }
    }
  };
  if (townshipCodesByAlias.has(text)) {
    addRanker(text, '');
    return rankersByTownshipCode;
  }
  for (let index = 1; index < text.length; index++) {
    addRanker(text.slice(0, index), text.slice(index));
    addRanker(text.slice(index), text.slice(0, index));
  }
  return rankersByTownshipCode;
}

/** Maps the distance from `origin` to [0, 1), keeping its order. */
function createDistanceFraction(
  origin: Coordinates,
): (school: School) => number {
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  return (school) => {
    const x = (school.lon - origin.lon) * lonScale;
    const y = school.lat - origin.lat;
    const error = school.isLocationApproximate
      ? APPROXIMATION_ERROR_DEGREES
      : 0;
    const squaredDistance = x * x + y * y + error * error;
    return squaredDistance / (squaredDistance + 1);
  };
}

function insertMatch(matches: Match[], match: Match, limit: number): void {
  const index = matches.findIndex((other) => other.score > match.score);
  matches.splice(index < 0 ? matches.length : index, 0, match);
  matches.length = Math.min(matches.length, limit);
}

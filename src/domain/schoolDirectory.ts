import { getDistanceKm } from './coordinates';
import type { School, SchoolLevel } from './school';
import { getTownship } from './townships';

/** A row of the bundled file, which scripts/buildSchools.ts writes. */
export type SchoolRow = [
  code: string,
  level: SchoolLevel,
  name: string,
  englishName: string | null,
  townshipCode: string,
  lat: number | null,
  lon: number | null,
];

/** Records of one name that are closer than this are one school. */
const SAME_SITE_DISTANCE_KM = 0.3;

let cachedSchools: School[] | undefined;
let cachedDuplicates: Map<School, School[]> | undefined;
const cachedLists = new Map<SchoolLevel | null, School[]>();

/** Every record. A combined school has one for each of its levels. */
export function getSchools(): readonly School[] {
  cachedSchools ??= loadRows().map(createSchool);
  return cachedSchools;
}

/** Whether a list of `level`, or of all levels for null, shows `school`. It shows each school once. */
export function isSchoolListed(
  school: School,
  level: SchoolLevel | null,
): boolean {
  if (level && school.level !== level) {
    return false;
  }
  cachedDuplicates ??= findDuplicates(getSchools());
  return !cachedDuplicates
    .get(school)
    ?.some((other) => !level || other.level === level);
}

/** The same array for each call with a `level`, which lets the map keep its cluster index. */
export function listSchools(level: SchoolLevel | null): readonly School[] {
  const schools =
    cachedLists.get(level) ??
    getSchools().filter((school) => isSchoolListed(school, level));
  cachedLists.set(level, schools);
  return schools;
}

export function getSchool(id: string): School | null {
  return getSchools().find((school) => school.id === id) ?? null;
}

/** Maps each repeated record to the earlier ones with its name and site. Records without coordinates come last. */
function findDuplicates(schools: readonly School[]): Map<School, School[]> {
  const schoolsByName = new Map<string, School[]>();
  const duplicatesBySchool = new Map<School, School[]>();
  [
    ...schools.filter((school) => !school.isLocationApproximate),
    ...schools.filter((school) => school.isLocationApproximate),
  ].forEach((school) => {
    const key = school.townshipCode + school.name;
    const sameNameSchools = schoolsByName.get(key);
    if (!sameNameSchools) {
      schoolsByName.set(key, [school]);
      return;
    }
    duplicatesBySchool.set(
      school,
      sameNameSchools.filter(
        (other) =>
          school.isLocationApproximate ||
          getDistanceKm(school, other) < SAME_SITE_DISTANCE_KM,
      ),
    );
    sameNameSchools.push(school);
  });
  return duplicatesBySchool;
}

function loadRows(): SchoolRow[] {
  // A top-level import would evaluate the whole directory at launch.
  return require('../data/generated/schools.json');
}

// Array destructuring runs an iterator on Hermes, so fields are read by index.
function createSchool(row: SchoolRow): School {
  const township = getTownship(row[4]);
  if (!township) {
    throw new Error(`School ${row[0]} has unknown township code ${row[4]}`);
  }
  return {
    id: `${row[1]}-${row[0]}`,
    level: row[1],
    name: row[2],
    englishName: row[3],
    townshipCode: township.code,
    lat: row[5] ?? township.lat,
    lon: row[6] ?? township.lon,
    isLocationApproximate: row[5] === null,
  };
}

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

let cachedSchools: School[] | undefined;
const cachedSchoolsByLevel: Partial<Record<SchoolLevel, School[]>> = {};

export function getSchools(): readonly School[] {
  cachedSchools ??= loadRows().map(createSchool);
  return cachedSchools;
}

/** The same array for each call with a level, which lets the map keep its cluster index. */
export function getSchoolsOfLevel(level: SchoolLevel): readonly School[] {
  cachedSchoolsByLevel[level] ??= getSchools().filter(
    (school) => school.level === level,
  );
  return cachedSchoolsByLevel[level];
}

export function getSchool(id: string): School | null {
  return getSchools().find((school) => school.id === id) ?? null;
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

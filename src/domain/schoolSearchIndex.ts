import type { School, SchoolLevel } from './school';
import { getSchools, isSchoolListed } from './schoolDirectory';
import { normalizeSchoolText } from './schoolSearchText';
import { getTownshipAliases } from './townships';

export interface IndexedSchool {
  school: School;
  /** The names after normalizeSchoolText; `englishName` may be empty. */
  name: string;
  englishName: string;
  /** The results of `isSchoolListed`, which is too slow to call on each keystroke. */
  isListedInAll: boolean;
  listedLevel: SchoolLevel | null;
}

export interface SchoolSearchIndex {
  schoolsByTownshipCode: Map<string, IndexedSchool[]>;
  townshipCodesByAlias: Map<string, string[]>;
}

/** Occurs in no name and survives normalization. */
const SEPARATOR = '|';

let cachedIndex: SchoolSearchIndex | undefined;

export function getSchoolSearchIndex(): SchoolSearchIndex {
  cachedIndex ??= {
    schoolsByTownshipCode: indexSchools(getSchools()),
    townshipCodesByAlias: indexAliases(),
  };
  return cachedIndex;
}

function indexSchools(
  schools: readonly School[],
): Map<string, IndexedSchool[]> {
  const names = normalizeAll(schools.map((school) => school.name));
  const englishNames = normalizeAll(
    schools.map((school) => school.englishName ?? ''),
  );
  const schoolsByTownshipCode = new Map<string, IndexedSchool[]>();
  schools.forEach((school, index) => {
    appendValue(schoolsByTownshipCode, school.townshipCode, {
      school,
      name: names[index] ?? '',
      englishName: englishNames[index] ?? '',
      isListedInAll: isSchoolListed(school, null),
      listedLevel: isSchoolListed(school, school.level) ? school.level : null,
    });
  });
  return schoolsByTownshipCode;
}

// Hermes calls into the platform for each normalize() and toLowerCase(), so
// one call on the joined text is far cheaper than one call a name.
function normalizeAll(texts: string[]): string[] {
  return normalizeSchoolText(texts.join(SEPARATOR)).split(SEPARATOR);
}

function indexAliases(): Map<string, string[]> {
  const townshipCodesByAlias = new Map<string, string[]>();
  for (const entry of getTownshipAliases()) {
    for (const alias of [...entry.townshipAliases, ...entry.countyAliases]) {
      appendValue(townshipCodesByAlias, alias, entry.township.code);
    }
  }
  return townshipCodesByAlias;
}

export function appendValue<Value>(
  valuesByKey: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const values = valuesByKey.get(key);
  if (values) {
    values.push(value);
  } else {
    valuesByKey.set(key, [value]);
  }
}

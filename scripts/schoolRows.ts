import type { SchoolRow } from '../src/domain/schoolDirectory';
import { getTownship } from '../src/domain/townships';
import type { SchoolTableRow } from './readSchoolTable';
import { shortenChineseName, shortenEnglishName } from './schoolNames';

/** Shortens the preschool register's UUIDs; ministry codes are shorter. */
const CODE_LENGTH = 8;
/** About 1 m. */
const COORDINATE_DECIMALS = 5;

export function createSchoolRows(tableRows: SchoolTableRow[]): SchoolRow[] {
  const rowsById = new Map<string, SchoolRow>();
  for (const tableRow of tableRows) {
    const id = `${tableRow.level}-${tableRow.id.slice(0, CODE_LENGTH)}`;
    if (rowsById.has(id)) {
      throw new Error(`Two rows of the school table yield the id ${id}`);
    }
    rowsById.set(id, createSchoolRow(tableRow));
  }
  return [...rowsById]
    .sort(([firstId], [secondId]) => (firstId < secondId ? -1 : 1))
    .map(([, row]) => row);
}

function createSchoolRow(row: SchoolTableRow): SchoolRow {
  const township = getTownship(row.town_code);
  if (!township) {
    throw new Error(`School ${row.id} has unknown town_code ${row.town_code}`);
  }
  return [
    row.id.slice(0, CODE_LENGTH),
    row.level,
    shortenChineseName(row.name_zh, township),
    shortenEnglishName(row.name_en, township),
    township.code,
    row.lat === null ? null : Number(row.lat.toFixed(COORDINATE_DECIMALS)),
    row.lon === null ? null : Number(row.lon.toFixed(COORDINATE_DECIMALS)),
  ];
}

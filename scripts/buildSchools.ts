// Builds the bundled school directory from a CSV table with the columns id,
// level, name_zh, name_en, town_code, lat and lon.
import path from 'node:path';
import { readSchoolTable } from './readSchoolTable';
import { createSchoolRows } from './schoolRows';
import { writeJsonRows } from './writeJsonRows';

const DEFAULT_OUTPUT_PATH = path.join(
  __dirname,
  '../src/data/generated/schools.json',
);

const [tablePath, outputPath = DEFAULT_OUTPUT_PATH] = process.argv.slice(2);
if (!tablePath) {
  console.error(
    'Usage: tsx scripts/buildSchools.ts SCHOOL_TABLE_CSV [OUTPUT_JSON]',
  );
  process.exit(2);
}
try {
  const rows = createSchoolRows(readSchoolTable(tablePath));
  writeJsonRows(outputPath, rows);
  console.log(`Wrote ${rows.length} schools`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

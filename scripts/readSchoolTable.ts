import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { SCHOOL_LEVELS } from '../src/domain/school';

function createCoordinateSchema(min: number, max: number) {
  return z.preprocess(
    (value) => (value === '' ? null : Number(value)),
    z.number().min(min).max(max).nullable(),
  );
}

const rowSchema = z
  .object({
    // A spreadsheet that drops leading zeros would change saved schools' ids.
    id: z
      .string()
      .regex(
        /^([0-9A-Z]{4}|[0-9A-Z]{6}|[0-9a-f-]{36})$/,
        'expected a ministry code of 4 or 6 characters, or a UUID',
      ),
    level: z.string().toLowerCase().pipe(z.enum(SCHOOL_LEVELS)),
    name_zh: z.string().min(1),
    name_en: z.string(),
    town_code: z.string().regex(/^\d{8}$/, 'expected 8 digits'),
    lat: createCoordinateSchema(21, 27),
    lon: createCoordinateSchema(118, 123),
  })
  .refine((row) => (row.lat === null) === (row.lon === null), {
    message: 'expected both lat and lon, or neither',
  });

export type SchoolTableRow = z.infer<typeof rowSchema>;

export function readSchoolTable(tablePath: string): SchoolTableRow[] {
  return parseSchoolTable(readFileSync(tablePath));
}

export function parseSchoolTable(content: Buffer | string): SchoolTableRow[] {
  const rows = parse<SchoolTableRow, Record<string, string>>(content, {
    bom: true,
    columns: parseHeader,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record: (record, { lines }) => parseRow(record, lines),
  });
  if (rows.length === 0) {
    throw new Error('The school table has no rows');
  }
  return rows;
}

function parseHeader(names: string[]): string[] {
  const columns = names.map((name) => name.toLowerCase());
  const missingColumns = Object.keys(rowSchema.shape).filter(
    (column) => !columns.includes(column),
  );
  if (missingColumns.length > 0) {
    throw new Error(
      `Line 1 must be a comma-separated header; it lacks ${missingColumns.join(', ')}`,
    );
  }
  return columns;
}

function parseRow(
  record: Record<string, string>,
  lineNumber: number,
): SchoolTableRow {
  const values = Object.entries(record).map(
    ([column, value]) =>
      [column, value.normalize('NFKC').replace(/\s+/g, ' ').trim()] as const,
  );
  if (values.some(([, value]) => value.includes('\uFFFD'))) {
    throw new Error(`Line ${lineNumber} is not UTF-8; save the table as UTF-8`);
  }
  const result = rowSchema.safeParse(Object.fromEntries(values));
  if (!result.success) {
    throw new Error(
      `Line ${lineNumber} is invalid: ${JSON.stringify(record)}\n` +
        z.prettifyError(result.error),
    );
  }
  return result.data;
}

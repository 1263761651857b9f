import { writeFileSync } from 'node:fs';

/** Writes a JSON array with one element per line, so that diffs stay small. */
export function writeJsonRows(outputPath: string, rows: unknown[]): void {
  const lines = rows.map((row) => JSON.stringify(row));
  writeFileSync(outputPath, `[\n${lines.join(',\n')}\n]\n`);
}

/** Skips missing values, and is null when all are missing. */
export function findMaximum(values: readonly (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length > 0 ? Math.max(...numbers) : null;
}

/** Skips missing values, and is null when all are missing. */
export function findMinimum(values: readonly (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length > 0 ? Math.min(...numbers) : null;
}

import speciesRecords from '../data/species.json';
import type { LocalizedText } from './language';

/** Every range is indicative: model-compiled from `sourceUrls`, and not reviewed by a specialist. */
export interface Species {
  id: string;
  name: LocalizedText;
  tempMinC: number;
  tempMaxC: number;
  /** What the range describes: farmed stock, wild fish, or angling in Japan. */
  basis: 'farming' | 'wild' | 'angling';
  sourceUrls: string[];
}

export type SpeciesFlag = 'inRange' | 'outOfRange';

export const SPECIES = speciesRecords as readonly Species[];

/** Skips an id that a later release has withdrawn from the list. */
export function getSpeciesByIds(ids: readonly string[]): Species[] {
  return ids.flatMap((id) => SPECIES.find((entry) => entry.id === id) ?? []);
}

/** Compares the displayed value, which has one decimal, so the flag never contradicts the screen. */
export function getSpeciesFlag(
  { tempMinC, tempMaxC }: Species,
  seaTempC: number | null,
): SpeciesFlag | null {
  if (seaTempC === null) {
    return null;
  }
  const displayedTempC = Math.round(seaTempC * 10) / 10;
  return displayedTempC < tempMinC || displayedTempC > tempMaxC
    ? 'outOfRange'
    : 'inRange';
}

export type UvLevel = 'low' | 'moderate' | 'high' | 'veryHigh' | 'extreme';

export type AqiLevel =
  | 'good'
  | 'moderate'
  | 'sensitive'
  | 'unhealthy'
  | 'veryUnhealthy'
  | 'hazardous';

export type LevelColor =
  'green' | 'yellow' | 'orange' | 'red' | 'purple' | 'maroon';

export interface IndexBand<Level> {
  level: Level;
  color: LevelColor;
  maximum: number;
}

export const UV_BANDS: readonly IndexBand<UvLevel>[] = [
  { level: 'low', color: 'green', maximum: 2 },
  { level: 'moderate', color: 'yellow', maximum: 5 },
  { level: 'high', color: 'orange', maximum: 7 },
  { level: 'veryHigh', color: 'red', maximum: 10 },
  { level: 'extreme', color: 'purple', maximum: Infinity },
];

export const AQI_BANDS: readonly IndexBand<AqiLevel>[] = [
  { level: 'good', color: 'green', maximum: 50 },
  { level: 'moderate', color: 'yellow', maximum: 100 },
  { level: 'sensitive', color: 'orange', maximum: 150 },
  { level: 'unhealthy', color: 'red', maximum: 200 },
  { level: 'veryUnhealthy', color: 'purple', maximum: 300 },
  { level: 'hazardous', color: 'maroon', maximum: Infinity },
];

/** Classifies the rounded `value`, so that the level agrees with the number on screen. */
export function findBand<Level>(
  bands: readonly IndexBand<Level>[],
  value: number | null,
): IndexBand<Level> | null {
  if (value === null) {
    return null;
  }
  return bands.find((band) => Math.round(value) <= band.maximum) ?? null;
}

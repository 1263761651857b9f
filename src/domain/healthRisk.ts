import type { AgeGroup, HealthConcern } from './healthProfile';

/** In ascending order. */
export const RISK_LEVELS = ['low', 'moderate', 'high'] as const;

export type RiskLevel = (typeof RISK_LEVELS)[number];

/** Inclusive limits: upper limits for cold, lower limits for every other concern. */
interface Thresholds {
  moderate: number;
  high: number;
}

const THRESHOLDS: Record<HealthConcern, Thresholds> = {
  heat: { moderate: 32, high: 35 },
  cold: { moderate: 15, high: 10 },
  uv: { moderate: 3, high: 8 },
  air: { moderate: 51, high: 101 },
  swing: { moderate: 6, high: 8 },
};

const SENIOR_COLD_THRESHOLDS: Thresholds = { moderate: 18, high: 14 };

export function getThresholds(
  concern: HealthConcern,
  ageGroup: AgeGroup,
): Thresholds {
  return concern === 'cold' && ageGroup === 'senior'
    ? SENIOR_COLD_THRESHOLDS
    : THRESHOLDS[concern];
}

/**
 * `value` is the feels-like temperature (heat), the temperature (cold) or the
 * daily range (swing) in °C, the UV index or the AQI. It is rounded first, so
 * that the level agrees with the number on screen.
 */
export function classifyRisk(
  concern: HealthConcern,
  value: number,
  ageGroup: AgeGroup,
): RiskLevel {
  const thresholds = getThresholds(concern, ageGroup);
  const roundedValue = Math.round(value);
  const hasReached = (threshold: number) =>
    concern === 'cold' ? roundedValue <= threshold : roundedValue >= threshold;

  if (hasReached(thresholds.high)) {
    return 'high';
  }
  return hasReached(thresholds.moderate) ? 'moderate' : 'low';
}

export function getRiskRank(level: RiskLevel): number {
  return RISK_LEVELS.indexOf(level);
}

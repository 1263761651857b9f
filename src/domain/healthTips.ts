import healthTips from '../data/healthTips.json';
import type { AgeGroup, HealthConcern } from './healthProfile';
import type { RiskLevel } from './healthRisk';
import type { LocalizedText } from './language';

/** A text with `{{temperature}}` has one of the two values, to show in the user's unit. */
export interface HealthTip {
  text: LocalizedText;
  temperatureC?: number;
  temperatureDifferenceC?: number;
}

const TIPS: Record<
  HealthConcern,
  Record<RiskLevel, Record<AgeGroup, HealthTip>>
> = healthTips;

export function getHealthTip(
  concern: HealthConcern,
  level: RiskLevel,
  ageGroup: AgeGroup,
): HealthTip {
  return TIPS[concern][level][ageGroup];
}

import { useTranslation } from 'react-i18next';
import type { AgeGroup, HealthConcern } from '../../domain/healthProfile';
import type { RiskLevel } from '../../domain/healthRisk';
import { getHealthTip } from '../../domain/healthTips';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { formatNumber } from '../../i18n/formatter';

/** Reads the unit settings, so the caller must be an `observer`. */
export function useHealthFormatter() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatTemperature, formatTemperatureDifference, temperatureUnit } =
    useFormatter();

  /** "36°" or "9". */
  function formatValue(concern: HealthConcern, value: number): string {
    switch (concern) {
      case 'heat':
      case 'cold':
        return formatTemperature(value);
      case 'swing':
        return formatTemperatureDifference(value);
      default:
        return formatNumber(value);
    }
  }

  /** "Feels like 36°" or "Index 9". */
  function describeValue(concern: HealthConcern, value: number): string {
    return t(`health.values.${concern}`, {
      value: formatValue(concern, value),
    });
  }

  function formatLevel(level: RiskLevel | undefined): string {
    return t(level ? `health.levels.${level}` : 'common.noData');
  }

  function formatTip(
    { concern, level }: { concern: HealthConcern; level: RiskLevel },
    ageGroup: AgeGroup,
  ): string {
    const {
      text,
      temperatureC = null,
      temperatureDifferenceC,
    } = getHealthTip(concern, level, ageGroup);
    const degrees =
      temperatureDifferenceC === undefined
        ? formatTemperature(temperatureC)
        : formatTemperatureDifference(temperatureDifferenceC);
    // A shared tip is read by someone who may use the other unit.
    const unitLetter = temperatureUnit === 'celsius' ? 'C' : 'F';
    return text[language].replace('{{temperature}}', degrees + unitLetter);
  }

  return { describeValue, formatLevel, formatTip, formatValue };
}

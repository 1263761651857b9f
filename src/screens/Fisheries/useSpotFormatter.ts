import { useTranslation } from 'react-i18next';
import type { Species } from '../../domain/species';
import type { Spot, SpotPosition } from '../../domain/spot';
import type { ForecastLow, SpotCaution } from '../../domain/spotCaution';
import { getTaiwanDate, toEpochMs } from '../../domain/taiwanTime';
import { formatTownship, getTownship } from '../../domain/townships';
import { convertTemperature } from '../../domain/units';
import type { Tide } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import {
  MISSING_VALUE,
  formatMeters,
  formatNumber,
  formatTime,
  joinParts,
} from '../../i18n/formatter';

export function formatWaveHeight(waveM: number | null): string {
  return formatMeters(waveM, 1);
}

/** With its sign, because heights are measured from mean sea level. */
export function formatTideHeight(heightM: number | null): string {
  const isPositive = heightM !== null && Math.round(heightM * 10) > 0;
  return `${isPositive ? '+' : ''}${formatMeters(heightM, 1)}`;
}

/** `useFormatter` with the Fisheries texts added. The caller must be an `observer`. */
export function useSpotFormatter() {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatter = useFormatter();

  // Water temperatures keep one decimal: a degree of water matters more than one of air.
  function formatWaterValue(tempC: number): string {
    return formatNumber(
      convertTemperature(tempC, formatter.temperatureUnit),
      1,
    );
  }

  function formatSeaTemperature(tempC: number | null): string {
    return tempC === null ? MISSING_VALUE : `${formatWaterValue(tempC)}°`;
  }

  function formatSpeciesRange({ tempMinC, tempMaxC }: Species): string {
    return `${formatWaterValue(tempMinC)}–${formatWaterValue(tempMaxC)}°`;
  }

  function formatArea({ townshipCode }: SpotPosition): string | null {
    const township = getTownship(townshipCode);
    return township && formatTownship(township, language);
  }

  function formatSpotDescription(spot: Spot): string {
    return joinParts(t(`fisheries.shortTypes.${spot.type}`), formatArea(spot));
  }

  function formatTideEvent({ type, time }: Tide): string {
    return t('fisheries.tides.event', {
      type: t(`fisheries.tides.types.${type}`),
      time: formatTime(time),
    });
  }

  function formatLowTime(
    { date, isAtNight }: ForecastLow,
    now: number,
  ): string {
    const day = date === getTaiwanDate(now) ? 'today' : 'later';
    return t(`fisheries.lowTimes.${day}.${isAtNight ? 'night' : 'daytime'}`, {
      weekday: formatter.formatWeekday(date),
    });
  }

  function formatCautionSummary(caution: SpotCaution, now: number): string {
    if (caution.kind === 'coldSnap') {
      const temperature = formatter.formatTemperature(caution.low.tempC);
      const when = formatLowTime(caution.low, now);
      const onset = formatLowTime(caution.onset, now);
      return onset === when
        ? t('fisheries.cautions.coldSnap.summary', { temperature, when })
        : t('fisheries.cautions.coldSnap.summaryWithOnset', {
            onset,
            temperature,
            when,
          });
    }
    const height = formatWaveHeight(caution.peakWaveM);
    return toEpochMs(caution.startTime) <= now
      ? t('fisheries.cautions.roughSea.now', { height })
      : t('fisheries.cautions.roughSea.later', {
          height,
          time: formatter.formatDayAndTime(caution.startTime, now),
        });
  }

  return {
    ...formatter,
    formatArea,
    formatCautionSummary,
    formatLowTime,
    formatSeaTemperature,
    formatSpeciesRange,
    formatSpotDescription,
    formatTideEvent,
  };
}

import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getForecastPointName } from '../../domain/forecastPoint';
import type { Language } from '../../domain/language';
import type { CloudCover, NightSky } from '../../domain/stargazing';
import type { StopSea } from '../../domain/stopForecast';
import { countDaysBetween, getTaiwanDate } from '../../domain/taiwanTime';
import { formatTownshipName, getTownship } from '../../domain/townships';
import {
  countTripDays,
  type TripDates,
  type TripStop,
} from '../../domain/trip';
import { getTripStatus } from '../../domain/tripSchedule';
import type { DataSource, Tide } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import {
  MISSING_VALUE,
  formatMeters,
  formatPercent,
  formatTime,
  joinParts,
  type Formatter,
} from '../../i18n/formatter';

function createTripFormatter(
  t: TFunction,
  language: Language,
  formatter: Formatter,
) {
  const { formatDate, formatWeekday } = formatter;

  /** "17–18 Jul", "30 Jul – 2 Aug", or one date for a day trip. */
  function formatDateRange({ startDate, endDate }: TripDates): string {
    const [start, end] = [formatDate(startDate), formatDate(endDate)];
    if (startDate === endDate) {
      return start;
    }
    return startDate.slice(0, 7) === endDate.slice(0, 7)
      ? t('trips.rangeInMonth', {
          start,
          end,
          startDay: Number(startDate.slice(8)),
        })
      : `${start} – ${end}`;
  }

  /** "Sat 17 Jul" or "7/17 週六". */
  function formatShortDate(date: string): string {
    return t('common.time.dateWithWeekday', {
      weekday: formatWeekday(date),
      date: formatDate(date),
    });
  }

  /** "In 3 days", "Tomorrow", "Day 2 of 3" or "Ended". */
  function formatTiming(dates: TripDates, now: number): string {
    const daysAhead = countDaysBetween(getTaiwanDate(now), dates.startDate);
    const dayCount = countTripDays(dates);
    switch (getTripStatus(dates, now)) {
      case 'upcoming':
        return daysAhead === 1
          ? t('common.time.tomorrow')
          : t('trips.timing.inDays', { dayCount: daysAhead });
      case 'ongoing':
        return dayCount === 1
          ? t('common.time.today')
          : t('trips.timing.dayOfTrip', { day: 1 - daysAhead, dayCount });
      case 'past':
        return t('trips.timing.ended');
    }
  }

  function formatStopTime({ time }: TripStop): string {
    return time ?? t('trips.editor.allDay');
  }

  /** The name of the point or township whose forecast `stop` has. */
  function formatForecastName(stop: TripStop, source: DataSource): string {
    const township = getTownship(stop.townshipCode);
    return source.kind === 'township' && township?.name['zh-TW'] === source.name
      ? formatTownshipName(township, language)
      : getForecastPointName(source.name, language);
  }

  function formatCloudCover(cloud: CloudCover | null): {
    label: string;
    value: string;
  } {
    if (cloud?.kind === 'estimate') {
      return {
        label: t('trips.stop.cloudEstimate'),
        value: t(`trips.stop.cloudClasses.${cloud.cloudClass}`),
      };
    }
    return {
      label: t('trips.stop.cloud'),
      value: cloud ? formatPercent(cloud.percent) : MISSING_VALUE,
    };
  }

  function formatDarkHours(sky: NightSky): string {
    return t('trips.stop.darkHours', {
      start: formatTime(sky.darkStartTime),
      end: formatTime(sky.darkEndTime),
    });
  }

  function formatMoonVisibility({ moonVisibility }: NightSky): string {
    return t(`trips.stop.moon.${moonVisibility.kind}`, {
      time: 'time' in moonVisibility ? formatTime(moonVisibility.time) : '',
    });
  }

  function formatWaves(stop: TripStop, { waveM }: StopSea): string {
    const key = stop.time === null ? 'highestWaves' : 'waves';
    return waveM === null
      ? t('trips.stop.noWaves')
      : t(`trips.stop.${key}`, { height: formatMeters(waveM, 1) });
  }

  /** "High tide 03:18, 15:42" and the same for low tide, for the types that occur. */
  function formatTides(tides: readonly Tide[]): string[] {
    return (['high', 'low'] as const).flatMap((type) => {
      const times = tides
        .filter((tide) => tide.type === type)
        .map(({ time }) => formatTime(time))
        .join(t('trips.stop.listSeparator'));
      return times ? t(`trips.stop.tides.${type}`, { times }) : [];
    });
  }

  /** "17–18 Jul · 3 stops". */
  function formatSummary(trip: TripDates & { stops: TripStop[] }): string {
    return joinParts(
      formatDateRange(trip),
      t('trips.stopCount', { count: trip.stops.length }),
    );
  }

  return {
    ...formatter,
    formatCloudCover,
    formatDarkHours,
    formatForecastName,
    formatMoonVisibility,
    formatWaves,
    formatShortDate,
    formatStopTime,
    formatSummary,
    formatTides,
    formatTiming,
  };
}

/** `useFormatter` with the texts of trips and stops. The caller must be an `observer`. */
export function useTripFormatter(): ReturnType<typeof createTripFormatter> {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatter = useFormatter();
  return useMemo(
    () => createTripFormatter(t, language, formatter),
    [t, language, formatter],
  );
}

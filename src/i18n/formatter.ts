import type { TFunction } from 'i18next';
import type { Settings } from '../domain/settings';
import {
  countDaysBetween,
  getTaiwanDate,
  getTaiwanWallClock,
  parseTaiwanTime,
  type Instant,
} from '../domain/taiwanTime';
import {
  convertTemperature,
  convertTemperatureDifference,
  convertWindSpeed,
} from '../domain/units';
import type { Condition, DataSource } from '../domain/weather';

export const MISSING_VALUE = '—';
/** Keeps a number and its unit on one line. */
const NO_BREAK_SPACE = '\u00A0';

/** Rounds to at most `decimalCount` decimals, with a real minus sign and thousands separators. */
export function formatNumber(value: number | null, decimalCount = 0): string {
  if (value === null) {
    return MISSING_VALUE;
  }
  const rounded = Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
  const digits = String(Math.abs(rounded)).replace(/^\d{4,}/, (integer) =>
    integer.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  return rounded < 0 ? `−${digits}` : digits;
}

/** Joins the parts that exist with a middle dot. */
export function joinParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatPercent(value: number | null): string {
  return value === null ? MISSING_VALUE : `${formatNumber(value)}%`;
}

export function formatMeters(valueM: number | null, decimalCount = 0): string {
  return valueM === null
    ? MISSING_VALUE
    : `${formatNumber(valueM, decimalCount)}${NO_BREAK_SPACE}m`;
}

export function formatDistance(distanceKm: number): string {
  const roundedM = Math.round(distanceKm * 100) * 10;
  return roundedM < 1000
    ? formatMeters(roundedM)
    : `${formatNumber(distanceKm, distanceKm < 10 ? 1 : 0)}${NO_BREAK_SPACE}km`;
}

export function formatTime(instant: Instant): string {
  return getTaiwanWallClock(instant).format('HH:mm');
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Values are metric until here. A `date` is YYYY-MM-DD, and every time is Taiwan's. */
export function createFormatter(
  t: TFunction,
  units: Pick<Settings, 'temperatureUnit' | 'windUnit'>,
) {
  const { temperatureUnit, windUnit } = units;
  const windUnitLabel = t(`weather.windUnits.${windUnit}`);

  function formatTemperature(tempC: number | null): string {
    return tempC === null
      ? MISSING_VALUE
      : `${formatNumber(convertTemperature(tempC, temperatureUnit))}°`;
  }

  function formatTemperatureRange(
    minC: number | null,
    maxC: number | null,
  ): string {
    const [low, high] = [formatTemperature(minC), formatTemperature(maxC)];
    if (minC === null || maxC === null) {
      return minC === maxC ? MISSING_VALUE : `${low} / ${high}`;
    }
    if (low === high) {
      return high;
    }
    // A dash beside a minus sign is hard to read.
    return low.startsWith('−')
      ? `${low} / ${high}`
      : `${low.slice(0, -1)}–${high}`;
  }

  function formatTemperatureDifference(differenceC: number): string {
    return `${formatNumber(convertTemperatureDifference(differenceC, temperatureUnit), 1)}°`;
  }

  /** Without the unit, such as "18" or "40+". */
  function formatWindValue(
    windKph: number | null,
    isLowerBound = false,
  ): string {
    return windKph === null
      ? MISSING_VALUE
      : formatNumber(convertWindSpeed(windKph, windUnit)) +
          (isLowerBound ? '+' : '');
  }

  function formatWind(windKph: number | null, isLowerBound = false): string {
    return windKph === null
      ? MISSING_VALUE
      : `${formatWindValue(windKph, isLowerBound)}${NO_BREAK_SPACE}${windUnitLabel}`;
  }

  function formatCondition(condition: Condition | null): string | null {
    return condition && t(`weather.conditions.${condition}`);
  }

  function formatWeekday(date: string): string {
    return t(
      `common.time.weekdays.day${getTaiwanWallClock(parseTaiwanTime(date)).day()}`,
    );
  }

  /** "17 Jul" or "7/17". */
  function formatDate(date: string): string {
    return getTaiwanWallClock(parseTaiwanTime(date)).format(
      t('common.time.datePattern'),
    );
  }

  /** "Sat 17 July" or "7月17日 週六". */
  function formatLongDate(date: string): string {
    return t('common.time.dateWithWeekday', {
      weekday: formatWeekday(date),
      date: getTaiwanWallClock(parseTaiwanTime(date)).format(
        t('common.time.longDatePattern'),
      ),
    });
  }

  /** "Today", else the weekday. */
  function formatDay(date: string, now: number): string {
    return date === getTaiwanDate(now)
      ? t('common.time.today')
      : formatWeekday(date);
  }

  /** "today 20:00", "tomorrow 11:00", "yesterday 22:10" or "17 Jul 09:00". */
  function formatDayAndTime(instant: Instant, now: number): string {
    const date = getTaiwanDate(instant);
    const time = formatTime(instant);
    switch (countDaysBetween(getTaiwanDate(now), date)) {
      case -1:
        return t('common.time.yesterdayAt', { time });
      case 0:
        return t('common.time.todayAt', { time });
      case 1:
        return t('common.time.tomorrowAt', { time });
      default:
        return `${formatDate(date)} ${time}`;
    }
  }

  /** "Updated 09:35", with the day when it is not today. */
  function formatUpdated(instant: Instant, now: number): string {
    const isToday = getTaiwanDate(instant) === getTaiwanDate(now);
    return t('common.time.updated', {
      time: isToday ? formatTime(instant) : formatDayAndTime(instant, now),
    });
  }

  /** "玉山 · 1.2 km away · altitude 3,845 m". */
  function formatSource({ name, distanceKm, altitudeM }: DataSource): string {
    return joinParts(
      name,
      t('weather.sourceDistance', { distance: formatDistance(distanceKm) }),
      altitudeM !== null &&
        t('weather.sourceAltitude', { altitude: formatMeters(altitudeM) }),
    );
  }

  function formatAttribution({
    isSampleData,
  }: {
    isSampleData: boolean;
  }): string {
    return t(isSampleData ? 'weather.sampleData' : 'weather.source');
  }

  return {
    ...units,
    windUnitLabel,
    formatAttribution,
    formatCondition,
    formatDate,
    formatDay,
    formatDayAndTime,
    formatLongDate,
    formatSource,
    formatTemperature,
    formatTemperatureDifference,
    formatTemperatureRange,
    formatUpdated,
    formatWeekday,
    formatWind,
    formatWindValue,
  };
}

import {
  HEALTH_CONCERNS,
  type HealthConcern,
  type HealthPreferences,
} from './healthProfile';
import { classifyRisk, getRiskRank, type RiskLevel } from './healthRisk';
import { addDays, getTaiwanDate, getTaiwanWallClock } from './taiwanTime';

export const OUTLOOK_DAY_COUNT = 3;

/** From this hour on, the day's peak of heat and UV has passed. */
const DAYTIME_END_HOUR = 16;

interface DailyWeather {
  date: string;
  minTempC: number | null;
  maxTempC: number | null;
  maxFeelsLikeC: number | null;
  uv: number | null;
  aqi: number | null;
}

/** The fields of a WeatherSnapshot that the health rules read. */
export interface HealthWeather {
  fetchedAt: string;
  tempC: number | null;
  feelsLikeC: number | null;
  uv: number | null;
  aqi: number | null;
  daily: readonly DailyWeather[];
}

export interface Risk {
  level: RiskLevel;
  value: number;
}

/** A null risk means that the value is missing, which is never "low". */
export interface ConcernOutlook {
  concern: HealthConcern;
  current: Risk | null;
  /** Today and the following days. */
  days: { date: string; risk: Risk | null }[];
}

export interface UpcomingRisk extends Risk {
  concern: HealthConcern;
  period: 'now' | 'today' | 'tomorrow';
}

export function buildHealthOutlook(
  weather: HealthWeather,
  { concerns, ageGroup }: HealthPreferences,
  now: number,
): ConcernOutlook[] {
  const today = getTaiwanDate(now);
  const dates = Array.from({ length: OUTLOOK_DAY_COUNT }, (_, index) =>
    addDays(today, index),
  );
  return HEALTH_CONCERNS.filter((concern) => concerns.includes(concern)).map(
    (concern) => {
      const toRisk = (value: number | null): Risk | null =>
        value === null
          ? null
          : { value, level: classifyRisk(concern, value, ageGroup) };
      return {
        concern,
        current: toRisk(getCurrentValue(concern, weather, today)),
        days: dates.map((date) => ({
          date,
          risk: toRisk(getDayValue(concern, weather, date)),
        })),
      };
    },
  );
}

/**
 * Each concern's worst risk from now through tomorrow, if it is above low.
 * The highest level comes first, then the earliest.
 */
export function listUpcomingRisks(
  outlook: readonly ConcernOutlook[],
  now: number,
): UpcomingRisk[] {
  const hasDaytimeEnded = getTaiwanWallClock(now).hour() >= DAYTIME_END_HOUR;
  const listRisks = (
    period: UpcomingRisk['period'],
    getRisk: (concernOutlook: ConcernOutlook) => Risk | null | undefined,
  ) =>
    outlook.flatMap((concernOutlook) => {
      const risk = getRisk(concernOutlook);
      return risk ? [{ ...risk, concern: concernOutlook.concern, period }] : [];
    });

  const risks = [
    ...listRisks('now', ({ concern, current }) =>
      concern === 'swing' ? null : current,
    ),
    ...listRisks('today', ({ concern, days }) =>
      hasDaytimeEnded && concern !== 'cold' ? null : days[0]?.risk,
    ),
    ...listRisks('tomorrow', ({ days }) => days[1]?.risk),
  ]
    .filter(({ level }) => level !== 'low')
    .sort((a, b) => getRiskRank(b.level) - getRiskRank(a.level));
  return risks.filter(
    (risk) => risk === risks.find(({ concern }) => concern === risk.concern),
  );
}

function getCurrentValue(
  concern: HealthConcern,
  weather: HealthWeather,
  today: string,
): number | null {
  switch (concern) {
    case 'heat':
      return weather.feelsLikeC;
    case 'cold':
      return weather.tempC;
    case 'uv':
      return weather.uv;
    case 'air':
      return weather.aqi;
    case 'swing':
      return getForecastValue(concern, weather, today);
  }
}

/** An observation beyond the forecast counts, so a day is never milder than its "now". */
function getDayValue(
  concern: HealthConcern,
  weather: HealthWeather,
  date: string,
): number | null {
  const forecastValue = getForecastValue(concern, weather, date);
  const observedValue =
    getTaiwanDate(weather.fetchedAt) === date
      ? getCurrentValue(concern, weather, date)
      : null;
  if (forecastValue === null || observedValue === null) {
    return forecastValue;
  }
  const selectWorse = concern === 'cold' ? Math.min : Math.max;
  return selectWorse(forecastValue, observedValue);
}

function getForecastValue(
  concern: HealthConcern,
  weather: HealthWeather,
  date: string,
): number | null {
  const day = weather.daily.find((candidate) => candidate.date === date);
  if (!day) {
    return null;
  }
  switch (concern) {
    case 'heat':
      return day.maxFeelsLikeC;
    case 'cold':
      return day.minTempC;
    case 'uv':
      return day.uv;
    case 'air':
      return day.aqi;
    case 'swing':
      // The difference of the rounded values, which the forecast on Home shows.
      return day.maxTempC === null || day.minTempC === null
        ? null
        : Math.round(day.maxTempC) - Math.round(day.minTempC);
  }
}

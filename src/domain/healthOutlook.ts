import {
  HEALTH_CONCERNS,
  type HealthConcern,
  type HealthPreferences,
} from './healthProfile';
import { classifyRisk, getRiskRank, type RiskLevel } from './healthRisk';
import { addDays, getTaiwanDate, getTaiwanWallClock } from './taiwanTime';
import { findDay, type WeatherSnapshot } from './weather';

const OUTLOOK_DAY_COUNT = 3;
const PERIODS = ['now', 'today', 'tomorrow'] as const;

/** From this hour on, the day's peak of heat and UV has passed. */
const DAYTIME_END_HOUR = 16;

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

export interface PeriodRisk extends Risk {
  concern: HealthConcern;
  period: (typeof PERIODS)[number];
}

export function buildHealthOutlook(
  weather: WeatherSnapshot,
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

/** The risk that a tip should address: now, unless the rest of today is worse. */
export function selectAdviceRisk(
  outlook: ConcernOutlook,
  now: number,
): PeriodRisk | null {
  const risks = listPeriodRisks(outlook, now);
  return (
    sortByUrgency(risks.filter(({ period }) => period !== 'tomorrow'))[0] ??
    null
  );
}

/** The concerns with the most urgent advice first, and those without data last. */
export function sortOutlook(
  outlook: readonly ConcernOutlook[],
  now: number,
): ConcernOutlook[] {
  const getRank = (concernOutlook: ConcernOutlook) => {
    const risk = selectAdviceRisk(concernOutlook, now);
    return risk ? getRiskRank(risk.level) : -1;
  };
  return [...outlook].sort((first, second) => getRank(second) - getRank(first));
}

/** Each concern's worst risk from now through tomorrow, if it is above low; most urgent first. */
export function listUpcomingRisks(
  outlook: readonly ConcernOutlook[],
  now: number,
): PeriodRisk[] {
  const worstRisks = outlook.flatMap((concernOutlook) =>
    sortByUrgency(listPeriodRisks(concernOutlook, now)).slice(0, 1),
  );
  return sortByUrgency(worstRisks.filter(({ level }) => level !== 'low'));
}

/** How many values for today and tomorrow exist. Only `complete` justifies "low risk". */
export function getOutlookCoverage(
  outlook: readonly ConcernOutlook[],
): 'complete' | 'partial' | 'none' {
  if (outlook.every(({ days }) => days[0]?.risk && days[1]?.risk)) {
    return 'complete';
  }
  return outlook.some(({ current, days }) => current ?? days[0]?.risk)
    ? 'partial'
    : 'none';
}

function listPeriodRisks(
  { concern, current, days }: ConcernOutlook,
  now: number,
): PeriodRisk[] {
  const hasPeakPassed =
    (concern === 'heat' || concern === 'uv') &&
    getTaiwanWallClock(now).hour() >= DAYTIME_END_HOUR;
  const riskByPeriod = {
    // A swing belongs to a whole day.
    now: concern === 'swing' ? null : current,
    today: hasPeakPassed ? null : days[0]?.risk,
    tomorrow: days[1]?.risk,
  };
  return PERIODS.flatMap((period) => {
    const risk = riskByPeriod[period];
    return risk ? [{ ...risk, concern, period }] : [];
  });
}

/** The highest level first, then the earliest period. */
function sortByUrgency(risks: readonly PeriodRisk[]): PeriodRisk[] {
  return [...risks].sort(
    (first, second) =>
      getRiskRank(second.level) - getRiskRank(first.level) ||
      PERIODS.indexOf(first.period) - PERIODS.indexOf(second.period),
  );
}

function getCurrentValue(
  concern: HealthConcern,
  weather: WeatherSnapshot,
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
      return getDayValue(concern, weather, today);
  }
}

function getDayValue(
  concern: HealthConcern,
  weather: WeatherSnapshot,
  date: string,
): number | null {
  const day = findDay(weather, date);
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

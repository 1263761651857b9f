import type { components } from '../api/schema';
import { HOUR_MS, getTaiwanDate, toEpochMs } from './taiwanTime';

type Schemas = components['schemas'];

/** Without `alerts`: every banner and badge reads the warning store, which push keeps current. */
export type WeatherSnapshot = Omit<Schemas['WeatherSnapshot'], 'alerts'>;
export type HourlyForecast = Schemas['HourlyForecast'];
export type ForecastPeriod = Schemas['ForecastPeriod'];
export type DailyForecast = Schemas['DailyForecast'];
export type MarineForecast = Schemas['MarineForecast'];
export type Tide = Schemas['Tide'];
export type DataSource = Schemas['DataSource'];
export type Condition = Schemas['Condition'];

const STALE_AGE_MS = 6 * HOUR_MS;
const LONGEST_STEP_MS = 3 * HOUR_MS;
// CWA issues forecasts every 6 hours, so this is two missed issues and a margin.
const STALE_FORECAST_AGE_MS = 18 * HOUR_MS;

export function isSnapshotStale(
  snapshot: WeatherSnapshot,
  now: number,
): boolean {
  return now - toEpochMs(snapshot.fetchedAt) > STALE_AGE_MS;
}

/** True when `source`, a land or marine forecast, is too old for its cadence. */
export function isForecastStale(
  source: DataSource | null,
  now: number,
): boolean {
  return (
    source !== null && now - toEpochMs(source.time) > STALE_FORECAST_AGE_MS
  );
}

/** True when either the observations or the land forecast are too old. */
export function isWeatherOutdated(
  snapshot: WeatherSnapshot,
  now: number,
): boolean {
  return (
    isSnapshotStale(snapshot, now) ||
    isForecastStale(snapshot.dataSources.forecast, now)
  );
}

/** Forecast `steps` from the one that contains `time`. A step lasts until the next, 3 hours at most. */
export function getStepsFrom<Step extends { time: string }>(
  steps: readonly Step[],
  time: number,
): Step[] {
  return steps.filter((step, index) => {
    const nextStep = steps[index + 1];
    const endTime = Math.min(
      toEpochMs(step.time) + LONGEST_STEP_MS,
      nextStep ? toEpochMs(nextStep.time) : Infinity,
    );
    return endTime > time;
  });
}

export function findStepAt<Step extends { time: string }>(
  steps: readonly Step[],
  time: number,
): Step | null {
  const [step] = getStepsFrom(steps, time);
  return step && toEpochMs(step.time) <= time ? step : null;
}

export function getUpcomingDays(
  snapshot: WeatherSnapshot,
  now: number,
): DailyForecast[] {
  const today = getTaiwanDate(now);
  return listDays(snapshot).filter((day) => day.date >= today);
}

export function findDay(
  snapshot: WeatherSnapshot,
  date: string,
): DailyForecast | null {
  return listDays(snapshot).find((day) => day.date === date) ?? null;
}

/** An observation beyond its day's forecast counts, so a day is never milder than its "now". */
function listDays(snapshot: WeatherSnapshot): DailyForecast[] {
  const { tempC, feelsLikeC, uv, aqi } = snapshot;
  const observedDate = getTaiwanDate(snapshot.fetchedAt);
  return snapshot.daily.map((day) =>
    day.date === observedDate
      ? {
          ...day,
          minTempC: selectExtreme(Math.min, day.minTempC, tempC),
          maxTempC: selectExtreme(Math.max, day.maxTempC, tempC),
          maxFeelsLikeC: selectExtreme(Math.max, day.maxFeelsLikeC, feelsLikeC),
          uv: selectExtreme(Math.max, day.uv, uv),
          aqi: selectExtreme(Math.max, day.aqi, aqi),
        }
      : day,
  );
}

/** Null without `forecastValue`: one observation is not a day's extreme. */
function selectExtreme(
  select: (first: number, second: number) => number,
  forecastValue: number | null,
  observedValue: number | null,
): number | null {
  return forecastValue === null || observedValue === null
    ? forecastValue
    : select(forecastValue, observedValue);
}

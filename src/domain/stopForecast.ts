import { isSunDown } from './astronomy';
import { findMaximum } from './extremes';
import { findRoughSea, getTidesOn, hasSeaData } from './marine';
import {
  addDays,
  countDaysBetween,
  getTaiwanDate,
  parseTaiwanTime,
  toEpochMs,
} from './taiwanTime';
import type { TripStop } from './trip';
import { getStopTime, isStopPast } from './tripSchedule';
import {
  findDay,
  findStepAt,
  getStepsFrom,
  type Condition,
  type MarineForecast,
  type Tide,
  type WeatherSnapshot,
} from './weather';

/** Today included. Also the horizon to assume without a snapshot. */
const MAX_HORIZON_DAYS = 14;

const HAZARDOUS_CONDITIONS: readonly Condition[] = [
  'afternoon_thunderstorm',
  'thunderstorm',
  'fog',
  'sleet',
  'snow',
];

export interface ForecastValues {
  /** What the values cover: the stop's hour, the half day around it, or its date. */
  span:
    | { kind: 'hour' | 'day' }
    | { kind: 'period'; startTime: string; endTime: string };
  minTempC: number | null;
  maxTempC: number | null;
  rainChance: number | null;
  windKph: number | null;
  isWindLowerBound: boolean;
  condition: Condition | null;
}

export interface StopWeather extends ForecastValues {
  status: 'available';
  /** The day's peak, or 0 at night. */
  uv: number | null;
  isNight: boolean;
}

export type StopForecast =
  | StopWeather
  | { status: 'past' }
  | { status: 'beyondHorizon'; availableDate: string }
  /** Within the horizon, but the snapshot is missing, old or incomplete. */
  | { status: 'unavailable' };

/** The finest forecast that covers `time`, or null when neither an hour nor a half day does. */
export function findValuesAt(
  snapshot: WeatherSnapshot,
  time: number,
): ForecastValues | null {
  const hour = findStepAt(snapshot.hourly, time);
  if (hour) {
    const { tempC } = hour;
    return {
      ...hour,
      span: { kind: 'hour' },
      minTempC: tempC,
      maxTempC: tempC,
    };
  }
  const period = snapshot.periods.find(
    ({ startTime, endTime }) =>
      toEpochMs(startTime) <= time && time < toEpochMs(endTime),
  );
  if (!period) {
    return null;
  }
  const { startTime, endTime } = period;
  return { ...period, span: { kind: 'period', startTime, endTime } };
}

/**
 * The marine step at the stop's time, or the remaining steps of its date. A
 * date on which the forecast ends has none, unless they are rough: a calm
 * morning says nothing about the afternoon.
 */
function listMarineSteps(
  stop: TripStop,
  { marineHourly }: WeatherSnapshot,
  now: number,
): MarineForecast[] {
  if (stop.time !== null) {
    const step = findStepAt(marineHourly, getForecastTime(stop, now));
    return step ? [step] : [];
  }
  const steps = getStepsFrom(marineHourly, now).filter(
    ({ time }) => getTaiwanDate(time) === stop.date,
  );
  const reachesEndOfDay =
    getStepsFrom(marineHourly, parseTaiwanTime(stop.date, '23:59')).length > 0;
  return reachesEndOfDay || findRoughSea(steps) ? steps : [];
}

/** A snapshot starts at the current hour, so a stop in progress gets that. */
function getForecastTime(stop: TripStop, now: number): number {
  return Math.max(getStopTime(stop), now);
}

function findStopWeather(
  stop: TripStop,
  snapshot: WeatherSnapshot,
  now: number,
): StopWeather | null {
  const day = findDay(snapshot, stop.date);
  const dayValues: ForecastValues | null = day && {
    ...day,
    span: { kind: 'day' },
  };
  const time = stop.time === null ? null : getForecastTime(stop, now);
  const values =
    (time === null ? null : findValuesAt(snapshot, time)) ?? dayValues;
  if (!values) {
    return null;
  }
  const isNight = time !== null && isSunDown(stop, time);
  return {
    ...values,
    status: 'available',
    isNight,
    uv: isNight ? 0 : (day?.uv ?? null),
    // At sea the server leaves out the land forecast's wind.
    windKph:
      values.windKph ??
      findMaximum(
        listMarineSteps(stop, snapshot, now).map(({ windKph }) => windKph),
      ),
  };
}

export function getStopForecast(
  stop: TripStop,
  snapshot: WeatherSnapshot | null,
  now: number,
): StopForecast {
  if (isStopPast(stop, now)) {
    return { status: 'past' };
  }
  const daysAhead = countDaysBetween(getTaiwanDate(now), stop.date);
  const weather =
    snapshot && daysAhead < MAX_HORIZON_DAYS
      ? findStopWeather(stop, snapshot, now)
      : null;
  if (weather) {
    return weather;
  }
  // The server reports 0 while it has no forecast.
  const horizonDays = Math.min(
    snapshot?.forecastHorizonDays || MAX_HORIZON_DAYS,
    MAX_HORIZON_DAYS,
  );
  return daysAhead < horizonDays
    ? { status: 'unavailable' }
    : {
        status: 'beyondHorizon',
        availableDate: addDays(stop.date, 1 - horizonDays),
      };
}

/** True for a condition that matters too much to show only as a symbol. */
export function isHazardous(condition: Condition | null): boolean {
  return condition !== null && HAZARDOUS_CONDITIONS.includes(condition);
}

/** True when a mountain stop has its township's forecast, which describes the valley. */
export function hasTownForecast(
  stop: TripStop,
  snapshot: WeatherSnapshot,
): boolean {
  return (
    stop.activity === 'mountain' &&
    snapshot.dataSources.forecast?.kind === 'township'
  );
}

export interface StopSea {
  /** The highest of the date for a stop without a time. */
  waveM: number | null;
  isRough: boolean;
  tides: Tide[];
}

/** Null unless `stop` is a water stop on the coast. */
export function getStopSea(
  stop: TripStop,
  snapshot: WeatherSnapshot,
  now: number,
): StopSea | null {
  if (stop.activity !== 'water' || !hasSeaData(snapshot)) {
    return null;
  }
  const steps = listMarineSteps(stop, snapshot, now);
  return {
    waveM: findMaximum(steps.map(({ waveM }) => waveM)),
    isRough: findRoughSea(steps) !== null,
    tides: getTidesOn(snapshot.tides, stop.date),
  };
}

import { getMoonPosition, getMoonTimes, getTimes } from 'suncalc';
import { getMoon, isSunDown, type Moon } from './astronomy';
import type { Coordinates } from './coordinates';
import { findValuesAt } from './stopForecast';
import { addDays, parseTaiwanTime } from './taiwanTime';
import type { TripStop } from './trip';
import { getStopTime } from './tripSchedule';
import {
  findDay,
  findStepAt,
  type Condition,
  type WeatherSnapshot,
} from './weather';

const DEFAULT_VIEWING_TIME = '21:00';
const NOON = '12:00';

export type CloudClass = 'clear' | 'few' | 'some' | 'much' | 'overcast';

export type CloudCover =
  | { kind: 'forecast'; percent: number }
  | { kind: 'estimate'; cloudClass: CloudClass };

export interface NightSky {
  /** From the end of astronomical twilight to its start the next morning. */
  darkStartTime: number;
  darkEndTime: number;
  moon: Moon;
  /** Where the moon is during the dark hours. */
  moonVisibility:
    { kind: 'up' | 'down' } | { kind: 'rises' | 'sets'; time: number };
}

const CLOUD_CLASSES: Record<Condition, CloudClass> = {
  clear: 'clear',
  mostly_clear: 'few',
  partly_cloudy: 'some',
  cloudy: 'much',
  afternoon_showers: 'much',
  afternoon_thunderstorm: 'much',
  overcast: 'overcast',
  fog: 'overcast',
  showers: 'overcast',
  rain: 'overcast',
  thunderstorm: 'overcast',
  sleet: 'overcast',
  snow: 'overcast',
};

/** The stop's time when that is at night, else the evening of its date. */
function getViewingTime(stop: TripStop): number {
  const time = getStopTime(stop);
  return stop.time !== null && isSunDown(stop, time)
    ? time
    : parseTaiwanTime(stop.date, DEFAULT_VIEWING_TIME);
}

/** Only the coastal forecast has a percentage; inland the cover follows from the condition. */
export function getCloudCover(
  stop: TripStop,
  snapshot: WeatherSnapshot,
  now: number,
): CloudCover | null {
  const time = Math.max(getViewingTime(stop), now);
  const percent =
    findStepAt(snapshot.marineHourly, time)?.cloudCoverPercent ?? null;
  if (percent !== null) {
    return { kind: 'forecast', percent };
  }
  const values = findValuesAt(snapshot, time) ?? findDay(snapshot, stop.date);
  return values?.condition
    ? { kind: 'estimate', cloudClass: CLOUD_CLASSES[values.condition] }
    : null;
}

function getMoonVisibility(
  { lat, lon }: Coordinates,
  noons: Date[],
  startTime: number,
  endTime: number,
): NightSky['moonVisibility'] {
  // At Taiwan's latitudes the moon crosses the horizon at most once in the dark hours.
  for (const noon of noons) {
    const { rise, set } = getMoonTimes(noon, lat, lon);
    for (const [kind, date] of [
      ['rises', rise],
      ['sets', set],
    ] as const) {
      const time = date?.getTime();
      if (time !== undefined && time > startTime && time < endTime) {
        return { kind, time };
      }
    }
  }
  const midnight = new Date((startTime + endTime) / 2);
  return {
    kind: getMoonPosition(midnight, lat, lon).altitude > 0 ? 'up' : 'down',
  };
}

/** The night of `stop`; a time before sunrise belongs to the night that began the day before. */
export function getNightSky(stop: TripStop): NightSky | null {
  const isMorning = getViewingTime(stop) < parseTaiwanTime(stop.date, NOON);
  const eveningDate = addDays(stop.date, isMorning ? -1 : 0);
  const noonBefore = new Date(parseTaiwanTime(eveningDate, NOON));
  const noonAfter = new Date(parseTaiwanTime(addDays(eveningDate, 1), NOON));
  const darkStartTime = getTimes(
    noonBefore,
    stop.lat,
    stop.lon,
  ).night?.getTime();
  const darkEndTime = getTimes(
    noonAfter,
    stop.lat,
    stop.lon,
  ).nightEnd?.getTime();
  if (darkStartTime === undefined || darkEndTime === undefined) {
    return null;
  }
  return {
    darkStartTime,
    darkEndTime,
    moon: getMoon(getViewingTime(stop)),
    moonVisibility: getMoonVisibility(
      stop,
      [noonBefore, noonAfter],
      darkStartTime,
      darkEndTime,
    ),
  };
}

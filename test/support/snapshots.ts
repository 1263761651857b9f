import {
  DAY_MS,
  HOUR_MS,
  addDays,
  getTaiwanDate,
} from '../../src/domain/taiwanTime';

/** Wednesday 14 July 2027, 09:40 in Taiwan. */
export const NOW = Date.parse('2027-07-14T09:40:00+08:00');

const CURRENT_HOUR = Date.parse('2027-07-14T09:00:00+08:00');
const COMMON_VALUES = {
  rainChance: 20,
  windKph: 11,
  isWindLowerBound: false,
  condition: 'partly_cloudy',
};

export function toIso(time: number) {
  return new Date(time).toISOString();
}

export function createHours(values = {}) {
  return Array.from({ length: 93 }, (_, index) => ({
    ...COMMON_VALUES,
    time: toIso(CURRENT_HOUR + index * HOUR_MS),
    tempC: 26,
    feelsLikeC: 28,
    ...values,
  }));
}

export function createDays(values = {}) {
  return Array.from({ length: 7 }, (_, index) => ({
    ...COMMON_VALUES,
    date: addDays(getTaiwanDate(NOW), index),
    minTempC: 24,
    maxTempC: 29,
    maxFeelsLikeC: 31,
    uv: 2,
    aqi: 38,
    ...values,
  }));
}

export function createPeriods(values = {}) {
  const firstStartTime = Date.parse('2027-07-18T06:00:00+08:00');
  return Array.from({ length: 6 }, (_, index) => ({
    ...COMMON_VALUES,
    startTime: toIso(firstStartTime + (index * DAY_MS) / 2),
    endTime: toIso(firstStartTime + ((index + 1) * DAY_MS) / 2),
    minTempC: 24,
    maxTempC: 29,
    ...values,
  }));
}

export function createSource(values = {}) {
  return {
    name: '臺北',
    kind: 'station',
    distanceKm: 1.2,
    altitudeM: 6,
    time: toIso(CURRENT_HOUR),
    ...values,
  };
}

/** A mild inland day, updated at 09:35. */
export function createSnapshot(values = {}) {
  return {
    ...COMMON_VALUES,
    key: '25.03,121.54',
    fetchedAt: '2027-07-14T09:35:00+08:00',
    tempC: 27.6,
    feelsLikeC: 30,
    humidityPercent: 70,
    rainMm: 0,
    windDirectionDeg: 45,
    uv: 2,
    aqi: 38,
    waveM: null,
    seaTempC: null,
    forecastHorizonDays: 7,
    attribution: 'Central Weather Administration',
    isSampleData: false,
    alerts: [],
    hourly: createHours(),
    periods: createPeriods(),
    daily: createDays(),
    marineHourly: [],
    tides: [],
    dataSources: {
      forecast: createSource({
        name: '大安區',
        kind: 'township',
        altitudeM: null,
      }),
      temperature: createSource(),
      humidity: createSource(),
      wind: createSource(),
      rain: createSource(),
      uv: createSource(),
      aqi: createSource({ name: '古亭', altitudeM: null }),
      wave: null,
      seaTemp: null,
      tide: null,
      marineForecast: null,
    },
    ...values,
  };
}

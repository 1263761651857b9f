import { z } from 'zod';
import { FORECAST_POINT_CATEGORIES } from '../../domain/forecastPoint';
import type { WeatherSnapshot } from '../../domain/weather';

const measurement = z.number().nullable();
const time = z.iso.datetime({ offset: true });

const condition = z
  .enum([
    'clear',
    'mostly_clear',
    'partly_cloudy',
    'cloudy',
    'overcast',
    'fog',
    'afternoon_showers',
    'showers',
    'rain',
    'afternoon_thunderstorm',
    'thunderstorm',
    'sleet',
    'snow',
  ])
  .nullable()
  // A condition that a newer server adds must not cost the whole snapshot.
  .catch(null);

const dataSource = z
  .object({
    name: z.string(),
    kind: z.enum([
      'station',
      'township',
      'coastal_area',
      'tide_location',
      ...FORECAST_POINT_CATEGORIES,
    ]),
    distanceKm: z.number(),
    altitudeM: measurement,
    time,
  })
  .nullable();

const commonFields = {
  rainChance: measurement,
  windKph: measurement,
  isWindLowerBound: z.boolean(),
  condition,
};
const temperatureRangeFields = { minTempC: measurement, maxTempC: measurement };

export const weatherSnapshotSchema: z.ZodType<WeatherSnapshot> = z.object({
  ...commonFields,
  key: z.string(),
  fetchedAt: time,
  tempC: measurement,
  feelsLikeC: measurement,
  humidityPercent: measurement,
  rainMm: measurement,
  windDirectionDeg: measurement,
  uv: measurement,
  aqi: measurement,
  waveM: measurement,
  seaTempC: measurement,
  forecastHorizonDays: z.number(),
  attribution: z.string(),
  isSampleData: z.boolean(),
  hourly: z.array(
    z.object({
      ...commonFields,
      time,
      tempC: measurement,
      feelsLikeC: measurement,
    }),
  ),
  periods: z.array(
    z.object({
      ...commonFields,
      ...temperatureRangeFields,
      startTime: time,
      endTime: time,
    }),
  ),
  daily: z.array(
    z.object({
      ...commonFields,
      ...temperatureRangeFields,
      date: z.iso.date(),
      maxFeelsLikeC: measurement,
      uv: measurement,
      aqi: measurement,
    }),
  ),
  marineHourly: z.array(
    z.object({
      time,
      waveM: measurement,
      wavePeriodS: measurement,
      windKph: measurement,
      cloudCoverPercent: measurement,
    }),
  ),
  tides: z.array(
    z.object({ time, type: z.enum(['high', 'low']), heightM: z.number() }),
  ),
  dataSources: z.object({
    forecast: dataSource,
    temperature: dataSource,
    humidity: dataSource,
    wind: dataSource,
    rain: dataSource,
    uv: dataSource,
    aqi: dataSource,
    wave: dataSource,
    seaTemp: dataSource,
    tide: dataSource,
    marineForecast: dataSource,
  }),
});

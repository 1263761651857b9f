import type { components } from '../api/schema';
import englishNames from '../data/forecastPointNames.json';
import type { Language } from './language';

export type ForecastPoint = components['schemas']['ForecastPoint'];
export type ForecastPointCategory = ForecastPoint['category'];

export const FORECAST_POINT_CATEGORIES = [
  'mountain',
  'forest',
  'national_park',
  'scenic_area',
  'beach',
  'stargazing',
  'port',
  'sea_fishing',
] as const satisfies readonly ForecastPointCategory[];

export const COASTAL_CATEGORIES: readonly ForecastPointCategory[] = [
  'port',
  'sea_fishing',
  'beach',
];

const ENGLISH_NAMES = new Map(Object.entries(englishNames));

/** The feed names its points in Chinese only; the well-known ones have a bundled English name. */
export function getForecastPointName(name: string, language: Language): string {
  return language === 'en' ? (ENGLISH_NAMES.get(name) ?? name) : name;
}

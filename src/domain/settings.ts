import type { Language } from './language';
import type { TemperatureUnit, WindUnit } from './units';
import { WARNING_KINDS, type WarningKind } from './warningKind';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['standard', 'large', 'larger', 'largest'] as const;

export type Appearance = (typeof APPEARANCES)[number];
export type TextSize = (typeof TEXT_SIZES)[number];

export interface Settings {
  language: Language;
  temperatureUnit: TemperatureUnit;
  windUnit: WindUnit;
  appearance: Appearance;
  textSize: TextSize;
  notifyTypes: WarningKind[];
  pushToken: string | null;
  hasCompletedOnboarding: boolean;
}

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    temperatureUnit: 'celsius',
    windUnit: 'kph',
    appearance: 'system',
    textSize: 'standard',
    notifyTypes: [...WARNING_KINDS],
    pushToken: null,
    hasCompletedOnboarding: false,
  };
}

import { z } from 'zod';
import { LANGUAGES } from '../../domain/language';
import { APPEARANCES, TEXT_SIZES, type Settings } from '../../domain/settings';
import { TEMPERATURE_UNITS, WIND_UNITS } from '../../domain/units';
import { WARNING_KINDS } from '../../domain/warningKind';
import type { CollectionFormat } from '../KeyValueRepository';

export const SETTINGS_FORMAT: CollectionFormat<Settings> = {
  name: 'settings',
  schema: z.object({
    language: z.enum(LANGUAGES),
    temperatureUnit: z.enum(TEMPERATURE_UNITS),
    windUnit: z.enum(WIND_UNITS),
    appearance: z.enum(APPEARANCES),
    textSize: z.enum(TEXT_SIZES),
    notifyTypes: z.array(z.enum(WARNING_KINDS)),
    pushToken: z.string().nullable(),
    hasCompletedOnboarding: z.boolean(),
  }),
};

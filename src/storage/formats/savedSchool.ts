import { z } from 'zod';
import { SCHOOL_LEVELS, type SavedSchool } from '../../domain/school';
import type { CollectionFormat } from '../KeyValueRepository';

/** A record's id is its `schoolId`. */
export const SAVED_SCHOOL_FORMAT: CollectionFormat<SavedSchool> = {
  name: 'savedSchools',
  schema: z.object({
    schoolId: z.string(),
    level: z.enum(SCHOOL_LEVELS),
    name: z.string(),
    englishName: z.string().nullable(),
    townshipCode: z.string(),
    lat: z.number(),
    lon: z.number(),
    isLocationApproximate: z.boolean(),
    alertsOn: z.boolean(),
    addedAt: z.number(),
  }),
};

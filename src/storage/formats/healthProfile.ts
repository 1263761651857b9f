import { z } from 'zod';
import {
  healthPreferencesSchema,
  type HealthProfile,
} from '../../domain/healthProfile';
import type { CollectionFormat } from '../KeyValueRepository';

export const HEALTH_PROFILE_FORMAT: CollectionFormat<HealthProfile> = {
  name: 'healthProfile',
  schema: healthPreferencesSchema.extend({
    id: z.string(),
    updatedAt: z.iso.datetime(),
  }),
};

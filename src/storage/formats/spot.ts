import { z } from 'zod';
import { SPOT_TYPES, type Spot } from '../../domain/spot';
import type { CollectionFormat } from '../KeyValueRepository';

/** This checks only the structure, so a stricter editor rule loses no spot. */
export const SPOT_FORMAT: CollectionFormat<Spot> = {
  name: 'spots',
  schema: z.object({
    id: z.string(),
    name: z.string(),
    type: z.enum(SPOT_TYPES),
    lat: z.number(),
    lon: z.number(),
    townshipCode: z.string(),
    speciesIds: z.array(z.string()),
    createdAt: z.number(),
  }),
};

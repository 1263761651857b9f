import { z } from 'zod';
import type { HomePlace } from '../../domain/homePlace';
import type { CollectionFormat } from '../KeyValueRepository';

export const HOME_PLACE_FORMAT: CollectionFormat<HomePlace> = {
  name: 'homePlace',
  schema: z.object({
    source: z.enum(['device', 'manual']),
    lat: z.number(),
    lon: z.number(),
    townshipCode: z.string(),
  }),
};

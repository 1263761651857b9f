import { spotSchema, type Spot } from '../../domain/spot';
import type { CollectionFormat } from '../KeyValueRepository';

export const SPOT_FORMAT: CollectionFormat<Spot> = {
  name: 'spots',
  schema: spotSchema,
};

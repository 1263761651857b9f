import { z } from 'zod';
import { tripDraftSchema, type Trip } from '../../domain/trip';
import type { CollectionFormat } from '../KeyValueRepository';

/** A trip holds its stops, so that one write saves or deletes them together. */
export const TRIP_FORMAT: CollectionFormat<Trip> = {
  name: 'trips',
  schema: tripDraftSchema.safeExtend({ id: z.string(), createdAt: z.number() }),
};

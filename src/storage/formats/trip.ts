import { z } from 'zod';
import { ACTIVITIES, type Trip } from '../../domain/trip';
import type { CollectionFormat } from '../KeyValueRepository';

/**
 * A trip holds its stops, so that one write saves or deletes them together.
 * This checks only the structure, so a stricter editor rule loses no trip.
 */
export const TRIP_FORMAT: CollectionFormat<Trip> = {
  name: 'trips',
  schema: z.object({
    id: z.string(),
    title: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    activity: z.enum(ACTIVITIES),
    createdAt: z.number(),
    stops: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        lat: z.number(),
        lon: z.number(),
        townshipCode: z.string(),
        date: z.iso.date(),
        time: z.iso.time({ precision: -1 }).nullable(),
        activity: z.enum(ACTIVITIES),
      }),
    ),
  }),
};

import { z } from 'zod';
import type { StationSummary } from '../../domain/station';

export const stationSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  county: z.string(),
  summary: z.string(),
  lat: z.number(),
  lon: z.number(),
  altitudeM: z.number(),
  setting: z.enum(['city', 'coast', 'forest', 'mountain', 'plain']),
  imageUrl: z.string(),
  isImageIllustration: z.boolean(),
}) satisfies z.ZodType<StationSummary>;

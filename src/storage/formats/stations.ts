import { z } from 'zod';
import { LANGUAGES } from '../../domain/language';
import type { Station, StationSummary } from '../../domain/station';
import { contentSourceSchema } from './articles';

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

const activitySchema = z.object({
  kind: z.enum(['attraction', 'event']),
  title: z.string(),
  text: z.string(),
  date: z.string().nullable(),
  endDate: z.string().nullable(),
  distanceKm: z.number().nullable(),
  url: z.string().nullable(),
  language: z.enum(LANGUAGES),
});

const hotspotSchema = z.object({
  id: z.string(),
  title: z.string(),
  text: z.string(),
  yawDeg: z.number(),
  pitchDeg: z.number(),
});

export const stationSchema = stationSummarySchema.extend({
  history: z.string(),
  duties: z.string(),
  sources: z.array(contentSourceSchema),
  relatedArticleIds: z.array(z.string()),
  activities: z.array(activitySchema),
  activitiesAttribution: z.string().nullable(),
  panoramaUrl: z.string(),
  isPanoramaIllustration: z.boolean(),
  panoramaHotspots: z.array(hotspotSchema),
}) satisfies z.ZodType<Station>;

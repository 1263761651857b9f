import { z } from 'zod';
import {
  ARTICLE_CATEGORIES,
  type Article,
  type ArticleSummary,
  type ContentSource,
} from '../../domain/article';

export const contentSourceSchema = z.object({
  title: z.string(),
  publisher: z.string(),
  url: z.string().nullable(),
}) satisfies z.ZodType<ContentSource>;

export const articleSummarySchema = z.object({
  id: z.string(),
  category: z.enum(ARTICLE_CATEGORIES),
  title: z.string(),
  summary: z.string(),
  coverUrl: z.string().nullable(),
  coverAlt: z.string().nullable(),
  readingMinutes: z.number(),
  updatedAt: z.string(),
}) satisfies z.ZodType<ArticleSummary>;

export const articleSchema = articleSummarySchema.extend({
  body: z.string(),
  imageUrls: z.array(z.string()),
  sources: z.array(contentSourceSchema),
}) satisfies z.ZodType<Article>;

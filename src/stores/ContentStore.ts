import { z } from 'zod';
import { ApiError } from '../api/client';
import type { Article, ArticleSummary } from '../domain/article';
import { LANGUAGES, type Language } from '../domain/language';
import type { Station, StationSummary } from '../domain/station';
import { HOUR_MS } from '../domain/taiwanTime';
import {
  articleSchema,
  articleSummarySchema,
} from '../storage/formats/articles';
import {
  stationSchema,
  stationSummarySchema,
} from '../storage/formats/stations';
import type { AppStores } from './AppStores';
import { RemoteCache } from './RemoteCache';

const MAX_DETAIL_COUNT = 100;

export function getDetailKey(language: Language, id: string): string {
  return `${language}:${id}`;
}

function createListCache<Item>(
  root: AppStores,
  name: string,
  path: '/articles' | '/stations',
  itemSchema: z.ZodType<Item>,
): RemoteCache<Item[]> {
  return new RemoteCache(root, {
    name,
    schema: z.array(itemSchema),
    reuseDurationMs: HOUR_MS,
    maxEntryCount: LANGUAGES.length,
    async fetchData(key) {
      const language = key as Language;
      return (await root.services.api.get(path, { language })).body as Item[];
    },
  });
}

function createDetailCache<Detail>(
  root: AppStores,
  name: string,
  path: '/articles/{id}' | '/stations/{id}',
  schema: z.ZodType<Detail>,
): RemoteCache<Detail | null> {
  return new RemoteCache(root, {
    name,
    schema: schema.nullable(),
    reuseDurationMs: 0,
    maxEntryCount: MAX_DETAIL_COUNT,
    async fetchData(key) {
      const [language, id] = key.split(':') as [Language, string];
      try {
        const request = { language, path: { id } };
        return (await root.services.api.get(path, request)).body as Detail;
      } catch (error) {
        if (error instanceof ApiError && error.code === 'not_found') {
          return null;
        }
        throw error;
      }
    },
  });
}

/**
 * The keys of a list are languages, and those of a detail come from `getDetailKey`.
 * A null detail was unpublished or deleted: it overwrites the stored copy, which
 * would otherwise be shown as offline data.
 */
export class ContentStore {
  readonly articles: RemoteCache<ArticleSummary[]>;
  readonly articleDetails: RemoteCache<Article | null>;
  readonly stations: RemoteCache<StationSummary[]>;
  readonly stationDetails: RemoteCache<Station | null>;

  constructor(root: AppStores) {
    this.articles = createListCache(
      root,
      'articleLists',
      '/articles',
      articleSummarySchema,
    );
    this.articleDetails = createDetailCache(
      root,
      'articles',
      '/articles/{id}',
      articleSchema,
    );
    this.stations = createListCache(
      root,
      'stationLists',
      '/stations',
      stationSummarySchema,
    );
    this.stationDetails = createDetailCache(
      root,
      'stations',
      '/stations/{id}',
      stationSchema,
    );
  }
}

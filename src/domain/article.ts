import type { components } from '../api/schema';
import { countDaysBetween, getTaiwanDate } from './taiwanTime';

export type Article = components['schemas']['Article'];
export type ArticleSummary = components['schemas']['ArticleSummary'];
export type ArticleCategory = components['schemas']['ArticleCategory'];
export type ContentSource = components['schemas']['ContentSource'];

export const ARTICLE_CATEGORIES = [
  'astronomy',
  'meteorology',
  'earthquake',
  'marine',
  'disaster',
  'health',
] as const satisfies readonly ArticleCategory[];

const SUGGESTION_COUNT = 2;

/** Each Taiwan day features the next article in the editors' order. */
export function getFeaturedArticle(
  articles: readonly ArticleSummary[],
  now: number,
): ArticleSummary | null {
  const dayIndex = countDaysBetween('1970-01-01', getTaiwanDate(now));
  return articles[dayIndex % articles.length] ?? null;
}

/** The articles that follow `article` in its category, wrapping around to the first. */
export function suggestArticles(
  articles: readonly ArticleSummary[],
  article: ArticleSummary,
): ArticleSummary[] {
  const siblings = articles.filter(
    ({ category }) => category === article.category,
  );
  const index = siblings.findIndex(({ id }) => id === article.id);
  return [...siblings.slice(index + 1), ...siblings.slice(0, index + 1)]
    .filter(({ id }) => id !== article.id)
    .slice(0, SUGGESTION_COUNT);
}

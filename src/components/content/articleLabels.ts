import type { TFunction } from 'i18next';
import type { ArticleCategory, ArticleSummary } from '../../domain/article';
import { joinParts } from '../../i18n/formatter';
import type { IconName } from '../Icon';

export const CATEGORY_ICONS: Record<ArticleCategory, IconName> = {
  astronomy: 'telescope',
  meteorology: 'weather-partly-cloudy',
  earthquake: 'pulse',
  marine: 'waves',
  disaster: 'shield-home-outline',
  health: 'heart-outline',
};

/** "Weather · 4 min". */
export function formatArticleDetails(
  t: TFunction,
  { category, readingMinutes }: ArticleSummary,
): string {
  return joinParts(
    t(`science.categories.${category}`),
    t('science.readingTime', { minutes: readingMinutes }),
  );
}

import { useTranslation } from 'react-i18next';
import { getFeaturedArticle } from '../../domain/article';
import { useLanguage } from '../../hooks/useLanguage';
import { useRemote } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { getRemoteData } from '../../stores/RemoteCache';

/** The title of today's featured article. */
export function useScienceTileLine(): string {
  const { t } = useTranslation();
  const { clock, content } = useStores();
  const articles = getRemoteData(useRemote(content.articles, useLanguage()));
  return (
    getFeaturedArticle(articles ?? [], clock.now)?.title ??
    t('science.subtitle')
  );
}

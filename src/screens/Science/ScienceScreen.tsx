import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipScroller } from '../../components/Chip';
import { ArticleCard } from '../../components/content/ArticleCard';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailure } from '../../components/LoadFailure';
import { Note } from '../../components/Note';
import { ListScreen } from '../../components/Screen';
import { Skeleton, SkeletonCard } from '../../components/Skeleton';
import {
  ARTICLE_CATEGORIES,
  getFeaturedArticle,
  type ArticleCategory,
} from '../../domain/article';
import { useLatestList } from '../../hooks/useContent';
import { useRefresh } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { getRemoteData, type RemoteState } from '../../stores/RemoteCache';
import { RADIUS, SPACE } from '../../theme/metrics';

const TABS = ['all', ...ARTICLE_CATEGORIES] as const;

function ListPlaceholder({
  state,
}: {
  state: RemoteState<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  switch (state.status) {
    case 'loading':
      return (
        <View style={styles.skeleton}>
          <Skeleton height={290} radius={RADIUS.card} />
          <SkeletonCard bodyHeight={0} />
          <SkeletonCard bodyHeight={0} />
          <SkeletonCard bodyHeight={0} />
        </View>
      );
    case 'failed':
      return <LoadFailure errorCode={state.errorCode} />;
    default:
      return (
        <EmptyState
          icon="book-open-page-variant-outline"
          title={t('science.empty.title')}
          message={t('science.empty.message')}
        />
      );
  }
}

export const ScienceScreen = observer(function ScienceScreen({
  route,
}: ScreenProps<'Science'>) {
  const { t } = useTranslation();
  const { clock, content } = useStores();
  const refresh = useRefresh();
  const state = useLatestList(content.articles);
  const [selectedTab, setSelectedTab] = useState<ArticleCategory | 'all'>(
    'all',
  );
  const isEducation = route.params?.category === 'health';
  const category = route.params?.category ?? selectedTab;

  const articles = (getRemoteData(state) ?? []).filter(
    (article) => category === 'all' || article.category === category,
  );
  const featured = getFeaturedArticle(articles, clock.now);
  const others = articles.filter((article) => article !== featured);

  return (
    <ListScreen
      title={t(
        isEducation ? 'science.education.title' : 'common.services.science',
      )}
      subtitle={t(
        isEducation ? 'science.education.subtitle' : 'science.subtitle',
      )}
      onRefresh={refresh}
      header={
        <>
          {!isEducation && (
            <ChipScroller>
              {TABS.map((tab) => (
                <Chip
                  key={tab}
                  role="tab"
                  label={t(`science.categories.${tab}`)}
                  isSelected={tab === selectedTab}
                  onPress={() => setSelectedTab(tab)}
                />
              ))}
            </ChipScroller>
          )}
          {state.status === 'offline' && (
            <Note icon="cloud-off-outline" text={t('science.offline')} />
          )}
        </>
      }
      list={{
        data: featured ? [featured, ...others] : [],
        keyExtractor: ({ id }) => id,
        renderItem: ({ item, index }) => (
          <ArticleCard article={item} isFeatured={index === 0} />
        ),
        ListEmptyComponent: <ListPlaceholder state={state} />,
      }}
    />
  );
});

const styles = StyleSheet.create({ skeleton: { gap: SPACE.md } });

import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { ArticleSection } from '../../components/content/ArticleCard';
import { formatArticleDetails } from '../../components/content/articleLabels';
import { DetailView } from '../../components/content/DetailView';
import { SourceList } from '../../components/content/SourceList';
import { Screen } from '../../components/Screen';
import { suggestArticles } from '../../domain/article';
import { useDetail } from '../../hooks/useContent';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefresh, useRemote } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { getRemoteData } from '../../stores/RemoteCache';
import { ArticleBody, ArticleIntroduction } from './ArticleBody';
import { ArticleShareCard } from './ArticleShareCard';

export const ArticleScreen = observer(function ArticleScreen({
  route,
}: ScreenProps<'Article'>) {
  const { articleId } = route.params;
  const { t } = useTranslation();
  const { content } = useStores();
  const refresh = useRefresh();
  const [isSharing, setIsSharing] = useState(false);
  const state = useDetail(content.articleDetails, articleId);
  const articles =
    getRemoteData(useRemote(content.articles, useLanguage())) ?? [];
  const article = getRemoteData(state);
  const summary = article ?? articles.find(({ id }) => id === articleId);

  return (
    <>
      <Screen
        title={summary?.title ?? t('common.services.science')}
        subtitle={summary && formatArticleDetails(t, summary)}
        onRefresh={refresh}
        actions={
          article && (
            <IconButton
              icon="share-variant-outline"
              label={t('common.share')}
              isDisabled={isSharing}
              onPress={() => setIsSharing(true)}
            />
          )
        }
      >
        <DetailView state={state}>
          {(detail) => (
            <>
              <ArticleIntroduction article={detail} />
              <ArticleBody article={detail} />
              <SourceList sources={detail.sources} />
              <ArticleSection
                title={t('science.suggestions')}
                articles={suggestArticles(articles, detail)}
              />
            </>
          )}
        </DetailView>
      </Screen>
      {article && isSharing && (
        <ArticleShareCard
          article={article}
          onFinish={() => setIsSharing(false)}
        />
      )}
    </>
  );
});

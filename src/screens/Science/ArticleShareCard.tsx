import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatArticleDetails } from '../../components/content/articleLabels';
import { ShareCard } from '../../components/ShareCard';
import type { Article } from '../../domain/article';
import { formatPlainText, parseMarkdown } from '../../domain/markdown';
import { ArticleIntroduction } from './ArticleBody';

/** An article has no web page to link to, so the message holds its whole text. */
export function ArticleShareCard({
  article,
  onFinish,
}: {
  article: Article;
  onFinish: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const credit = t('science.shareCredit');
  const text = formatPlainText(parseMarkdown(article.body));
  return (
    <ShareCard
      service="science"
      title={article.title}
      subtitle={formatArticleDetails(t, article)}
      footnote={t('science.subtitle')}
      message={[article.title, text, credit].join('\n\n')}
      onFinish={onFinish}
    >
      <ArticleIntroduction article={article} />
    </ShareCard>
  );
}

import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CATEGORY_ICONS } from '../../components/content/articleLabels';
import { Paragraph } from '../../components/content/Paragraph';
import {
  PICTURE_ASPECT_RATIO,
  RemoteImage,
} from '../../components/content/RemoteImage';
import { Note } from '../../components/Note';
import type { Article } from '../../domain/article';
import { parseMarkdown, splitSections } from '../../domain/markdown';
import { RADIUS, SPACE } from '../../theme/metrics';
import { MarkdownBlocks } from './MarkdownBlocks';

/** The pictures and the summary, with which the screen and the shared card both open. */
export function ArticleIntroduction({
  article,
}: {
  article: Article;
}): ReactElement {
  return (
    <>
      {article.imageUrls.map((url) => (
        <RemoteImage
          key={url}
          url={url}
          description={article.coverAlt ?? article.title}
          fallbackIcon={CATEGORY_ICONS[article.category]}
          style={styles.image}
        />
      ))}
      <Paragraph variant="strong" style={styles.summary}>
        {article.summary}
      </Paragraph>
    </>
  );
}

export function ArticleBody({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const sections = useMemo(
    () => splitSections(parseMarkdown(article.body)),
    [article.body],
  );
  return (
    <>
      {sections.map((blocks, index) => (
        <Card key={index}>
          <MarkdownBlocks blocks={blocks} />
        </Card>
      ))}
      {article.category === 'health' && (
        <Note icon="information-outline" text={t('science.medicalNotice')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: RADIUS.card },
  summary: { paddingHorizontal: SPACE.xs },
});

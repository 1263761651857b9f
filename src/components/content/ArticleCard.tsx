import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ArticleSummary } from '../../domain/article';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Card, SectionTitle } from '../Card';
import { CATEGORY_ICONS, formatArticleDetails } from './articleLabels';
import { RemoteImage } from './RemoteImage';
import { ThumbnailRow } from './ThumbnailRow';

export function ArticleCard({
  article,
  isFeatured = false,
}: {
  article: ArticleSummary;
  isFeatured?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const details = formatArticleDetails(t, article);
  const fallbackIcon = CATEGORY_ICONS[article.category];
  return (
    <Card
      accessibilityLabel={`${article.title}, ${details}`}
      // `navigate` would replace an open article, and keep its scroll position.
      onPress={() =>
        navigation.dispatch(
          StackActions.push('Article', { articleId: article.id }),
        )
      }
      style={isFeatured ? styles.featuredCard : styles.rowCard}
    >
      {isFeatured ? (
        <>
          <RemoteImage
            url={article.coverUrl}
            fallbackIcon={fallbackIcon}
            style={styles.cover}
          />
          <View style={styles.featuredTexts}>
            <AppText variant="label" color={colors.accent}>
              {details}
            </AppText>
            <AppText variant="heading">{article.title}</AppText>
            <AppText variant="detail" isMuted>
              {article.summary}
            </AppText>
          </View>
        </>
      ) : (
        <ThumbnailRow
          title={article.title}
          subtitle={details}
          imageUrl={article.coverUrl}
          fallbackIcon={fallbackIcon}
        />
      )}
    </Card>
  );
}

/** Renders nothing without articles. */
export function ArticleSection({
  title,
  articles,
}: {
  title: string;
  articles: readonly ArticleSummary[];
}): ReactElement {
  return (
    <>
      {articles.length > 0 && <SectionTitle>{title}</SectionTitle>}
      {articles.map((article) => (
        <ArticleCard key={article.id} article={article} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  rowCard: { padding: 10 },
  featuredCard: { gap: 0, padding: 0 },
  cover: {
    aspectRatio: 1.9,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  featuredTexts: { gap: 2, padding: SPACE.lg, paddingTop: SPACE.md },
});

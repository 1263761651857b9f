import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ArticleSection } from '../../components/content/ArticleCard';
import { DetailView } from '../../components/content/DetailView';
import { Paragraph } from '../../components/content/Paragraph';
import { SourceList } from '../../components/content/SourceList';
import { Screen } from '../../components/Screen';
import { useDetail } from '../../hooks/useContent';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefresh, useRemote } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { formatMeters, joinParts } from '../../i18n/formatter';
import type { ScreenProps } from '../../navigation/routes';
import { getRemoteData } from '../../stores/RemoteCache';
import { SPACE } from '../../theme/metrics';
import { StationActivities } from './StationActivities';
import { StationPicture } from './StationPicture';
import { StationWeatherCard } from './StationWeatherCard';

function TextCard({
  title,
  text,
}: {
  title: string;
  text: string;
}): ReactElement {
  return (
    <Card title={title}>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <Paragraph key={index} selectable>
          {paragraph}
        </Paragraph>
      ))}
    </Card>
  );
}

export const StationDetailScreen = observer(function StationDetailScreen({
  navigation,
  route,
}: ScreenProps<'StationDetail'>) {
  const { stationId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const { content } = useStores();
  const refresh = useRefresh();
  const state = useDetail(content.stationDetails, stationId);
  const stations = getRemoteData(useRemote(content.stations, language));
  const articles = getRemoteData(useRemote(content.articles, language)) ?? [];
  const station = getRemoteData(state);
  const summary = station ?? stations?.find(({ id }) => id === stationId);

  return (
    <Screen
      title={summary?.name ?? t('common.services.stations')}
      subtitle={
        summary &&
        joinParts(
          summary.county,
          t('weather.sourceAltitude', {
            altitude: formatMeters(summary.altitudeM),
          }),
        )
      }
      onRefresh={refresh}
      footer={
        station && (
          <Button
            icon="panorama-variant-outline"
            label={t('stations.detail.openPanorama')}
            onPress={() => navigation.navigate('Panorama', { stationId })}
          />
        )
      }
    >
      <DetailView state={state}>
        {(detail) => (
          <>
            <StationPicture station={detail} />
            <Paragraph variant="strong" style={styles.summary}>
              {detail.summary}
            </Paragraph>
            <StationWeatherCard position={detail} />
            <TextCard
              title={t('stations.detail.history')}
              text={detail.history}
            />
            <TextCard
              title={t('stations.detail.duties')}
              text={detail.duties}
            />
            <ArticleSection
              title={t('stations.detail.articles')}
              articles={detail.relatedArticleIds.flatMap((articleId) =>
                articles.filter(({ id }) => id === articleId),
              )}
            />
            <StationActivities station={detail} />
            <SourceList sources={detail.sources} />
          </>
        )}
      </DetailView>
    </Screen>
  );
});

const styles = StyleSheet.create({ summary: { paddingHorizontal: SPACE.xs } });

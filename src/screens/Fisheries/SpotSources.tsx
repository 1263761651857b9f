import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getForecastPointName } from '../../domain/forecastPoint';
import { getSpeciesByIds } from '../../domain/species';
import type { Spot } from '../../domain/spot';
import type { DataSource, WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../i18n/formatter';

const SOURCE_FIELDS = [
  'wave',
  'seaTemp',
  'marineForecast',
  'tide',
  'temperature',
  'forecast',
] as const;

function getHostName(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?([^/]+).*$/, '$1');
}

export const SpotSources = observer(function SpotSources({
  spot,
  snapshot,
}: {
  spot: Spot;
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { now } = useStores().clock;
  const { formatAttribution, formatDayAndTime, formatSource } = useFormatter();
  const speciesCredits = getSpeciesByIds(spot.speciesIds).map(
    ({ name, sourceUrls }) =>
      joinParts(name[language], ...sourceUrls.map(getHostName)),
  );

  function describeSource(source: DataSource): string {
    const time = formatDayAndTime(source.time, now);
    return joinParts(
      formatSource({
        ...source,
        name: getForecastPointName(source.name, language),
      }),
      source.kind === 'station'
        ? t('fisheries.sources.measured', { time })
        : t('fisheries.sources.forecasted', { time }),
    );
  }

  return (
    <>
      <Card title={t('fisheries.sources.title')}>
        {SOURCE_FIELDS.map((field) => {
          const source = snapshot.dataSources[field];
          return (
            source && (
              <SourceEntry
                key={field}
                label={t(`fisheries.sources.${field}`)}
                text={describeSource(source)}
              />
            )
          );
        })}
        {speciesCredits.length > 0 && (
          <SourceEntry
            label={t('fisheries.sources.species')}
            text={[t('fisheries.sources.speciesNote'), ...speciesCredits].join(
              '\n',
            )}
          />
        )}
      </Card>
      <AppText variant="caption" isMuted align="center">
        {formatAttribution(snapshot)}
      </AppText>
    </>
  );
});

function SourceEntry({
  label,
  text,
}: {
  label: string;
  text: string;
}): ReactElement {
  return (
    <View accessible>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" isMuted>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { fontWeight: '600' },
});

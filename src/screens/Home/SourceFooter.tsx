import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { SPACE } from '../../theme/metrics';

export const SourceFooter = observer(function SourceFooter({
  snapshot,
}: {
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatAttribution, formatDayAndTime, formatSource } = useFormatter();
  const { temperature, forecast, aqi } = snapshot.dataSources;
  const lines = [
    temperature?.kind === 'station' &&
      t('home.sources.observed', { source: formatSource(temperature) }),
    temperature &&
      temperature.kind !== 'station' &&
      t('home.sources.substituted'),
    forecast &&
      t('home.sources.forecast', {
        name: forecast.name,
        time: formatDayAndTime(forecast.time, now),
      }),
    aqi && t('home.sources.air', { name: aqi.name }),
    formatAttribution(snapshot),
  ];
  return (
    <View style={styles.footer}>
      <AppText variant="caption" isMuted align="center">
        {lines.filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { padding: SPACE.sm },
});

import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { SkeletonCard } from '../../components/Skeleton';
import { TileGrid } from '../../components/Tile';
import { WeatherDisc } from '../../components/weather/WeatherSymbol';
import { isSunDown } from '../../domain/astronomy';
import type { School } from '../../domain/school';
import { isForecastStale, type WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useStores } from '../../hooks/useStores';
import { SPACE } from '../../theme/metrics';
import { Greyed } from '../../theme/ThemeContext';
import { SchoolAdviceTiles } from './SchoolAdviceTiles';
import { SchoolChart } from './SchoolChart';
import { SchoolMetrics } from './SchoolMetrics';
import { SchoolRunCard } from './SchoolRunCard';

export const SchoolWeather = observer(function SchoolWeather({
  school,
  snapshot,
}: {
  school: School;
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatCondition, formatTemperature } = useFormatter();
  const isCompact = useIsCompact();
  const align = isCompact ? 'left' : 'right';
  return (
    <>
      <Card>
        <View style={isCompact ? styles.column : styles.row}>
          <View style={styles.row}>
            <WeatherDisc
              condition={snapshot.condition}
              isNight={isSunDown(school, now)}
              size={60}
            />
            <AppText variant="display">
              {formatTemperature(snapshot.tempC)}
            </AppText>
          </View>
          <View style={!isCompact && styles.condition}>
            <AppText variant="strong" align={align}>
              {formatCondition(snapshot.condition)}
            </AppText>
            <AppText variant="caption" isMuted align={align}>
              {t('weather.feelsLike', {
                temperature: formatTemperature(snapshot.feelsLikeC),
              })}
            </AppText>
          </View>
        </View>
        <Divider />
        <SchoolMetrics snapshot={snapshot} />
      </Card>
      <Greyed isGreyed={isForecastStale(snapshot.dataSources.forecast, now)}>
        <SchoolAdviceTiles
          snapshot={snapshot}
          townshipCode={school.townshipCode}
        />
        <SchoolChart hourly={snapshot.hourly} />
        <SchoolRunCard snapshot={snapshot} />
      </Greyed>
    </>
  );
});

export function SchoolWeatherSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard bodyHeight={72} />
      <TileGrid>
        <SkeletonCard bodyHeight={0} />
        <SkeletonCard bodyHeight={0} />
      </TileGrid>
      <SkeletonCard bodyHeight={176} />
    </>
  );
}

export const SchoolDataSources = observer(function SchoolDataSources({
  snapshot,
}: {
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { formatAttribution, formatSource } = useFormatter();
  const { temperature, forecast } = snapshot.dataSources;
  const lines = [
    temperature &&
      (temperature.kind === 'station'
        ? t('campus.detail.observedAt', { source: formatSource(temperature) })
        : t('campus.detail.temperatureIsForecast')),
    forecast &&
      t('campus.detail.forecastFor', { source: formatSource(forecast) }),
    formatAttribution(snapshot),
  ];
  return (
    <AppText variant="caption" isMuted align="center">
      {lines.filter(Boolean).join('\n')}
    </AppText>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  column: { gap: SPACE.sm },
  condition: { flex: 1 },
});

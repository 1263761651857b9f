import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Metric, MetricRow } from '../../components/weather/Metric';
import {
  OutdatedNote,
  SnapshotView,
} from '../../components/weather/SnapshotView';
import { WeatherDisc } from '../../components/weather/WeatherSymbol';
import { isSunDown } from '../../domain/astronomy';
import type { Coordinates } from '../../domain/coordinates';
import type { WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { formatNumber, formatPercent, joinParts } from '../../i18n/formatter';
import { SPACE } from '../../theme/metrics';

const Readings = observer(function Readings({
  position,
  snapshot,
}: {
  position: Coordinates;
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const formatter = useFormatter();
  const source = snapshot.dataSources.temperature;
  return (
    <>
      <View style={styles.current}>
        <WeatherDisc
          condition={snapshot.condition}
          isNight={isSunDown(position, now)}
          size={52}
        />
        <AppText variant="display">
          {formatter.formatTemperature(snapshot.tempC)}
        </AppText>
        <AppText variant="strong" style={styles.condition}>
          {formatter.formatCondition(snapshot.condition)}
        </AppText>
      </View>
      <Divider />
      <MetricRow>
        <Metric
          icon="water-percent"
          label={t('weather.humidity')}
          value={formatPercent(snapshot.humidityPercent)}
        />
        <Metric
          icon="weather-windy"
          label={`${t('weather.wind')} ${formatter.windUnitLabel}`}
          value={formatter.formatWindValue(
            snapshot.windKph,
            snapshot.isWindLowerBound,
          )}
        />
        <Metric
          icon="water-outline"
          label={`${t('weather.rain')} mm/h`}
          value={formatNumber(snapshot.rainMm, 1)}
        />
      </MetricRow>
      <AppText variant="caption" isMuted>
        {joinParts(
          source &&
            (source.kind === 'station'
              ? t('stations.detail.observedAt', {
                  source: formatter.formatSource(source),
                })
              : t('stations.detail.temperatureIsForecast')),
          formatter.formatAttribution(snapshot),
        )}
      </AppText>
    </>
  );
});

export const StationWeatherCard = observer(function StationWeatherCard({
  position,
}: {
  position: Coordinates;
}) {
  const { t } = useTranslation();
  const { clock } = useStores();
  const { formatUpdated } = useFormatter();
  const state = useSnapshot(position);
  return (
    <Card
      title={t('stations.detail.weather')}
      detail={
        state.status === 'ready'
          ? formatUpdated(state.data.fetchedAt, clock.now)
          : undefined
      }
    >
      <SnapshotView state={state} skeleton={<Skeleton height={150} />} isInline>
        {(snapshot) => <Readings position={position} snapshot={snapshot} />}
      </SnapshotView>
      {state.status === 'offline' && <OutdatedNote state={state} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  current: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  condition: { flexShrink: 1 },
});

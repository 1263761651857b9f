import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { LoadFailure } from '../../../components/LoadFailure';
import { Note } from '../../../components/Note';
import { Skeleton } from '../../../components/Skeleton';
import { WarningBadge } from '../../../components/warnings/WarningBadge';
import { OutdatedNote } from '../../../components/weather/SnapshotView';
import { getStopForecast, hasTownForecast } from '../../../domain/stopForecast';
import { getTaiwanDate } from '../../../domain/taiwanTime';
import { formatTownshipName, getTownship } from '../../../domain/townships';
import type { TripStop } from '../../../domain/trip';
import { isStopPast } from '../../../domain/tripSchedule';
import { getDateRange } from '../../../domain/warning';
import { isForecastStale, isSnapshotStale } from '../../../domain/weather';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useLanguage } from '../../../hooks/useLanguage';
import { useSnapshot } from '../../../hooks/useRemote';
import { useStores } from '../../../hooks/useStores';
import { joinParts } from '../../../i18n/formatter';
import { getRemoteData } from '../../../stores/RemoteCache';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { Greyed } from '../../../theme/ThemeContext';
import { useTripFormatter } from '../useTripFormatter';
import { WeatherSummary } from '../WeatherSummary';
import { NightSkyPanel } from './NightSkyPanel';
import { SeaPanel } from './SeaPanel';
import { StopMetrics } from './StopMetrics';
import { StopSources } from './StopSources';

export const StopCard = observer(function StopCard({
  stop,
}: {
  stop: TripStop;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { now } = useStores().clock;
  const formatter = useTripFormatter();
  const isCompact = useIsCompact();
  const isPast = isStopPast(stop, now);
  const state = useSnapshot(isPast ? null : stop);
  const snapshot = getRemoteData(state);
  const forecast = getStopForecast(stop, snapshot, now);
  const weatherProps =
    snapshot && forecast.status === 'available'
      ? { stop, snapshot, weather: forecast }
      : null;
  const source = snapshot?.dataSources.forecast ?? null;
  const isLoading = !isPast && state.status === 'loading';
  const isOutdated =
    snapshot !== null &&
    (isSnapshotStale(snapshot, now) || isForecastStale(source, now));
  const township = getTownship(stop.townshipCode);

  function renderForecast(): ReactElement {
    if (isLoading) {
      return (
        <View accessible aria-label={t('common.loading')}>
          <Skeleton height={64} />
        </View>
      );
    }
    if (weatherProps) {
      return (
        <>
          <Divider />
          <StopMetrics {...weatherProps} />
          <SeaPanel stop={stop} snapshot={weatherProps.snapshot} />
        </>
      );
    }
    if (forecast.status === 'beyondHorizon') {
      const date = formatter.formatDate(forecast.availableDate);
      return (
        <Note
          icon="calendar-clock-outline"
          text={t('trips.stop.availableFrom', { date })}
        />
      );
    }
    return state.status === 'failed' ? (
      <LoadFailure errorCode={state.errorCode} isInline />
    ) : (
      <Note icon="cloud-question-outline" text={t('trips.stop.unavailable')} />
    );
  }

  return (
    <Greyed isGreyed={isPast || isOutdated}>
      <Card>
        <View style={isCompact ? styles.stackedHeader : styles.header}>
          <View style={!isCompact && styles.texts}>
            <AppText variant="strong" role="heading">
              {stop.name}
            </AppText>
            <AppText variant="caption" isMuted>
              {joinParts(
                formatter.formatStopTime(stop),
                township && formatTownshipName(township, language),
                isPast && t('trips.stop.past'),
              )}
            </AppText>
          </View>
          {isLoading && (
            <Skeleton width={42} height={42} radius={RADIUS.pill} />
          )}
          {weatherProps && <WeatherSummary weather={weatherProps.weather} />}
        </View>
        {!isPast && renderForecast()}
        {!isPast && stop.activity === 'stargazing' && (
          <NightSkyPanel stop={stop} />
        )}
        {stop.date >= getTaiwanDate(now) && (
          <WarningBadge
            townshipCode={stop.townshipCode}
            range={getDateRange(stop.date)}
          />
        )}
        {weatherProps && (
          <>
            {source && hasTownForecast(stop, weatherProps.snapshot) && (
              <Note
                icon="image-filter-hdr-outline"
                tone="moderate"
                text={t('trips.stop.townBelow', {
                  name: formatter.formatForecastName(stop, source),
                })}
              />
            )}
            <OutdatedNote state={state} />
            <StopSources {...weatherProps} />
          </>
        )}
      </Card>
    </Greyed>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  stackedHeader: { gap: SPACE.sm },
  texts: { flex: 1 },
});

import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { LoadFailure } from '../../../components/LoadFailure';
import { Note } from '../../../components/Note';
import { Skeleton } from '../../../components/Skeleton';
import { WarningBadge } from '../../../components/warnings/WarningBadge';
import { OutdatedNote } from '../../../components/weather/SnapshotView';
import { SummaryRow } from '../../../components/weather/SummaryRow';
import {
  WeatherSummary,
  WeatherSummarySkeleton,
} from '../../../components/weather/WeatherSummary';
import {
  getStopForecast,
  hasTownForecast,
  isHazardous,
} from '../../../domain/stopForecast';
import { formatTownshipName, getTownship } from '../../../domain/townships';
import type { TripStop } from '../../../domain/trip';
import { isStopPast } from '../../../domain/tripSchedule';
import { getDateRange } from '../../../domain/warning';
import { isWeatherOutdated } from '../../../domain/weather';
import { useLanguage } from '../../../hooks/useLanguage';
import { useSnapshot } from '../../../hooks/useRemote';
import { useStores } from '../../../hooks/useStores';
import { joinParts } from '../../../i18n/formatter';
import { getRemoteData } from '../../../stores/RemoteCache';
import { Greyed } from '../../../theme/ThemeContext';
import { useTripFormatter } from '../useTripFormatter';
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
  const isOutdated = snapshot !== null && isWeatherOutdated(snapshot, now);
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
      const { condition } = weatherProps.weather;
      return (
        <>
          <Divider />
          <StopMetrics {...weatherProps} />
          {isHazardous(condition) && (
            <Note
              icon="alert-outline"
              tone="moderate"
              text={t('trips.stop.hazard', {
                condition: formatter.formatCondition(condition),
              })}
            />
          )}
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
        <SummaryRow
          isHeading
          title={stop.name}
          subtitle={joinParts(
            formatter.formatStopTime(stop),
            township && formatTownshipName(township, language),
            isPast && t('trips.stop.past'),
          )}
        >
          {isLoading && <WeatherSummarySkeleton />}
          {weatherProps && <WeatherSummary weather={weatherProps.weather} />}
        </SummaryRow>
        {!isPast && renderForecast()}
        {!isPast && stop.activity === 'stargazing' && (
          <NightSkyPanel stop={stop} />
        )}
        <WarningBadge
          townshipCode={stop.townshipCode}
          range={getDateRange(stop.date)}
        />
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

import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { getForecastPointName } from '../../../domain/forecastPoint';
import { getStopSea } from '../../../domain/stopForecast';
import { isForecastStale } from '../../../domain/weather';
import { useLanguage } from '../../../hooks/useLanguage';
import { useStores } from '../../../hooks/useStores';
import { formatDistance, formatTime, joinParts } from '../../../i18n/formatter';
import { useTripFormatter } from '../useTripFormatter';
import type { StopWeatherProps } from './StopMetrics';

// A source's distance is from the centre of a grid cell, so a shorter one means little.
const MIN_SHOWN_DISTANCE_KM = 1;

/** Where a stop's values come from, and what time they cover. */
export const StopSources = observer(function StopSources({
  stop,
  weather: { span },
  snapshot,
}: StopWeatherProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { now } = useStores().clock;
  const formatter = useTripFormatter();
  const { forecast, marineForecast, temperature, tide } = snapshot.dataSources;
  const hasObservation =
    stop.activity === 'mountain' &&
    temperature?.kind === 'station' &&
    snapshot.tempC !== null;

  const lines = [
    joinParts(
      forecast &&
        t('trips.stop.source', {
          name: formatter.formatForecastName(stop, forecast),
        }),
      forecast &&
        forecast.distanceKm >= MIN_SHOWN_DISTANCE_KM &&
        t('weather.sourceDistance', {
          distance: formatDistance(forecast.distanceKm),
        }),
      span.kind === 'period' &&
        t('trips.stop.period', {
          start: formatTime(span.startTime),
          end: formatTime(span.endTime),
        }),
      span.kind === 'day' && stop.time !== null && t('trips.stop.wholeDay'),
      forecast &&
        isForecastStale(forecast, now) &&
        formatter.formatUpdated(forecast.time, now),
    ),
    hasObservation &&
      t('trips.stop.observed', {
        temperature: formatter.formatTemperature(snapshot.tempC),
        time: formatter.formatDayAndTime(temperature.time, now),
        source: formatter.formatSource({
          ...temperature,
          name: getForecastPointName(temperature.name, language),
        }),
      }),
    getStopSea(stop, snapshot, now) &&
      joinParts(
        marineForecast &&
          t('trips.stop.waveSource', { name: marineForecast.name }),
        tide && t('trips.stop.tideSource', { name: tide.name }),
      ),
  ];
  return (
    <View>
      {lines.map(
        (line, index) =>
          Boolean(line) && (
            <AppText key={index} variant="caption" isMuted>
              {line}
            </AppText>
          ),
      )}
    </View>
  );
});

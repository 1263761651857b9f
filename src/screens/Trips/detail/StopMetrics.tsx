import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import {
  Metric,
  MetricRow,
  UvMetric,
} from '../../../components/weather/Metric';
import { getCloudCover } from '../../../domain/stargazing';
import type { StopWeather } from '../../../domain/stopForecast';
import type { TripStop } from '../../../domain/trip';
import type { WeatherSnapshot } from '../../../domain/weather';
import { useStores } from '../../../hooks/useStores';
import { MISSING_VALUE, formatPercent } from '../../../i18n/formatter';
import { useTripFormatter } from '../useTripFormatter';

export interface StopWeatherProps {
  stop: TripStop;
  weather: StopWeather;
  snapshot: WeatherSnapshot;
}

export const StopMetrics = observer(function StopMetrics({
  stop,
  weather,
  snapshot,
}: StopWeatherProps) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const formatter = useTripFormatter();
  const { condition, rainChance, windKph, isWindLowerBound } = weather;
  const isStargazing = stop.activity === 'stargazing';
  return (
    <MetricRow>
      {rainChance === null ? (
        <Metric
          value={formatter.formatCondition(condition) ?? MISSING_VALUE}
          label={t('trips.stop.outlook')}
        />
      ) : (
        <Metric
          icon="water-outline"
          value={formatPercent(rainChance)}
          label={t('weather.rain')}
        />
      )}
      <Metric
        icon="weather-windy"
        value={formatter.formatWindValue(windKph, isWindLowerBound)}
        label={formatter.windUnitLabel}
        accessibilityLabel={`${t('weather.wind')} ${
          windKph === null
            ? t('common.noData')
            : formatter.formatWind(windKph, isWindLowerBound)
        }`}
      />
      {isStargazing && (
        <Metric
          icon="cloud-outline"
          {...formatter.formatCloudCover(getCloudCover(stop, snapshot, now))}
        />
      )}
      {!(isStargazing && weather.isNight) && <UvMetric uv={weather.uv} />}
    </MetricRow>
  );
});

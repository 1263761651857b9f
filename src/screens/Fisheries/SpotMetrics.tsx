import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Metric, MetricRow } from '../../components/weather/Metric';
import { findNextTide, hasSeaData } from '../../domain/marine';
import { findForecastLow } from '../../domain/spotCaution';
import { findStepAt, type WeatherSnapshot } from '../../domain/weather';
import { useStores } from '../../hooks/useStores';
import { MISSING_VALUE, formatPercent, formatTime } from '../../i18n/formatter';
import { formatWaveHeight, useSpotFormatter } from './useSpotFormatter';

/** Waves, wind, sea temperature and the next tide; inland, the land values that a farm needs. */
export const SpotMetrics = observer(function SpotMetrics({
  snapshot,
}: {
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const formatter = useSpotFormatter();
  // A shore station is sheltered, and often reports half of the wind on the water.
  const seaWindKph = findStepAt(snapshot.marineHourly, now)?.windKph ?? null;
  const windMetric =
    seaWindKph === null ? (
      <Metric
        value={formatter.formatWind(
          snapshot.windKph,
          snapshot.isWindLowerBound,
        )}
        label={t('weather.wind')}
      />
    ) : (
      <Metric
        value={formatter.formatWind(seaWindKph)}
        label={t('fisheries.metrics.seaWind')}
      />
    );

  if (!hasSeaData(snapshot)) {
    const low = findForecastLow(snapshot, now);
    return (
      <MetricRow>
        {low && (
          <Metric
            value={formatter.formatTemperature(low.tempC)}
            label={t('fisheries.metrics.forecastLow', {
              day: formatter.formatDay(low.date, now),
            })}
          />
        )}
        <Metric
          value={formatPercent(snapshot.rainChance)}
          label={t('weather.rainChance')}
        />
        {windMetric}
      </MetricRow>
    );
  }

  const nextTide = findNextTide(snapshot.tides, now);
  return (
    <MetricRow>
      <Metric
        value={formatWaveHeight(snapshot.waveM)}
        label={t('fisheries.metrics.waves')}
      />
      {windMetric}
      <Metric
        value={formatter.formatSeaTemperature(snapshot.seaTempC)}
        label={t('fisheries.metrics.seaTemperature')}
      />
      <Metric
        value={nextTide ? formatTime(nextTide.time) : MISSING_VALUE}
        label={
          nextTide
            ? t(`fisheries.tides.types.${nextTide.type}`)
            : t('fisheries.metrics.nextTide')
        }
      />
    </MetricRow>
  );
});

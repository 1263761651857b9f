import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { IconName } from '../../components/Icon';
import { Metric, MetricRow } from '../../components/weather/Metric';
import { findNextTide, hasSeaData } from '../../domain/marine';
import { findForecastLow } from '../../domain/spotCaution';
import { findStepAt, type WeatherSnapshot } from '../../domain/weather';
import { useStores } from '../../hooks/useStores';
import { MISSING_VALUE, formatPercent, formatTime } from '../../i18n/formatter';
import { useTheme } from '../../theme/ThemeContext';
import { formatWaveHeight, useSpotFormatter } from './useSpotFormatter';

/** Below this window width, four values fit on one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 385;

/** Waves, wind, sea temperature and the next tide; inland, the land values that a farm needs. */
export const SpotMetrics = observer(function SpotMetrics({
  snapshot,
}: {
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const formatter = useSpotFormatter();
  const hasIcons =
    useWindowDimensions().width / useTheme().textScale >= MIN_WIDTH_FOR_ICONS;
  const selectIcon = (name: IconName): IconName | undefined =>
    hasIcons ? name : undefined;
  // A shore station is sheltered, so it understates the wind on the water.
  const seaWindKph = findStepAt(snapshot.marineHourly, now)?.windKph ?? null;
  const windMetric =
    seaWindKph === null ? (
      <Metric
        icon={selectIcon('weather-windy')}
        value={formatter.formatWind(
          snapshot.windKph,
          snapshot.isWindLowerBound,
        )}
        label={t('weather.wind')}
      />
    ) : (
      <Metric
        icon={selectIcon('weather-windy')}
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
            icon={selectIcon('thermometer-low')}
            value={formatter.formatTemperature(low.tempC)}
            label={t('fisheries.metrics.forecastLow', {
              when: formatter.formatLowTime(low, now),
            })}
          />
        )}
        <Metric
          icon={selectIcon('water-outline')}
          value={formatPercent(snapshot.rainChance)}
          label={t('weather.rainChance')}
        />
        {windMetric}
      </MetricRow>
    );
  }

  const nextTide = findNextTide(snapshot.tides, now);
  const { wave } = snapshot.dataSources;
  const isWaveForecast = wave !== null && wave.kind !== 'station';
  return (
    <MetricRow>
      <Metric
        icon={selectIcon('waves')}
        value={formatWaveHeight(snapshot.waveM)}
        label={t(
          isWaveForecast
            ? 'fisheries.metrics.forecastWaves'
            : 'fisheries.metrics.waves',
        )}
      />
      {windMetric}
      <Metric
        icon={selectIcon('thermometer')}
        value={formatter.formatSeaTemperature(snapshot.seaTempC)}
        label={t('fisheries.metrics.seaTemperature')}
      />
      <Metric
        icon={selectIcon(
          nextTide?.type === 'low' ? 'wave-arrow-down' : 'wave-arrow-up',
        )}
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

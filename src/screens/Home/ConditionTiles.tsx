import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { TileGrid } from '../../components/Tile';
import { MoonSymbol } from '../../components/weather/MoonSymbol';
import { getMoon, getSunTimes } from '../../domain/astronomy';
import type { Coordinates } from '../../domain/coordinates';
import { AQI_BANDS, UV_BANDS, findBand } from '../../domain/indexLevels';
import { getTaiwanDate } from '../../domain/taiwanTime';
import { getCompassPoint } from '../../domain/units';
import { findDay, type WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import {
  MISSING_VALUE,
  formatNumber,
  formatPercent,
  formatTime,
  joinParts,
} from '../../i18n/formatter';
import { useTheme } from '../../theme/ThemeContext';
import { BandScale, ConditionTile } from './ConditionTile';

const PICTURE_SIZE = 38;

/** Points where the wind blows to; `fromDeg` is where it comes from. */
function WindArrow({ fromDeg }: { fromDeg: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} viewBox="-20 -20 40 40">
      <Circle r={18} fill="none" stroke={colors.divider} strokeWidth={2.5} />
      <Path
        d="M0 12 7.5-9 0-4.5-7.5-9Z"
        fill={colors.accent}
        transform={`rotate(${fromDeg})`}
      />
    </Svg>
  );
}

export const ConditionTiles = observer(function ConditionTiles({
  place,
  snapshot,
}: {
  place: Coordinates;
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatWindValue, windUnitLabel } = useFormatter();
  const {
    uv,
    aqi,
    windKph,
    windDirectionDeg,
    isWindLowerBound,
    humidityPercent,
    rainMm,
  } = snapshot;

  const today = getTaiwanDate(now);
  const uvBand = findBand(UV_BANDS, uv);
  const aqiBand = findBand(AQI_BANDS, aqi);
  const peakUv = findDay(snapshot, today)?.uv ?? null;
  const isBelowPeakUv = peakUv !== null && peakUv > (uv ?? 0);
  const { sunrise, sunset } = getSunTimes(place, today);
  const moon = getMoon(now);

  return (
    <TileGrid>
      <ConditionTile
        icon="sunglasses"
        title={t('weather.uv')}
        value={formatNumber(uv)}
        detail={joinParts(
          uvBand ? t(`weather.uvLevels.${uvBand.level}`) : t('common.noData'),
          isBelowPeakUv && t('home.peakUv', { uv: formatNumber(peakUv) }),
        )}
      >
        <BandScale bands={UV_BANDS} current={uvBand} />
      </ConditionTile>
      <ConditionTile
        icon="air-filter"
        title={t('home.airQuality')}
        value={formatNumber(aqi)}
        unit={t('weather.aqi')}
        detail={aqiBand !== null && t(`weather.aqiLevels.${aqiBand.level}`)}
      >
        <BandScale bands={AQI_BANDS} current={aqiBand} />
      </ConditionTile>
      <ConditionTile
        icon="weather-windy"
        title={t('weather.wind')}
        value={formatWindValue(windKph, isWindLowerBound)}
        unit={windUnitLabel}
        detail={
          windDirectionDeg !== null &&
          t(`weather.windDirections.${getCompassPoint(windDirectionDeg)}`)
        }
        picture={
          windDirectionDeg !== null && <WindArrow fromDeg={windDirectionDeg} />
        }
      />
      <ConditionTile
        icon="water-percent"
        title={t('weather.humidity')}
        value={formatPercent(humidityPercent)}
        detail={
          rainMm !== null &&
          t('home.recentRain', { amount: formatNumber(rainMm, 1) })
        }
      />
      <ConditionTile
        icon="weather-sunset-up"
        title={t('home.sunrise')}
        value={sunrise === null ? MISSING_VALUE : formatTime(sunrise)}
        detail={
          sunset !== null && t('home.sunset', { time: formatTime(sunset) })
        }
      />
      <ConditionTile
        icon="weather-night"
        title={t('weather.moon')}
        value={formatPercent(moon.litFraction * 100)}
        detail={t(`weather.moonPhases.${moon.phase}`)}
        picture={<MoonSymbol moon={moon} size={PICTURE_SIZE} />}
      />
    </TileGrid>
  );
});

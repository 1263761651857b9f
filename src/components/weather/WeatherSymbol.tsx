import ClearDay from '@meteocons/svg-static/fill/clear-day.svg';
import ClearNight from '@meteocons/svg-static/fill/clear-night.svg';
import Cloudy from '@meteocons/svg-static/fill/cloudy.svg';
import Drizzle from '@meteocons/svg-static/fill/drizzle.svg';
import Fog from '@meteocons/svg-static/fill/fog.svg';
import MostlyClearDay from '@meteocons/svg-static/fill/mostly-clear-day.svg';
import MostlyClearNight from '@meteocons/svg-static/fill/mostly-clear-night.svg';
import NotAvailable from '@meteocons/svg-static/fill/not-available.svg';
import Overcast from '@meteocons/svg-static/fill/overcast.svg';
import PartlyCloudyDayRain from '@meteocons/svg-static/fill/partly-cloudy-day-rain.svg';
import PartlyCloudyDay from '@meteocons/svg-static/fill/partly-cloudy-day.svg';
import PartlyCloudyNightRain from '@meteocons/svg-static/fill/partly-cloudy-night-rain.svg';
import PartlyCloudyNight from '@meteocons/svg-static/fill/partly-cloudy-night.svg';
import Rain from '@meteocons/svg-static/fill/rain.svg';
import Sleet from '@meteocons/svg-static/fill/sleet.svg';
import Snow from '@meteocons/svg-static/fill/snow.svg';
import ThunderstormsDayRain from '@meteocons/svg-static/fill/thunderstorms-day-rain.svg';
import ThunderstormsRain from '@meteocons/svg-static/fill/thunderstorms-rain.svg';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SvgProps } from 'react-native-svg';
import type { Condition } from '../../domain/weather';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

// The files are 128 units square, with a margin that wastes small sizes.
const CROPPED_VIEW_BOX = '8 8 112 112';
const RAINDROP_COLOR = '#C4E6FF';
const DISC_COLORS = { day: '#4C8BC9', night: '#33437F', greyed: '#8E9195' };

type SvgComponent = ComponentType<SvgProps>;

const SYMBOLS: Record<Condition, { day: SvgComponent; night?: SvgComponent }> =
  {
    clear: { day: ClearDay, night: ClearNight },
    mostly_clear: { day: MostlyClearDay, night: MostlyClearNight },
    partly_cloudy: { day: PartlyCloudyDay, night: PartlyCloudyNight },
    cloudy: { day: Cloudy },
    overcast: { day: Overcast },
    fog: { day: Fog },
    afternoon_showers: {
      day: PartlyCloudyDayRain,
      night: PartlyCloudyNightRain,
    },
    showers: { day: Drizzle },
    rain: { day: Rain },
    afternoon_thunderstorm: {
      day: ThunderstormsDayRain,
      night: ThunderstormsRain,
    },
    thunderstorm: { day: ThunderstormsRain },
    sleet: { day: Sleet },
    snow: { day: Snow },
  };

interface WeatherSymbolProps {
  condition: Condition | null;
  /** See `isSunDown`. */
  isNight?: boolean;
  size: number;
}

/** Its clouds are pale, so it needs a sky behind it. In a card, use `WeatherDisc`. */
export function WeatherSymbol({
  condition,
  isNight = false,
  size,
}: WeatherSymbolProps): ReactElement {
  const { isGreyed } = useTheme();
  const symbols = condition ? SYMBOLS[condition] : { day: NotAvailable };
  const SymbolSvg = (isNight && symbols.night) || symbols.day;
  return (
    <View aria-hidden style={isGreyed && styles.greyed}>
      <SymbolSvg
        width={size}
        height={size}
        viewBox={CROPPED_VIEW_BOX}
        color={RAINDROP_COLOR}
      />
    </View>
  );
}

export function WeatherDisc({
  size,
  ...symbol
}: WeatherSymbolProps): ReactElement {
  const { isGreyed } = useTheme();
  const skyColor = symbol.isNight ? DISC_COLORS.night : DISC_COLORS.day;
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: isGreyed ? DISC_COLORS.greyed : skyColor,
        },
      ]}
    >
      <WeatherSymbol {...symbol} size={size * 0.86} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  // iOS ignores the filter, and the opacity alone fades the symbol there.
  greyed: { opacity: 0.7, filter: 'grayscale(1)' },
});

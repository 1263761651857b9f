import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSunDown } from '../../domain/astronomy';
import type { Coordinates } from '../../domain/coordinates';
import type { Condition, WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../i18n/formatter';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Skeleton } from '../Skeleton';
import { WeatherDisc } from './WeatherSymbol';

const DISC_SIZE = 44;
const SMALL_DISC_SIZE = 34;

interface WeatherSummaryProps {
  weather: {
    condition: Condition | null;
    isNight: boolean;
    minTempC: number | null;
    maxTempC: number | null;
  };
  isSmall?: boolean;
}

/** The condition's disc and the temperature, or its range. */
export const WeatherSummary = observer(function WeatherSummary({
  weather: { condition, isNight, minTempC, maxTempC },
  isSmall = false,
}: WeatherSummaryProps) {
  const { formatCondition, formatTemperatureRange } = useFormatter();
  const temperature = formatTemperatureRange(minTempC, maxTempC);
  const isRange = minTempC !== maxTempC;
  return (
    <View
      accessible
      aria-label={joinParts(formatCondition(condition), temperature)}
      style={styles.summary}
    >
      <WeatherDisc
        condition={condition}
        isNight={isNight}
        size={isSmall ? SMALL_DISC_SIZE : DISC_SIZE}
      />
      <AppText variant={isSmall || isRange ? 'smallNumeral' : 'numeral'}>
        {temperature}
      </AppText>
    </View>
  );
});

export const CurrentWeatherSummary = observer(function CurrentWeatherSummary({
  position,
  snapshot: { condition, tempC },
}: {
  position: Coordinates;
  snapshot: WeatherSnapshot;
}) {
  const isNight = isSunDown(position, useStores().clock.now);
  return (
    <WeatherSummary
      weather={{ condition, isNight, minTempC: tempC, maxTempC: tempC }}
    />
  );
});

export function WeatherSummarySkeleton(): ReactElement {
  return (
    <View style={styles.summary}>
      <Skeleton width={DISC_SIZE} height={DISC_SIZE} radius={RADIUS.pill} />
      <Skeleton width={46} height={30} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});

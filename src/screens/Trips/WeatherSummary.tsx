import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { WeatherDisc } from '../../components/weather/WeatherSymbol';
import type { StopWeather } from '../../domain/stopForecast';
import { useFormatter } from '../../hooks/useFormatter';
import { joinParts } from '../../i18n/formatter';
import { SPACE } from '../../theme/metrics';

/** The condition's disc and the temperature, or its range. */
export const WeatherSummary = observer(function WeatherSummary({
  weather,
  isSmall = false,
}: {
  weather: StopWeather;
  isSmall?: boolean;
}) {
  const { formatCondition, formatTemperatureRange } = useFormatter();
  const { condition, isNight, minTempC, maxTempC } = weather;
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
        size={isSmall ? 34 : 42}
      />
      <AppText variant={isSmall || isRange ? 'smallNumeral' : 'numeral'}>
        {temperature}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});

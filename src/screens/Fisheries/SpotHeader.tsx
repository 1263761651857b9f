import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { WeatherDisc } from '../../components/weather/WeatherSymbol';
import { isSunDown } from '../../domain/astronomy';
import type { Coordinates } from '../../domain/coordinates';
import type { WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

export const DISC_SIZE = 44;
const MIN_TEXT_WIDTH = 110;

/** Two lines of text, with `children` beside them, or below when the text is large. */
export function SpotHeader({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useTheme().textScale;
  return (
    <View style={[styles.row, styles.wrapping]}>
      <View style={[styles.texts, { flexBasis }]}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" isMuted>
          {subtitle}
        </AppText>
      </View>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

export const AirConditions = observer(function AirConditions({
  position,
  snapshot,
}: {
  position: Coordinates;
  snapshot: WeatherSnapshot;
}) {
  const { now } = useStores().clock;
  const { formatTemperature } = useFormatter();
  return (
    <>
      <WeatherDisc
        condition={snapshot.condition}
        isNight={isSunDown(position, now)}
        size={DISC_SIZE}
      />
      <AppText variant="numeral">{formatTemperature(snapshot.tempC)}</AppText>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrapping: { flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexShrink: 1 },
});

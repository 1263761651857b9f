import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

const BAR_HEIGHT = 6;
const COLOR_SCALE = {
  minC: -2,
  maxC: 38,
  colors: ['#5A7FD6', '#58AFD6', '#79C2A0', '#F0C243', '#EE8A33', '#D9482F'],
};

export interface TemperatureRange {
  minC: number;
  maxC: number;
}

/** One day's `range` on the week's `scale`. A colour means the same temperature in every bar. */
export function TemperatureRangeBar({
  range,
  scale,
}: {
  range: TemperatureRange | null;
  scale: TemperatureRange;
}): ReactElement {
  const { colors, isGreyed } = useTheme();
  const gradientId = useId();
  const trackStyle = [styles.track, { backgroundColor: colors.divider }];
  if (!range) {
    return <View style={trackStyle} />;
  }
  // Half a degree on each side keeps a day without a swing visible.
  const startC = range.minC - 0.5;
  const widthC = range.maxC - range.minC + 1;
  const scaleWidthC = scale.maxC - scale.minC + 1;
  const position = {
    left: `${((range.minC - scale.minC) / scaleWidthC) * 100}%`,
    width: `${(widthC / scaleWidthC) * 100}%`,
  } as const;
  return (
    <View style={trackStyle}>
      <View style={[styles.bar, position]}>
        <Svg
          width="100%"
          height={BAR_HEIGHT}
          viewBox={`${startC} 0 ${widthC} 1`}
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={COLOR_SCALE.minC}
              x2={COLOR_SCALE.maxC}
              y1={0}
              y2={0}
            >
              {COLOR_SCALE.colors.map((color, index) => (
                <Stop
                  key={color}
                  offset={index / (COLOR_SCALE.colors.length - 1)}
                  stopColor={isGreyed ? colors.secondaryText : color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect
            x={startC}
            width={widthC}
            height={1}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: BAR_HEIGHT, borderRadius: RADIUS.pill },
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
});

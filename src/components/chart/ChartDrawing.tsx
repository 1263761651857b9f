import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText, useTextStyle } from '../AppText';
import { createAreaPath, createLinePath } from './geometry';
import type { ChartLayout } from './layout';

const BAR_WIDTH = 6;
export const DASH_PATTERN = '2 5';

export function ChartDrawing({
  layout,
}: {
  layout: ChartLayout;
}): ReactElement {
  const { colors } = useTheme();
  const { lineHeight = 0 } = useTextStyle('caption');
  const gradientId = useId();
  const { width, plotWidth, baselineY, line, ticks } = layout;
  return (
    <View style={{ height: baselineY + SPACE.xs + lineHeight }}>
      <Svg width={width} height={baselineY + SPACE.xs}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={baselineY}
          >
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.36} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        {[...ticks.map((tick) => tick.y), baselineY].map((y) => (
          <Line key={y} x2={plotWidth} y1={y} y2={y} stroke={colors.divider} />
        ))}
        <Path
          d={createAreaPath(line, baselineY)}
          fill={`url(#${gradientId})`}
        />
        {layout.bars.map(({ x, height }) => (
          <Rect
            key={x}
            x={x - BAR_WIDTH / 2}
            y={baselineY - height}
            width={BAR_WIDTH}
            height={height}
            rx={2}
            fill={colors.rain}
            opacity={0.7}
          />
        ))}
        <Path
          d={createLinePath(layout.dashedLine)}
          fill="none"
          stroke={colors.wind}
          strokeWidth={2}
          strokeDasharray={DASH_PATTERN}
          strokeLinecap="round"
        />
        <Path
          d={createLinePath(line)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      {ticks.map(({ y, text }) => (
        <AppText
          key={y}
          variant="caption"
          isMuted
          style={[styles.tick, { top: y - lineHeight / 2 }]}
        >
          {text}
        </AppText>
      ))}
      {layout.timeLabels.map((label) => (
        <AppText
          key={label.left}
          variant="caption"
          isMuted
          align={label.left === 0 ? 'left' : 'center'}
          style={[styles.timeLabel, { left: label.left, width: label.width }]}
        >
          {label.text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', right: 0 },
  timeLabel: { position: 'absolute', bottom: 0 },
});

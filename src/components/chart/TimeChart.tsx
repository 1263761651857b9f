import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChartDrawing, DASH_PATTERN } from './ChartDrawing';
import { ChartReadout } from './ChartReadout';
import { layOutChart, type ChartData } from './layout';
import { useChartWidth } from './useChartWidth';

interface TimeChartProps extends ChartData {
  title: string;
  legend: { line: string; dashedLine?: string; bars?: string };
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** The point that the readout shows until the chart is touched. */
  initialIndex?: number;
}

/** A card with a line in the accent colour, and optionally a dashed line and bars. */
export function TimeChart({
  title,
  legend,
  summary,
  initialIndex = 0,
  ...data
}: TimeChartProps): ReactElement {
  const { colors, textScale } = useTheme();
  const { width, onLayout } = useChartWidth();
  const layout = layOutChart(data, width, textScale);
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading" style={styles.text}>
          {title}
        </AppText>
        <View aria-hidden style={styles.legend}>
          <LegendEntry
            label={legend.line}
            stroke={colors.accent}
            strokeWidth={2.5}
          />
          <LegendEntry
            label={legend.dashedLine}
            stroke={colors.wind}
            strokeWidth={2}
            strokeDasharray={DASH_PATTERN}
          />
          <LegendEntry
            label={legend.bars}
            stroke={colors.rain}
            strokeWidth={6}
            opacity={0.7}
            d="M12 3V9"
          />
        </View>
      </View>
      <View accessible role="img" aria-label={summary} onLayout={onLayout}>
        <ChartReadout
          positions={layout.line}
          initialIndex={initialIndex}
          chartWidth={layout.width}
          baselineY={layout.baselineY}
          color={colors.accent}
        >
          <ChartDrawing layout={layout} />
        </ChartReadout>
      </View>
    </Card>
  );
}

/** Takes the place of a `TimeChart` that has nothing to draw. */
export function EmptyChart({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Card title={title}>
      <AppText variant="detail" isMuted>
        {message}
      </AppText>
    </Card>
  );
}

function LegendEntry({
  label,
  ...swatch
}: PathProps & { label: string | undefined }): ReactElement | null {
  if (label === undefined) {
    return null;
  }
  return (
    <View style={styles.legendEntry}>
      <Svg width={16} height={12}>
        <Path d="M1 6H15" strokeLinecap="round" {...swatch} />
      </Svg>
      <AppText variant="caption" isMuted style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  text: { flexShrink: 1 },
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
  },
  legendEntry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});

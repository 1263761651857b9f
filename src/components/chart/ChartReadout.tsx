import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useIsCompact } from '../../hooks/useIsCompact';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText, useTextStyle } from '../AppText';
import { findNearestIndex, type Position } from './geometry';

/** A drag must move this far sideways before it moves this far vertically. */
const DRAG_THRESHOLD = 8;
const DOT_SIZE = 13;
const LABEL_PADDING = 3;

interface ChartReadoutProps {
  positions: readonly (Position & { text: string })[];
  initialIndex: number;
  chartWidth: number;
  baselineY: number;
  color: string;
  /** The drawing. It is created by the parent, so a drag does not render it again. */
  children: ReactNode;
}

export function ChartReadout({
  positions,
  initialIndex,
  chartWidth,
  baselineY,
  color,
  children,
}: ChartReadoutProps): ReactElement {
  const { colors } = useTheme();
  const { lineHeight = 0 } = useTextStyle('label');
  // Large text wraps at some points only, which would move the chart during a drag.
  const minHeight = (useIsCompact() ? 2 : 1) * lineHeight + 2 * LABEL_PADDING;
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectNearest = ({ x }: { x: number }): void =>
    setTouchedIndex(findNearestIndex(positions, x));
  const gesture = useCompetingGestures(
    usePanGesture({
      testID: 'chart-drag',
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onActivate: selectNearest,
      onUpdate: selectNearest,
    }),
    useTapGesture({ maxDistance: DRAG_THRESHOLD, onActivate: selectNearest }),
  );
  const selected = positions[touchedIndex ?? initialIndex] ?? positions[0];
  const x = selected?.x ?? 0;
  const y = selected?.y ?? null;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {/* Two spacers share the free width, which keeps the label over the cursor and inside the chart. */}
        <View style={[styles.labelRow, { minHeight }]}>
          <View style={{ flexGrow: x }} />
          <View style={[styles.label, { backgroundColor: colors.text }]}>
            <AppText variant="label" color={colors.card} align="center">
              {selected?.text}
            </AppText>
          </View>
          <View style={{ flexGrow: chartWidth - x }} />
        </View>
        <View style={styles.plot}>
          {children}
          <View
            style={[
              styles.cursor,
              {
                left: x,
                height: baselineY,
                backgroundColor: colors.secondaryText,
              },
            ]}
          />
          {y !== null && (
            <View
              style={[
                styles.dot,
                {
                  left: x,
                  top: y,
                  backgroundColor: color,
                  borderColor: colors.card,
                },
              ]}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'flex-end' },
  label: {
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: LABEL_PADDING,
    borderRadius: RADIUS.inset,
  },
  plot: { pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 1, marginLeft: -0.5, opacity: 0.5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    marginTop: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});

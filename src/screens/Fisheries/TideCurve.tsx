import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { AppText, useTextStyle } from '../../components/AppText';
import {
  createAreaPath,
  createLinePath,
} from '../../components/chart/geometry';
import { useChartWidth } from '../../components/chart/useChartWidth';
import { getTaiwanDate } from '../../domain/taiwanTime';
import type { Tide } from '../../domain/weather';
import { useStores } from '../../hooks/useStores';
import { formatTime, joinParts } from '../../i18n/formatter';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { PLOT_HEIGHT, layOutTides, type TideLayout } from './tideLayout';
import { formatTideHeight, useSpotFormatter } from './useSpotFormatter';

const LABEL_WIDTH = 96;

/** Highs are labelled above the curve and lows below, or all in a list when the labels would overlap. */
export const TideCurve = observer(function TideCurve({
  tides,
  date,
}: {
  tides: readonly Tide[];
  date: string;
}) {
  const { now } = useStores().clock;
  const { colors, textScale } = useTheme();
  const { formatTideEvent } = useSpotFormatter();
  const { width, onLayout } = useChartWidth();
  const labelWidth = LABEL_WIDTH * textScale;
  const layout = layOutTides({ tides, date, width, labelWidth });
  const { curve, events, datumY, hasOverlappingLabels } = layout;
  const current = date === getTaiwanDate(now) ? layout.getPosition(now) : null;
  const descriptions = events.map(({ tide }) =>
    joinParts(formatTideEvent(tide), formatTideHeight(tide.heightM)),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={descriptions.join(', ')}
      onLayout={onLayout}
    >
      {!hasOverlappingLabels && (
        <TideLabels type="high" events={events} labelWidth={labelWidth} />
      )}
      <Svg width={width} height={PLOT_HEIGHT}>
        <Path
          d={createAreaPath(curve, PLOT_HEIGHT)}
          fill={colors.accent}
          opacity={0.12}
        />
        <Line
          x2={width}
          y1={datumY}
          y2={datumY}
          stroke={colors.secondaryText}
          strokeDasharray="3 4"
          opacity={0.45}
        />
        <Path
          d={createLinePath(curve)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
        />
        {events.map(
          ({ x, y }) =>
            y !== null && (
              <Circle key={x} cx={x} cy={y} r={4} fill={colors.accent} />
            ),
        )}
        {current && current.y !== null && (
          <Circle
            cx={current.x}
            cy={current.y}
            r={6.5}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={2}
          />
        )}
      </Svg>
      {hasOverlappingLabels ? (
        descriptions.map((description) => (
          <AppText key={description} variant="detail" style={styles.listItem}>
            {description}
          </AppText>
        ))
      ) : (
        <TideLabels type="low" events={events} labelWidth={labelWidth} />
      )}
    </View>
  );
});

function TideLabels({
  type,
  events,
  labelWidth,
}: {
  type: Tide['type'];
  events: TideLayout['events'];
  labelWidth: number;
}): ReactElement {
  const { lineHeight } = useTextStyle('label');
  return (
    <View style={[styles.labelRow, { height: lineHeight }]}>
      {events
        .filter(({ tide }) => tide.type === type)
        .map(({ tide, labelLeft }) => (
          <AppText
            key={tide.time}
            variant="label"
            align="center"
            style={[styles.label, { left: labelLeft, width: labelWidth }]}
          >
            {formatTime(tide.time)}{' '}
            <AppText variant="caption" isMuted style={styles.height}>
              {formatTideHeight(tide.heightM)}
            </AppText>
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { marginVertical: 2 },
  label: { position: 'absolute' },
  height: { fontWeight: '400' },
  listItem: { marginTop: SPACE.xs },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon, type IconName } from '../../../components/Icon';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const MARKER_SIZE = 32;

interface TimelineItemProps {
  icon: IconName;
  isPast: boolean;
  children: ReactNode;
}

/** A marker on a dotted line beside `children`, which take the whole width when text is large. */
export function TimelineItem({
  icon,
  isPast,
  children,
}: TimelineItemProps): ReactElement {
  const { colors } = useTheme();
  const color = isPast ? colors.secondaryText : colors.accent;
  if (useIsCompact()) {
    return <>{children}</>;
  }
  return (
    <View style={styles.item}>
      <View aria-hidden style={styles.rail}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Line
              x1="50%"
              x2="50%"
              y1={2}
              y2="100%"
              stroke={color}
              strokeOpacity={0.4}
              strokeWidth={2}
              strokeLinecap="round"
              strokeDasharray="0.1 6"
            />
          </Svg>
        </View>
        <View style={[styles.marker, { backgroundColor: color }]}>
          <Icon name={icon} size={18} color={colors.onAccent} />
        </View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACE.sm + 2 },
  rail: { width: MARKER_SIZE },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    height: MARKER_SIZE,
    marginTop: SPACE.lg + SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  content: { flex: 1 },
});

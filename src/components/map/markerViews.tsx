import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { addOpacity } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { Icon, type IconName } from '../Icon';

const HALO_WIDTH = 5;
const PIN_SIZE = { width: 44, height: 54 };
const PIN_PATH = 'M22 52C16 43 3 35 3 21a19 19 0 0 1 38 0c0 14-13 22-19 31Z';

export function ClusterBubble({ count }: { count: number }): ReactElement {
  const { colors } = useTheme();
  const size = Math.round(32 + 6 * Math.log10(count));
  return (
    <View
      style={[
        styles.halo,
        { backgroundColor: addOpacity(colors.accent, 0.22) },
      ]}
    >
      <View
        style={[
          styles.disc,
          {
            width: size,
            height: size,
            backgroundColor: colors.accent,
            borderColor: colors.card,
          },
        ]}
      >
        {/* A marker has a fixed size on the map, so its text does not scale. */}
        <Text
          allowFontScaling={false}
          style={[styles.count, { color: colors.onAccent }]}
        >
          {count}
        </Text>
      </View>
    </View>
  );
}

export function PointDisc({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.touchArea}>
      <View
        style={[
          styles.disc,
          styles.pointDisc,
          { backgroundColor: colors.card, borderColor: colors.accent },
        ]}
      >
        <Icon name={icon} size={17} color={colors.accent} />
      </View>
    </View>
  );
}

/** Its tip is at the bottom centre. */
export function Pin({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={PIN_SIZE}>
      <Svg {...PIN_SIZE}>
        <Path
          d={PIN_PATH}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.touchArea, styles.pinHead]}>
        <Icon name={icon} size={21} color={colors.card} />
      </View>
    </View>
  );
}

export function UserDot(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.halo, { backgroundColor: addOpacity(colors.rain, 0.25) }]}
    >
      <View
        style={[
          styles.disc,
          styles.userDot,
          { backgroundColor: colors.rain, borderColor: colors.card },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: HALO_WIDTH, borderRadius: RADIUS.pill },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  count: { fontSize: 14, fontWeight: '700' },
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pointDisc: { width: 30, height: 30 },
  pinHead: { position: 'absolute' },
  userDot: { width: 18, height: 18, borderWidth: 3 },
});

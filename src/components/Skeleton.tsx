import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  color?: string;
}

/** A pulsing block in the place of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  radius = RADIUS.inset,
  color,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const pulse = Animated.loop(
      Animated.sequence(
        [0.45, 1].map((toValue) =>
          Animated.timing(opacity, {
            toValue,
            duration: PULSE_DURATION_MS,
            useNativeDriver: true,
            isInteraction: false,
          }),
        ),
      ),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);
  return (
    <Animated.View
      style={{
        height,
        width,
        opacity,
        borderRadius: radius,
        backgroundColor: color ?? colors.divider,
      }}
    />
  );
}

/** A card's heading and a body of `bodyHeight`, announced as loading. */
export function SkeletonCard({
  bodyHeight = 56,
}: {
  bodyHeight?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessibilityLabel={t('common.loading')}>
      <View style={styles.header}>
        <Skeleton width={40} height={40} />
        <View style={styles.lines}>
          <Skeleton width="55%" height={16} />
          <Skeleton width="35%" height={12} />
        </View>
      </View>
      {bodyHeight > 0 && <Skeleton height={bodyHeight} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  lines: { flex: 1, gap: SPACE.sm },
});

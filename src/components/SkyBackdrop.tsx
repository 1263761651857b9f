import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { SKY_PALETTES, type Sky } from '../theme/sky';
import { useTheme } from '../theme/ThemeContext';
import { VerticalGradient } from './VerticalGradient';

const RIDGE_HEIGHT = 76;
const VIEW_SIZE = 400;
// Eased, because a linear fade shows a line where it starts.
const HORIZON_GLOW = [0, 0.2, 0.4, 0.6, 0.8, 1].map((offset) => ({
  offset,
  opacity: Math.min(1.25 * offset ** 2, 1),
}));

// Irrational steps scatter the points evenly, and the same way on every render.
const SCATTERED_POINTS = Array.from({ length: 44 }, (_, index) => ({
  x: Math.round(((index * 0.7549 + 0.31) % 1) * VIEW_SIZE),
  y: Math.round(
    ((index * index * 0.137 + index * 0.5698) % 1) * VIEW_SIZE * 0.85,
  ),
  weight: 0.4 + (index % 4) * 0.2,
}));

const RAIN_PATH = SCATTERED_POINTS.map(
  ({ x, y, weight }) => `M${x} ${y}l${-4 * weight} ${18 * weight}`,
).join('');

/** Fills its parent with a sky above mountain ridges, which meet the screen's background. */
export function SkyBackdrop({
  sky,
  hasRain = false,
}: {
  sky: Sky;
  hasRain?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const palette = SKY_PALETTES[sky];
  return (
    <View aria-hidden style={styles.fill}>
      <VerticalGradient
        stops={[
          { offset: 0.05, color: palette.top },
          { offset: 0.65, color: palette.middle },
        ]}
        style={styles.sky}
      />
      <VerticalGradient
        stops={HORIZON_GLOW.map((stop) => ({
          ...stop,
          color: palette.horizon,
        }))}
        style={styles.horizon}
      />
      <View style={styles.fill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
          preserveAspectRatio="xMidYMin slice"
        >
          {sky === 'night' &&
            SCATTERED_POINTS.map(({ x, y, weight }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={weight}
                fill="#FFFFFF"
                opacity={weight * 0.7}
              />
            ))}
          {hasRain && (
            <Path
              d={RAIN_PATH}
              stroke="#FFFFFF"
              strokeOpacity={0.18}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <View style={styles.ridges}>
        <Svg
          width="100%"
          height={RIDGE_HEIGHT}
          viewBox="0 0 390 76"
          preserveAspectRatio="none"
        >
          <Path
            d="M0 34 42 16l26 9 44-22 32 17 24-8 52 24 42-13 32 9 52-23 44 19v46H0Z"
            fill={palette.farRidge}
          />
          <Path
            d="M0 48c50-18 96-10 150 0s86-4 136-11 78 2 104 9v28H0Z"
            fill={palette.nearRidge}
          />
          <Path d="M0 66c110-14 270-14 390-3v14H0Z" fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  sky: { bottom: 4 },
  horizon: { top: 'auto', bottom: 4, height: 210 },
  ridges: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});

import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

interface IllustrationProps {
  icon?: IconName;
  scene?: 'hills' | 'sea';
  size?: number;
}

const FOREGROUND_PATHS = {
  hills: [
    'M0 128C40 118 70 134 108 142S172 144 200 134V200H0Z',
    'M0 170C50 156 110 160 200 178V200H0Z',
  ],
  sea: [
    'M0 134H200V200H0Z',
    'M0 162q12.5-10 25 0t25 0 25 0 25 0 25 0 25 0 25 0 25 0V200H0Z',
  ],
};

/** A round island landscape in the accent colour, with an emblem for the subject. */
export function Illustration({
  icon,
  scene = 'hills',
  size = 184,
}: IllustrationProps): ReactElement {
  const { colors, isDark, cardShadow } = useTheme();
  const id = useId();
  const [middlePath, frontPath] = FOREGROUND_PATHS[scene];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={isDark ? '#1B2A55' : '#8DBBE3'} />
            <Stop offset="0.7" stopColor={isDark ? '#55497D' : '#F3DDBA'} />
          </LinearGradient>
          <ClipPath id={`${id}circle`}>
            <Circle cx="100" cy="100" r="100" />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${id}circle)`}>
          <Rect width="200" height="200" fill={`url(#${id}sky)`} />
          <Circle cx="134" cy="62" r="30" fill="#FFE7A8" opacity={0.25} />
          <Circle
            cx="134"
            cy="62"
            r="18"
            fill={isDark ? '#F4E9C6' : '#FBB726'}
          />
          <Path
            d="M38 68a9 9 0 0 1 5-16 13 13 0 0 1 24-3 10 10 0 0 1 5 19Z"
            fill="#FFFFFF"
            opacity={isDark ? 0.25 : 0.85}
          />
          <Path
            d="M0 122l18 8 44-40 28 24 28-12 46 32 36-16v82H0Z"
            fill={isDark ? '#35436B' : '#82A9BA'}
          />
          <Path d={middlePath} fill={colors.card} />
          <Path
            d={middlePath}
            fill={colors.accent}
            opacity={isDark ? 0.35 : 0.62}
          />
          <Path d={frontPath} fill={colors.accent} opacity={isDark ? 0.5 : 1} />
        </G>
      </Svg>
      {icon && (
        <View
          style={[
            styles.emblem,
            {
              width: size * 0.32,
              height: size * 0.32,
              backgroundColor: colors.card,
              boxShadow: cardShadow,
            },
          ]}
        >
          <Icon name={icon} size={size * 0.17} color={colors.accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

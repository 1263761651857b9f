import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The press feedback of every control: it dims, and shrinks unless motion is reduced. */
export function SpringPressable({
  style,
  disabled,
  ...props
}: SpringPressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [pressDepth] = useState(() => new Animated.Value(0));

  function animateTo(toValue: number): void {
    Animated.spring(pressDepth, {
      toValue,
      speed: 40,
      bounciness: 8,
      useNativeDriver: true,
    }).start();
  }

  function interpolate(
    released: number,
    pressed: number,
  ): Animated.AnimatedInterpolation<number> {
    return pressDepth.interpolate({
      inputRange: [0, 1],
      outputRange: [released, pressed],
    });
  }

  const feedback = {
    opacity: interpolate(disabled ? 0.45 : 1, 0.75),
    transform: [{ scale: interpolate(1, isMotionReduced ? 1 : 0.975) }],
  };
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[style, feedback]}
    />
  );
}

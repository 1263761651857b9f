import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

/** Fits the label at the largest text size. */
const ACTION_WIDTH = 128;
const OPEN_OFFSET = -(ACTION_WIDTH + SPACE.sm);
const DRAG_THRESHOLD = 12;
/** How far ahead a release's velocity is projected, so that a flick counts. */
const PROJECTION_SECONDS = 0.1;

export interface SwipeToRemoveProps {
  /** Names the item, such as "Remove Longan Elementary". */
  label: string;
  /** The button's text; "Remove" by default. */
  buttonText?: string;
  onRemove: () => void;
  onPress: () => void;
  /** Gets `onPress` in a form that does nothing during a swipe: a drag with a mouse ends in a click. */
  children: (onPress: () => void) => ReactNode;
}

/** A swipe to the left reveals a Remove button. The screen must also offer removal without a gesture. */
export function SwipeToRemove({
  label,
  buttonText,
  onRemove,
  onPress,
  children,
}: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const [isOpen, setIsOpen] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const isSwiped = isOpen || isDragging;
  const startOffset = isOpen ? OPEN_OFFSET : 0;

  function settle(shouldOpen: boolean): void {
    setIsDragging(false);
    setIsOpen(shouldOpen);
    Animated.timing(offset, {
      toValue: shouldOpen ? OPEN_OFFSET : 0,
      duration: isMotionReduced ? 0 : 180,
      useNativeDriver: true,
    }).start();
  }

  const gesture = usePanGesture({
    testID: `swipe-${label}`,
    // While closed, a drag to the right is left to the system's back swipe.
    activeOffsetX: isOpen ? [-DRAG_THRESHOLD, DRAG_THRESHOLD] : -DRAG_THRESHOLD,
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: () => setIsDragging(true),
    onUpdate: ({ translationX }) =>
      offset.setValue(Math.min(0, startOffset + translationX)),
    onDeactivate: ({ translationX, velocityX }) =>
      settle(
        startOffset + translationX + velocityX * PROJECTION_SECONDS <
          OPEN_OFFSET / 2,
      ),
  });

  const opacity = offset.interpolate({
    inputRange: [OPEN_OFFSET / 2, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  const { text, background } = colors.tones.warning;
  return (
    <View>
      <Animated.View aria-hidden={!isOpen} style={[styles.action, { opacity }]}>
        <SpringPressable
          aria-label={label}
          focusable={isOpen}
          onPress={() => {
            settle(false);
            onRemove();
          }}
          style={[styles.button, { backgroundColor: background }]}
        >
          <Icon name="trash-can-outline" size={24} color={text} />
          <AppText variant="label" color={text}>
            {buttonText ?? t('common.remove')}
          </AppText>
        </SpringPressable>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          {children(() => {
            if (!isSwiped) {
              onPress();
            }
          })}
          {isSwiped && (
            <Pressable
              role="button"
              aria-label={t('common.cancel')}
              onPress={() => settle(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});

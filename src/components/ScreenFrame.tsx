import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { VerticalGradient } from './VerticalGradient';

export function BackButton({ color }: { color?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('common.back')}
      color={color}
      onPress={() => navigation.goBack()}
    />
  );
}

/** Light status bar icons over a dark picture, while this screen is on top. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

export interface ScreenFrameProps {
  /** Small, in the top bar. */
  barTitle?: string;
  /** `IconButton`s at the right of the top bar. */
  actions?: ReactNode;
  /** Stays below the content and above the keyboard: the screen's main `Button`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The service's wash, the top bar and the footer, around content that does its own scrolling. */
export function ScreenFrame({
  barTitle,
  actions,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const washStops = [
    { offset: 0, color: colors.accent, opacity: isDark ? 0.2 : 0.22 },
    { offset: 1, color: colors.accent, opacity: 0 },
  ];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <VerticalGradient stops={washStops} style={styles.wash} />
      <View style={[styles.bar, { marginTop: insets.top }]}>
        {navigation.canGoBack() && <BackButton />}
        <AppText variant="cardTitle" numberOfLines={1} style={styles.barTitle}>
          {barTitle}
        </AppText>
        {actions}
      </View>
      <View style={styles.frame}>{children}</View>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: insets.bottom + SPACE.md }]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  wash: { bottom: 'auto', height: 300 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE + SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  barTitle: { flex: 1 },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
});

import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useStores } from '../hooks/useStores';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBLE_DURATION_MS = 4500;

function ToastView({
  type,
  text1,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Icon
        name={type === 'error' ? 'alert-circle-outline' : 'information-outline'}
        color={colors.background}
      />
      <AppText variant="detail" color={colors.background} style={styles.text}>
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: (params) => <ToastView {...params} />,
  error: (params) => <ToastView {...params} />,
};

export const ToastHost = observer(function ToastHost() {
  const { latest } = useStores().toasts;
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (latest) {
      Toast.show({ type: latest.type, text1: latest.text });
      AccessibilityInfo.announceForAccessibility(latest.text);
    }
  }, [latest]);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="info"
      topOffset={insets.top + SPACE.sm}
      visibilityTime={VISIBLE_DURATION_MS}
    />
  );
});

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});

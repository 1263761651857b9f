import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isWebUrl } from '../../domain/webUrl';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { Icon } from '../Icon';
import { SpringPressable } from '../SpringPressable';

/** Lines of text, which are a link when `url` is a web page. */
export function LinkRow({
  url,
  children,
}: {
  url: string | null | undefined;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  const texts = <View style={styles.texts}>{children}</View>;
  if (!isWebUrl(url)) {
    return (
      <View accessible style={styles.row}>
        {texts}
      </View>
    );
  }
  return (
    <SpringPressable
      role="link"
      onPress={() => openUrl(url)}
      style={styles.row}
    >
      {texts}
      <Icon name="open-in-new" size={18} color={colors.secondaryText} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flex: 1, gap: 2 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { EMERGENCY_PHONE, getDialerUrl } from '../../domain/medical';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

export function EmergencyButton(): ReactElement {
  const { t } = useTranslation();
  const { text, background } = useTheme().colors.tones.warning;
  const openUrl = useOpenUrl();
  return (
    <SpringPressable
      aria-label={t('medical.emergency')}
      onPress={() => openUrl(getDialerUrl(EMERGENCY_PHONE))}
      style={styles.touchArea}
    >
      <View style={[styles.button, { backgroundColor: background }]}>
        <Icon name="ambulance" size={19} color={text} />
        <AppText variant="strong" color={text}>
          {EMERGENCY_PHONE}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACE.xs,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
});

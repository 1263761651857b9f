import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { BackButton } from '../../components/ScreenFrame';
import { SpringPressable } from '../../components/SpringPressable';
import type { Station } from '../../domain/station';
import { useIsCompact } from '../../hooks/useIsCompact';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

interface PanoramaHeaderProps {
  station: Station;
  isLoaded: boolean;
  isGyroscopeOn: boolean;
  onToggleGyroscope: () => void;
}

export function PanoramaHeader({
  station,
  isLoaded,
  isGyroscopeOn,
  onToggleGyroscope,
}: PanoramaHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors, cardShadow } = useTheme();
  // At large text sizes both lines would cover a third of the view.
  const isNameShown = !(useIsCompact() && station.isPanoramaIllustration);
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, boxShadow: cardShadow },
      ]}
    >
      <BackButton />
      <View style={styles.texts}>
        {isNameShown && (
          <AppText variant="cardTitle" role="heading">
            {station.name}
          </AppText>
        )}
        {station.isPanoramaIllustration && (
          <AppText variant="caption" isMuted>
            {t('stations.panorama.illustration')}
          </AppText>
        )}
      </View>
      <SpringPressable
        role="switch"
        aria-label={t('stations.panorama.gyroscope')}
        aria-checked={isGyroscopeOn}
        disabled={!isLoaded}
        onPress={onToggleGyroscope}
        style={[
          styles.toggle,
          { backgroundColor: isGyroscopeOn ? colors.accent : colors.inset },
        ]}
      >
        <Icon
          name="rotate-orbit"
          size={24}
          color={isGyroscopeOn ? colors.onAccent : colors.accent}
        />
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: 6,
    borderRadius: 28,
  },
  texts: { flex: 1 },
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

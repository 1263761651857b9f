import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip, ChipScroller } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { BackButton } from '../../components/ScreenFrame';
import { SpringPressable } from '../../components/SpringPressable';
import { MEDICAL_CATEGORIES } from '../../domain/medical';
import { useStores } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { EmergencyButton } from './EmergencyButton';
import { CATEGORY_ICONS } from './icons';

interface MedicalMapHeaderProps {
  placeName: string;
  onChangePlace: () => void;
}

export const MedicalMapHeader = observer(function MedicalMapHeader({
  placeName,
  onChangePlace,
}: MedicalMapHeaderProps) {
  const { t } = useTranslation();
  const { colors, cardShadow } = useTheme();
  const { medical } = useStores();
  return (
    <>
      <View
        style={[
          styles.bar,
          { backgroundColor: colors.card, boxShadow: cardShadow },
        ]}
      >
        <BackButton />
        <SpringPressable
          aria-label={t('medical.changeDistrict', { place: placeName })}
          onPress={onChangePlace}
          style={styles.place}
        >
          <AppText variant="strong" numberOfLines={2} style={styles.placeName}>
            {placeName}
          </AppText>
          <Icon name="chevron-down" size={20} color={colors.secondaryText} />
        </SpringPressable>
        <EmergencyButton />
      </View>
      <ChipScroller>
        {MEDICAL_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            icon={CATEGORY_ICONS[category]}
            label={t(`medical.categories.${category}`)}
            isSelected={medical.categories.includes(category)}
            onPress={() => medical.toggleCategory(category)}
          />
        ))}
      </ChipScroller>
    </>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderRadius: RADIUS.pill,
  },
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  placeName: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import type { HomePlace } from '../../domain/homePlace';
import { formatTownship, getTownship } from '../../domain/townships';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme/metrics';
import { SKY_TEXT_COLOR } from '../../theme/sky';

export const HomeHeader = observer(function HomeHeader({
  place,
}: {
  place: HomePlace;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { deviceLocation } = useStores().place;
  const township = getTownship(place.townshipCode);
  const name = township
    ? formatTownship(township, language)
    : t('common.place.title');
  // When locating fails, the place is only where the phone last was.
  const isFollowingDevice =
    place.source === 'device' &&
    (deviceLocation?.status ?? 'located') === 'located';
  return (
    <View style={styles.header}>
      <SpringPressable
        aria-label={t('home.changePlace', { name })}
        onPress={() => navigation.navigate('PlacePicker')}
        style={styles.place}
      >
        <Icon
          name={isFollowingDevice ? 'near-me' : 'map-marker'}
          size={18}
          color={SKY_TEXT_COLOR}
        />
        <AppText variant="strong" color={SKY_TEXT_COLOR} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={20} color={SKY_TEXT_COLOR} />
      </SpringPressable>
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        color={SKY_TEXT_COLOR}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACE.xs,
  },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.xs,
  },
  name: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SpringPressable } from '../../components/SpringPressable';
import { getDialerUrl, type NearbyMedicalPlace } from '../../domain/medical';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatDistance, joinParts } from '../../i18n/formatter';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { CATEGORY_ICONS } from './icons';

interface MedicalPlaceListProps {
  places: readonly NearbyMedicalPlace[];
  onSelect?: (place: NearbyMedicalPlace) => void;
  showsPhone?: boolean;
  showsSource?: boolean;
}

export function MedicalPlaceList({
  places,
  showsSource,
  ...rowProps
}: MedicalPlaceListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      data={places}
      keyExtractor={({ id }) => id}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => <MedicalPlaceRow place={item} {...rowProps} />}
      ListFooterComponent={
        showsSource ? (
          <AppText variant="caption" isMuted style={styles.source}>
            {t('medical.source')}
          </AppText>
        ) : null
      }
    />
  );
}

function MedicalPlaceRow({
  place,
  onSelect,
  showsPhone,
}: { place: NearbyMedicalPlace } & Pick<
  MedicalPlaceListProps,
  'onSelect' | 'showsPhone'
>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  const { name, category, distanceKm, phone } = place;
  const details = joinParts(
    t(`medical.categories.${category}`),
    formatDistance(distanceKm),
    phone === null && t('medical.noPhone'),
  );
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          icon={CATEGORY_ICONS[category]}
          title={name}
          subtitle={showsPhone && phone ? `${details}\n${phone}` : details}
          trailing={null}
          onPress={onSelect && (() => onSelect(place))}
        />
      </View>
      {phone !== null && (
        <SpringPressable
          aria-label={t('medical.call', { name })}
          onPress={() => openUrl(getDialerUrl(phone))}
          style={[styles.call, { backgroundColor: colors.inset }]}
        >
          <Icon name="phone" size={20} color={colors.accent} />
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: SPACE.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
  },
  summary: { flex: 1 },
  call: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  source: { paddingVertical: SPACE.md },
});

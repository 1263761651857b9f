import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { ThumbnailRow } from '../../components/content/ThumbnailRow';
import { SpringPressable } from '../../components/SpringPressable';
import { getDistanceKm, type Coordinates } from '../../domain/coordinates';
import type { StationSummary } from '../../domain/station';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRefresh } from '../../hooks/useRemote';
import { formatDistance, joinParts } from '../../i18n/formatter';
import { SPACE } from '../../theme/metrics';
import { SETTING_ICONS } from './stationIcons';

interface StationRowProps {
  station: StationSummary;
  origin: Coordinates | null;
  isOnlyRow: boolean;
}

function StationRow({
  station,
  origin,
  isOnlyRow,
}: StationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = joinParts(
    station.county,
    origin &&
      t('weather.sourceDistance', {
        distance: formatDistance(getDistanceKm(origin, station)),
      }),
  );
  const openDetail = () =>
    navigation.navigate('StationDetail', { stationId: station.id });
  return (
    <>
      <SpringPressable
        aria-label={`${station.name}, ${subtitle}`}
        accessibilityHint={station.summary}
        onPress={openDetail}
        style={styles.row}
      >
        <ThumbnailRow
          title={station.name}
          subtitle={subtitle}
          imageUrl={station.imageUrl}
          fallbackIcon={SETTING_ICONS[station.setting]}
        />
        {isOnlyRow && <AppText variant="detail">{station.summary}</AppText>}
      </SpringPressable>
      {isOnlyRow && (
        <Button label={t('stations.openDetail')} onPress={openDetail} />
      )}
    </>
  );
}

interface StationListProps {
  stations: readonly StationSummary[];
  origin: Coordinates | null;
  emptyState: ReactElement;
}

export function StationList({
  stations,
  origin,
  emptyState,
}: StationListProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(useRefresh());
  const illustrationsNote = (
    <AppText variant="caption" isMuted style={styles.note}>
      {t('stations.illustrationsNote')}
    </AppText>
  );
  return (
    <FlatList
      // Another first station scrolls the list back to its top.
      key={stations[0]?.id}
      data={stations}
      renderItem={({ item }) => (
        <StationRow
          station={item}
          origin={origin}
          isOnlyRow={stations.length === 1}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        stations.some((station) => station.isImageIllustration)
          ? illustrationsNote
          : null
      }
      refreshControl={refreshControl}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg },
  row: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  note: { paddingVertical: SPACE.sm },
});

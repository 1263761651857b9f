import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { SwipeToDelete } from '../../components/DeleteControls';
import { EmptyState } from '../../components/EmptyState';
import { NotificationPermissionCard } from '../../components/NotificationPermissionCard';
import { ListScreen } from '../../components/Screen';
import { WarningCheckNote } from '../../components/warnings/WarningCheckNote';
import { getTripStatus } from '../../domain/tripSchedule';
import { useRefresh } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme/metrics';
import { TripCard } from './TripCard';

export const TripsScreen = observer(function TripsScreen({
  navigation,
}: ScreenProps<'Trips'>) {
  const { t } = useTranslation();
  const { clock, trips } = useStores();
  const refresh = useRefresh();
  const allTrips = trips.all;
  const statuses = allTrips.map((trip) => getTripStatus(trip, clock.now));
  const hasTrips = allTrips.length > 0;

  function addTrip(): void {
    if (trips.checkCapacity()) {
      navigation.navigate('TripEditor', {});
    }
  }

  return (
    <ListScreen
      title={t('trips.title')}
      onRefresh={hasTrips ? refresh : undefined}
      header={hasTrips && <WarningCheckNote />}
      footer={<Button label={t('trips.add')} icon="plus" onPress={addTrip} />}
      list={{
        data: allTrips,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item, index }) => (
          <View style={styles.item}>
            {statuses[index] !== statuses[index - 1] && (
              <SectionTitle>
                {t(`trips.statuses.${getTripStatus(item, clock.now)}`)}
              </SectionTitle>
            )}
            <SwipeToDelete
              feature="trips"
              name={item.title}
              deleteRecord={() => trips.deleteTrip(item.id)}
              onPress={() =>
                navigation.navigate('TripDetail', { tripId: item.id })
              }
            >
              {(onPress) => <TripCard trip={item} onPress={onPress} />}
            </SwipeToDelete>
          </View>
        ),
        ListEmptyComponent: (
          <EmptyState
            title={t('trips.empty.title')}
            message={t('trips.empty.message')}
          />
        ),
        ListFooterComponent:
          trips.watchedPlaces.length > 0 ? (
            <NotificationPermissionCard />
          ) : null,
      }}
    />
  );
});

const styles = StyleSheet.create({ item: { gap: SPACE.sm } });

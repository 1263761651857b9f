import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/Screen';
import { SwipeToRemove } from '../../components/SwipeToRemove';
import { WarningCheckNote } from '../../components/warnings/WarningCheckNote';
import type { Trip } from '../../domain/trip';
import { getTripStatus, type TripStatus } from '../../domain/tripSchedule';
import { useRefresh } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme/metrics';
import { DeleteTripDialog } from './DeleteTripDialog';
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
    if (trips.checkTripLimit()) {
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
          <TripListItem
            trip={item}
            section={
              statuses[index] === statuses[index - 1]
                ? undefined
                : statuses[index]
            }
          />
        ),
        ListEmptyComponent: (
          <EmptyState
            title={t('trips.empty.title')}
            message={t('trips.empty.message')}
          />
        ),
      }}
    />
  );
});

function TripListItem({
  trip,
  section,
}: {
  trip: Trip;
  /** Set for the first trip of each status. */
  section?: TripStatus;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <View style={styles.item}>
      {section && <SectionTitle>{t(`trips.statuses.${section}`)}</SectionTitle>}
      <View>
        <SwipeToRemove
          label={t('trips.delete.actionNamed', { title: trip.title })}
          onRemove={() => setIsConfirmingDeletion(true)}
        >
          {(isSwiped) => (
            <TripCard
              trip={trip}
              onPress={() => {
                if (!isSwiped) {
                  navigation.navigate('TripDetail', { tripId: trip.id });
                }
              }}
            />
          )}
        </SwipeToRemove>
        <DeleteTripDialog
          trip={trip}
          isVisible={isConfirmingDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ item: { gap: SPACE.sm } });

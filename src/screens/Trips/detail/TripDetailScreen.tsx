import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { SectionTitle } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListScreen } from '../../../components/Screen';
import { WarningCheckNote } from '../../../components/warnings/WarningCheckNote';
import type { Trip } from '../../../domain/trip';
import { getTripStatus, isStopPast } from '../../../domain/tripSchedule';
import { useRefresh } from '../../../hooks/useRemote';
import { useStores } from '../../../hooks/useStores';
import { joinParts } from '../../../i18n/formatter';
import type { ScreenProps } from '../../../navigation/routes';
import { SPACE } from '../../../theme/metrics';
import { ACTIVITY_ICONS } from '../activityIcons';
import { useTripFormatter } from '../useTripFormatter';
import { StopCard } from './StopCard';
import { TimelineItem } from './TimelineItem';
import { TripShareCard } from './TripShareCard';
import { useTripSnapshots } from './useTripSnapshots';

export const TripDetailScreen = observer(function TripDetailScreen({
  route,
}: ScreenProps<'TripDetail'>) {
  const trip = useStores().trips.getTrip(route.params.tripId);
  // The editor above this screen can delete the trip, and then closes both.
  return trip && <TripDetail trip={trip} />;
});

const TripDetail = observer(function TripDetail({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, trips } = useStores();
  const formatter = useTripFormatter();
  const refresh = useRefresh();
  const [shareStep, setShareStep] = useState<'idle' | 'loading' | 'capturing'>(
    'idle',
  );
  const { now } = clock;
  const hasStops = trip.stops.length > 0;

  function editTrip(): void {
    navigation.navigate('TripEditor', { tripId: trip.id });
  }

  async function shareTrip(): Promise<void> {
    setShareStep('loading');
    await trips.loadWeather(trip);
    setShareStep('capturing');
  }

  return (
    <>
      <ListScreen
        title={trip.title}
        subtitle={joinParts(
          formatter.formatSummary(trip),
          formatter.formatTiming(trip, now),
        )}
        onRefresh={hasStops ? refresh : undefined}
        actions={
          <IconButton
            icon="pencil-outline"
            label={t('trips.editor.editTitle')}
            onPress={editTrip}
          />
        }
        header={
          hasStops &&
          getTripStatus(trip, now) !== 'past' && <WarningCheckNote />
        }
        footer={
          hasStops ? (
            <Button
              label={t('trips.detail.share')}
              icon="share-variant-outline"
              isBusy={shareStep !== 'idle'}
              onPress={shareTrip}
            />
          ) : (
            <Button
              label={t('trips.editor.addStop')}
              icon="plus"
              onPress={editTrip}
            />
          )
        }
        list={{
          data: trip.stops,
          keyExtractor: ({ id }) => id,
          renderItem: ({ item, index }) => (
            <View style={styles.item}>
              {item.date !== trip.stops[index - 1]?.date && (
                <SectionTitle>
                  {formatter.formatLongDate(item.date)}
                </SectionTitle>
              )}
              <TimelineItem
                icon={ACTIVITY_ICONS[item.activity]}
                isPast={isStopPast(item, now)}
              >
                <StopCard stop={item} />
              </TimelineItem>
            </View>
          ),
          ListEmptyComponent: (
            <EmptyState
              icon="map-marker-plus-outline"
              title={t('trips.detail.noStops.title')}
              message={t('trips.detail.noStops.message')}
            />
          ),
          ListFooterComponent: <TripFootnote trip={trip} />,
        }}
      />
      {shareStep === 'capturing' && (
        <TripShareCard trip={trip} onFinish={() => setShareStep('idle')} />
      )}
    </>
  );
});

const TripFootnote = observer(function TripFootnote({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatAttribution, formatUpdated } = useTripFormatter();
  const { oldest } = useTripSnapshots(trip);
  return (
    oldest && (
      <AppText variant="caption" isMuted align="center">
        {t('trips.detail.uvNote')}
        {'\n'}
        {joinParts(
          formatUpdated(oldest.snapshot.fetchedAt, now),
          formatAttribution(oldest.snapshot),
        )}
      </AppText>
    )
  );
});

const styles = StyleSheet.create({ item: { gap: SPACE.sm } });

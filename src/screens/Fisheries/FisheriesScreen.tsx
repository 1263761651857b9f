import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NotificationPermissionNote } from '../../components/NotificationPermissionNote';
import { ListScreen } from '../../components/Screen';
import { SwipeToRemove } from '../../components/SwipeToRemove';
import { WarningCheckNote } from '../../components/warnings/WarningCheckNote';
import type { Spot } from '../../domain/spot';
import { useRefresh } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { DeleteSpotDialog } from './DeleteSpotDialog';
import { SpotCard } from './SpotCard';

export const FisheriesScreen = observer(function FisheriesScreen({
  navigation,
}: ScreenProps<'Fisheries'>) {
  const { t } = useTranslation();
  const { notifier, spots } = useStores();
  const refresh = useRefresh();
  const savedSpots = spots.all;
  const hasSpots = savedSpots.length > 0;

  function openEditor(): void {
    if (spots.checkCapacity()) {
      navigation.navigate('SpotEditor', {});
    }
  }

  return (
    <ListScreen
      title={t('common.services.fisheries')}
      subtitle={
        hasSpots
          ? t('fisheries.spotCount', { count: savedSpots.length })
          : undefined
      }
      onRefresh={hasSpots ? refresh : undefined}
      footer={
        <Button label={t('fisheries.add')} icon="plus" onPress={openEditor} />
      }
      header={hasSpots && <WarningCheckNote />}
      list={{
        data: savedSpots,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <DeletableSpot spot={item} />,
        ListEmptyComponent: (
          <EmptyState
            scene="sea"
            icon="fish"
            title={t('fisheries.empty.title')}
            message={t('fisheries.empty.message')}
          />
        ),
        ListFooterComponent:
          hasSpots && notifier.permission !== 'granted' ? (
            <Card>
              <NotificationPermissionNote />
            </Card>
          ) : null,
      }}
    />
  );
});

function DeletableSpot({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SwipeToRemove
        label={t('fisheries.delete.actionNamed', { name: spot.name })}
        onRemove={() => setIsConfirming(true)}
      >
        {(isSwiped) => (
          <SpotCard
            spot={spot}
            onPress={() => {
              if (!isSwiped) {
                navigation.navigate('SpotDetail', { spotId: spot.id });
              }
            }}
          />
        )}
      </SwipeToRemove>
      <DeleteSpotDialog
        spot={spot}
        isVisible={isConfirming}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

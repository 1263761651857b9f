import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SwipeToDelete } from '../../components/DeleteControls';
import { EmptyState } from '../../components/EmptyState';
import { NotificationPermissionCard } from '../../components/NotificationPermissionCard';
import { ListScreen } from '../../components/Screen';
import { WarningCheckNote } from '../../components/warnings/WarningCheckNote';
import { useRefresh } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { SpotCard } from './SpotCard';

export const FisheriesScreen = observer(function FisheriesScreen({
  navigation,
}: ScreenProps<'Fisheries'>) {
  const { t } = useTranslation();
  const { spots } = useStores();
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
        renderItem: ({ item }) => (
          <SwipeToDelete
            feature="fisheries"
            name={item.name}
            deleteRecord={() => spots.deleteSpot(item.id)}
            onPress={() =>
              navigation.navigate('SpotDetail', { spotId: item.id })
            }
          >
            {(onPress) => <SpotCard spot={item} onPress={onPress} />}
          </SwipeToDelete>
        ),
        ListEmptyComponent: (
          <EmptyState
            scene="sea"
            icon="fish"
            title={t('fisheries.empty.title')}
            message={t('fisheries.empty.message')}
          />
        ),
        ListFooterComponent: hasSpots ? <NotificationPermissionCard /> : null,
      }}
    />
  );
});

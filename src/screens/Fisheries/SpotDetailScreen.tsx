import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { WarningCheckNote } from '../../components/warnings/WarningCheckNote';
import { WarningRow } from '../../components/warnings/WarningRow';
import { SnapshotView } from '../../components/weather/SnapshotView';
import { useRefresh, useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../i18n/formatter';
import type { ScreenProps } from '../../navigation/routes';
import { getRemoteData } from '../../stores/RemoteCache';
import { SpotSources } from './SpotSources';
import { SpotWeather } from './SpotWeather';
import { useSpotFormatter } from './useSpotFormatter';

const SKELETON = (
  <>
    <SkeletonCard bodyHeight={52} />
    <SkeletonCard bodyHeight={176} />
    <SkeletonCard bodyHeight={176} />
  </>
);

export const SpotDetailScreen = observer(function SpotDetailScreen({
  navigation,
  route,
}: ScreenProps<'SpotDetail'>) {
  const { t } = useTranslation();
  const { clock, spots, warnings } = useStores();
  const { formatSpotDescription, formatUpdated } = useSpotFormatter();
  const refresh = useRefresh();
  const spot = spots.getSpot(route.params.spotId);
  const state = useSnapshot(spot);
  if (!spot) {
    return (
      <Screen title={t('common.services.fisheries')}>
        <EmptyState
          scene="sea"
          icon="map-marker-question-outline"
          title={t('fisheries.notFound.title')}
          message={t('fisheries.notFound.message')}
        />
      </Screen>
    );
  }

  const snapshot = getRemoteData(state);
  return (
    <Screen
      title={spot.name}
      subtitle={joinParts(
        formatSpotDescription(spot),
        state.status === 'offline' && t('common.time.offline'),
        snapshot && formatUpdated(snapshot.fetchedAt, clock.now),
      )}
      onRefresh={refresh}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('fisheries.editor.editTitle')}
          onPress={() => navigation.navigate('SpotEditor', { spotId: spot.id })}
        />
      }
    >
      <WarningCheckNote />
      <SnapshotView state={state} skeleton={SKELETON}>
        {(data) => <SpotWeather spot={spot} snapshot={data} />}
      </SnapshotView>
      {/* No "no warnings" note: beside a sea forecast it would read as an all-clear. */}
      {warnings
        .findActive({ townshipCode: spot.townshipCode })
        .map((warning) => (
          <WarningRow key={warning.id} warning={warning} />
        ))}
      {snapshot && <SpotSources spot={spot} snapshot={snapshot} />}
    </Screen>
  );
});

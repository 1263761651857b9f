import { observer } from 'mobx-react-lite';
import { Card, Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { WarningBadge } from '../../components/warnings/WarningBadge';
import {
  OutdatedNote,
  SnapshotView,
} from '../../components/weather/SnapshotView';
import type { Spot } from '../../domain/spot';
import { findSpotCaution } from '../../domain/spotCaution';
import { useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { RADIUS } from '../../theme/metrics';
import { CautionNote } from './SpotCaution';
import { AirConditions, DISC_SIZE, SpotHeader } from './SpotHeader';
import { SpotMetrics } from './SpotMetrics';
import { useSpotFormatter } from './useSpotFormatter';

export const SpotCard = observer(function SpotCard({
  spot,
  onPress,
}: {
  spot: Spot;
  onPress: () => void;
}) {
  const { now } = useStores().clock;
  const { formatSpotDescription } = useSpotFormatter();
  const state = useSnapshot(spot.position);
  const texts = { title: spot.name, subtitle: formatSpotDescription(spot) };
  // A failed card holds the Retry button, so only its first row opens the spot.
  const hasFailed = state.status === 'failed';

  const skeleton = (
    <>
      <SpotHeader {...texts}>
        <Skeleton width={DISC_SIZE} height={DISC_SIZE} radius={RADIUS.pill} />
        <Skeleton width={46} height={30} />
      </SpotHeader>
      <Divider />
      <Skeleton height={40} />
    </>
  );
  return (
    <Card onPress={hasFailed ? undefined : onPress}>
      {hasFailed && (
        <>
          <ListRow {...texts} onPress={onPress} />
          <Divider />
        </>
      )}
      <SnapshotView state={state} skeleton={skeleton} isInline>
        {(snapshot) => {
          const caution = findSpotCaution(spot, snapshot, now);
          return (
            <>
              <SpotHeader {...texts}>
                <AirConditions position={spot.position} snapshot={snapshot} />
              </SpotHeader>
              <Divider />
              <SpotMetrics snapshot={snapshot} />
              {caution && <CautionNote caution={caution} />}
            </>
          );
        }}
      </SnapshotView>
      <WarningBadge townshipCode={spot.position.townshipCode} />
      <OutdatedNote state={state} />
    </Card>
  );
});

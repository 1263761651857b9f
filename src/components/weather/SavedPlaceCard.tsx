import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { Coordinates } from '../../domain/coordinates';
import type { WeatherSnapshot } from '../../domain/weather';
import { useSnapshot } from '../../hooks/useRemote';
import { getRemoteData } from '../../stores/RemoteCache';
import { Card, Divider } from '../Card';
import { ListRow } from '../ListRow';
import { Skeleton } from '../Skeleton';
import { WarningBadge } from '../warnings/WarningBadge';
import { OutdatedNote, SnapshotView } from './SnapshotView';
import { SummaryRow } from './SummaryRow';
import {
  CurrentWeatherSummary,
  WeatherSummarySkeleton,
} from './WeatherSummary';

interface SavedPlaceCardProps {
  title: string;
  subtitle: string;
  place: Coordinates & { townshipCode: string };
  onPress: () => void;
  /** Shown where the warning badge would be, while there is no warning. */
  renderRemark?: (snapshot: WeatherSnapshot) => ReactNode;
  /** The values below the header. */
  children: (snapshot: WeatherSnapshot) => ReactNode;
}

/** A school or a spot in its list. It fetches the place's weather while mounted. */
export const SavedPlaceCard = observer(function SavedPlaceCard({
  place,
  onPress,
  renderRemark,
  children,
  ...texts
}: SavedPlaceCardProps) {
  const state = useSnapshot(place);
  const snapshot = getRemoteData(state);
  // A failed card holds the Retry button, so only its first row opens the place.
  const hasFailed = state.status === 'failed';
  const skeleton = (
    <>
      <SummaryRow {...texts}>
        <WeatherSummarySkeleton />
      </SummaryRow>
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
        {(data) => (
          <>
            <SummaryRow {...texts}>
              <CurrentWeatherSummary position={place} snapshot={data} />
            </SummaryRow>
            <Divider />
            {children(data)}
          </>
        )}
      </SnapshotView>
      <WarningBadge
        townshipCode={place.townshipCode}
        fallback={snapshot && renderRemark?.(snapshot)}
      />
      <OutdatedNote state={state} />
    </Card>
  );
});

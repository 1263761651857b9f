import { observer } from 'mobx-react-lite';
import { SavedPlaceCard } from '../../components/weather/SavedPlaceCard';
import type { Spot } from '../../domain/spot';
import { findSpotCaution } from '../../domain/spotCaution';
import { useStores } from '../../hooks/useStores';
import { CautionNote } from './SpotCaution';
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
  return (
    <SavedPlaceCard
      title={spot.name}
      subtitle={formatSpotDescription(spot)}
      place={spot}
      onPress={onPress}
    >
      {(snapshot) => {
        const caution = findSpotCaution(spot, snapshot, now);
        return (
          <>
            <SpotMetrics snapshot={snapshot} />
            {caution && <CautionNote caution={caution} />}
          </>
        );
      }}
    </SavedPlaceCard>
  );
});

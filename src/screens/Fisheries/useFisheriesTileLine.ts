import { useTranslation } from 'react-i18next';
import { findNextTide } from '../../domain/marine';
import type { Spot } from '../../domain/spot';
import { findSpotCaution } from '../../domain/spotCaution';
import { isSnapshotStale, type WeatherSnapshot } from '../../domain/weather';
import { useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { useWarningTileLine } from '../../hooks/useWarningTileLine';
import { joinParts } from '../../i18n/formatter';
import { getRemoteData } from '../../stores/RemoteCache';
import { formatWaveHeight, useSpotFormatter } from './useSpotFormatter';

/** The spot under the most severe warning, else the first spot's conditions. */
export function useFisheriesTileLine(): string {
  const { t } = useTranslation();
  const { clock, spots } = useStores();
  const { formatCondition, formatTemperature, formatTideEvent } =
    useSpotFormatter();
  const savedSpots = spots.all;
  const warningLine = useWarningTileLine(savedSpots);
  const [firstSpot = null] = savedSpots;
  const firstSnapshot = getRemoteData(useSnapshot(firstSpot));

  function formatConditions(spot: Spot, snapshot: WeatherSnapshot): string {
    const caution = findSpotCaution(spot, snapshot, clock.now);
    const remark = caution && t(`fisheries.cautions.${caution.kind}.short`);
    if (spot.type === 'land' || snapshot.waveM === null) {
      return joinParts(
        formatTemperature(snapshot.tempC),
        remark ?? formatCondition(snapshot.condition),
      );
    }
    const nextTide = findNextTide(snapshot.tides, clock.now);
    return joinParts(
      t('fisheries.metrics.wavesOf', {
        height: formatWaveHeight(snapshot.waveM),
      }),
      remark ?? (nextTide && formatTideEvent(nextTide)),
    );
  }

  if (!firstSpot) {
    return t('fisheries.tileEmpty');
  }
  const status =
    firstSnapshot && !isSnapshotStale(firstSnapshot, clock.now)
      ? formatConditions(firstSpot, firstSnapshot)
      : t('fisheries.spotCount', { count: savedSpots.length });
  return warningLine ?? `${firstSpot.name}\n${status}`;
}

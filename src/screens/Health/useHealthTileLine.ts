import { useTranslation } from 'react-i18next';
import {
  buildHealthOutlook,
  getOutlookCoverage,
  listUpcomingRisks,
} from '../../domain/healthOutlook';
import { isSnapshotStale } from '../../domain/weather';
import { useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { getRemoteData } from '../../stores/RemoteCache';
import { useHealthFormatter } from './useHealthFormatter';

const NO_RISK_KEYS = {
  complete: 'health.tile.allLow',
  partial: 'health.tile.allKnownLow',
  none: 'health.tile.idle',
} as const;

export function useHealthTileLine(): string {
  const { t } = useTranslation();
  const { clock, health, place } = useStores();
  const { formatValue } = useHealthFormatter();
  const snapshot = getRemoteData(useSnapshot(place.current));
  if (!snapshot || isSnapshotStale(snapshot, clock.now)) {
    return t('health.tile.idle');
  }

  const outlook = buildHealthOutlook(snapshot, health.preferences, clock.now);
  const [risk] = listUpcomingRisks(outlook, clock.now);
  if (!risk) {
    return t(NO_RISK_KEYS[getOutlookCoverage(outlook)]);
  }
  const { concern, period, value } = risk;
  const summary = t(`health.tile.${period}`, {
    risk: t(`health.tile.risks.${concern}`, {
      value: formatValue(concern, value),
    }),
  });
  return `${summary}\n${t(`health.tile.actions.${concern}`)}`;
}

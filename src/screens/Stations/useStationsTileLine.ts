import { useTranslation } from 'react-i18next';
import { getDistanceKm } from '../../domain/coordinates';
import { sortStationsByDistance } from '../../domain/station';
import { useLanguage } from '../../hooks/useLanguage';
import { useRemote } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { formatDistance } from '../../i18n/formatter';
import { getRemoteData } from '../../stores/RemoteCache';

/** The station nearest to the Home place. */
export function useStationsTileLine(): string {
  const { t } = useTranslation();
  const { content, place } = useStores();
  const stations = getRemoteData(useRemote(content.stations, useLanguage()));
  const [station] = sortStationsByDistance(stations ?? [], place.current);
  if (!station || !place.current) {
    return t('stations.tileFallback');
  }
  const distance = formatDistance(getDistanceKm(place.current, station));
  return `${station.name}\n${t('weather.sourceDistance', { distance })}`;
}

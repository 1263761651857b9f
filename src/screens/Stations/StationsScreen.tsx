import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { useHasMap } from '../../components/map/BaseMap';
import { ClusteredMap } from '../../components/map/ClusteredMap';
import { MapLayout } from '../../components/map/MapLayout';
import { BackButton } from '../../components/ScreenFrame';
import { SearchField } from '../../components/TextField';
import {
  searchStations,
  sortStationsByDistance,
  type StationSummary,
} from '../../domain/station';
import { useLatestList } from '../../hooks/useContent';
import { useStores } from '../../hooks/useStores';
import type { MapRegion } from '../../services/map';
import { getRemoteData } from '../../stores/RemoteCache';
import { SETTING_ICONS } from './stationIcons';
import { StationPanel } from './StationPanel';

/** Includes Kinmen, and leaves Matsu clear of the search field. */
const NETWORK_REGION: MapRegion = {
  lat: 24.45,
  lon: 120.2,
  latDelta: 5.9,
  lonDelta: 4.8,
};
const NO_STATIONS: StationSummary[] = [];

export const StationsScreen = observer(function StationsScreen() {
  const { t } = useTranslation();
  const { content, place } = useStores();
  const hasMap = useHasMap();
  const state = useLatestList(content.stations);
  const [query, setQuery] = useState('');
  const [isListExpanded, setIsListExpanded] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [region, setRegion] = useState(NETWORK_REGION);

  const stations = getRemoteData(state) ?? NO_STATIONS;
  const isSearching = query.trim() !== '';
  const isEmpty = state.status !== 'loading' && stations.length === 0;
  const isListOnly = isSearching || isEmpty || !hasMap;
  const isExpanded = isListOnly || isListExpanded;
  const selection = stations.filter(({ id }) => selectedIds.includes(id));
  const isSelectionShown = selection.length > 0 && !isSearching;

  function renderAction(): ReactNode {
    if (isListOnly) {
      return null;
    }
    if (isSelectionShown) {
      return (
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => setSelectedIds([])}
        />
      );
    }
    return (
      <IconButton
        icon={isListExpanded ? 'map-outline' : 'format-list-bulleted'}
        label={t(isListExpanded ? 'stations.showMap' : 'stations.showList')}
        onPress={() => setIsListExpanded(!isListExpanded)}
      />
    );
  }

  return (
    <MapLayout
      isPanelExpanded={isExpanded}
      header={
        <SearchField
          label={t('stations.search')}
          query={query}
          onChangeQuery={setQuery}
          leading={<BackButton />}
        />
      }
      map={
        <ClusteredMap
          accessibilityLabel={t('stations.map')}
          initialRegion={region}
          onRegionChange={setRegion}
          points={stations}
          getLabel={({ name }) => name}
          getIcon={({ setting }) => SETTING_ICONS[setting]}
          selectedPoint={selection[0]}
          onSelect={(points) => setSelectedIds(points.map(({ id }) => id))}
          onPress={() => setSelectedIds([])}
        />
      }
    >
      <StationPanel
        state={state}
        stations={sortStationsByDistance(
          isSelectionShown ? selection : searchStations(stations, query),
          place.current,
        )}
        origin={place.current}
        query={query.trim()}
        isExpanded={isExpanded}
        action={renderAction()}
      />
    </MapLayout>
  );
});

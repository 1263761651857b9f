import { observer } from 'mobx-react-lite';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { LoadFailure } from '../../components/LoadFailure';
import { ClusteredMap } from '../../components/map/ClusteredMap';
import { MapLayout } from '../../components/map/MapLayout';
import { createRegion } from '../../components/map/region';
import type { Coordinates } from '../../domain/coordinates';
import {
  DEFAULT_RADIUS_KM,
  getWiderRadiusKm,
  listNearbyPlaces,
  type NearbyMedicalPlace,
} from '../../domain/medical';
import { useRemote } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { formatDistance, formatNumber, joinParts } from '../../i18n/formatter';
import type { MapRegion, MapViewHandle } from '../../services/map';
import { getRemoteData } from '../../stores/RemoteCache';
import { SPACE } from '../../theme/metrics';
import { CATEGORY_ICONS } from './icons';
import {
  PanelHeader,
  PanelMessage,
  PanelSkeleton,
  ResultsPanel,
} from './MedicalPanel';
import { MedicalPlaceList } from './MedicalPlaceList';

const SELECTION_RADIUS_KM = 0.5;
const HEADER_OFFSET_RATIO = 0.16;

interface MedicalSearchProps {
  origin: Coordinates;
  isUserPosition: boolean;
  header: ReactNode;
}

/** The map and the list of the places around one `origin`. */
export const MedicalSearch = observer(function MedicalSearch({
  origin,
  isUserPosition,
  header,
}: MedicalSearchProps) {
  const { t } = useTranslation();
  const { medical } = useStores();
  const mapRef = useRef<MapViewHandle>(null);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const searchKey = medical.getSearchKey(origin, radiusKm);
  const state = useRemote(medical.searches, searchKey);
  const fetchedPlaces = getRemoteData(state);
  const places = useMemo(
    () => listNearbyPlaces(fetchedPlaces ?? [], origin, radiusKm),
    [fetchedPlaces, origin, radiusKm],
  );
  const selectedPlaces = places.filter(({ id }) => selectedIds.includes(id));
  const widerRadiusKm = getWiderRadiusKm(radiusKm);
  const radius = formatDistance(radiusKm);

  function showPlace(place: NearbyMedicalPlace): void {
    setSelectedIds([place.id]);
    mapRef.current?.animateToRegion(createRegion(place, SELECTION_RADIUS_KM));
  }

  function widenSearch(newRadiusKm: number): void {
    setRadiusKm(newRadiusKm);
    mapRef.current?.animateToRegion(createSearchRegion(origin, newRadiusKm));
  }

  function renderPanel(): ReactNode {
    if (searchKey === null) {
      return (
        <EmptyPanel
          title={t('medical.noCategory')}
          message={t('medical.noCategoryText')}
        />
      );
    }
    if (state.status === 'loading') {
      return <PanelSkeleton />;
    }
    if (state.status === 'failed') {
      return (
        <PanelMessage>
          <LoadFailure errorCode={state.errorCode} isInline />
        </PanelMessage>
      );
    }
    if (places.length === 0) {
      return (
        <EmptyPanel
          title={t('medical.empty', { radius })}
          message={t(
            widerRadiusKm ? 'medical.emptyText' : 'medical.emptyAtLimitText',
          )}
        >
          {widerRadiusKm !== null && (
            <Button
              label={t('medical.widen', {
                radius: formatDistance(widerRadiusKm),
              })}
              icon="map-marker-radius-outline"
              onPress={() => widenSearch(widerRadiusKm)}
            />
          )}
        </EmptyPanel>
      );
    }
    if (selectedPlaces.length > 0) {
      return (
        <View style={styles.selection}>
          <PanelHeader
            title={
              selectedPlaces.length === 1
                ? t('medical.selected')
                : t('medical.sharedAddress', { total: selectedPlaces.length })
            }
          >
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={() => setSelectedIds([])}
            />
          </PanelHeader>
          <MedicalPlaceList places={selectedPlaces} showsPhone />
        </View>
      );
    }
    const title = joinParts(
      t('medical.count', { total: formatNumber(places.length), radius }),
      state.status === 'offline' && t('common.time.offline'),
    );
    return <ResultsPanel title={title} places={places} onSelect={showPlace} />;
  }

  return (
    <MapLayout
      header={header}
      map={
        <ClusteredMap
          ref={mapRef}
          accessibilityLabel={t('medical.title')}
          initialRegion={createSearchRegion(origin, DEFAULT_RADIUS_KM)}
          points={places}
          getLabel={({ name }) => name}
          getIcon={({ category }) => CATEGORY_ICONS[category]}
          selectedPoint={selectedPlaces[0]}
          userPosition={isUserPosition ? origin : null}
          onSelect={(points) => setSelectedIds(points.map(({ id }) => id))}
          onPress={() => setSelectedIds([])}
        />
      }
    >
      {renderPanel()}
    </MapLayout>
  );
});

/** Centres `origin` in the part of the map that the floating header leaves visible. */
function createSearchRegion(origin: Coordinates, radiusKm: number): MapRegion {
  const region = createRegion(origin, radiusKm);
  return { ...region, lat: region.lat + region.latDelta * HEADER_OFFSET_RATIO };
}

function EmptyPanel({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <PanelMessage>
      <View>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText isMuted>{message}</AppText>
      </View>
      {children}
    </PanelMessage>
  );
}

const styles = StyleSheet.create({
  selection: { flexShrink: 1, paddingVertical: SPACE.sm },
});

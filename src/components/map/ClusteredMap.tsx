import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { MapMarker, MapViewHandle } from '../../services/map';
import type { IconName } from '../Icon';
import { BaseMap, useHasMap, type BaseMapProps } from './BaseMap';
import { getClusterIndex, type Cluster, type MapPoint } from './clusterIndex';
import { ClusterBubble, Pin, PointDisc } from './markerViews';
import { getZoom, zoomRegion } from './region';

const NO_POINTS: never[] = [];

interface ClusteredMapProps<Point extends MapPoint> extends Omit<
  BaseMapProps,
  'markers'
> {
  /** Each new array is indexed again, so it must be a constant or memoized, and not observable. */
  points: readonly Point[];
  getLabel: (point: Point) => string;
  getIcon: (point: Point) => IconName;
  /** Drawn as a pin, also while a cluster covers it. */
  selectedPoint?: Point | null;
  /** One point, or several that share an address. */
  onSelect: (points: Point[]) => void;
}

export function ClusteredMap<Point extends MapPoint>({
  ref,
  points,
  getLabel,
  getIcon,
  selectedPoint,
  onSelect,
  onRegionChange,
  ...mapProps
}: ClusteredMapProps<Point>): ReactElement {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const [region, setRegion] = useState(mapProps.initialRegion);
  const zoom = getZoom(region, useWindowDimensions().width);
  const index = getClusterIndex<Point>(useHasMap() ? points : NO_POINTS);
  const visibleItems = index.findVisibleItems(region, zoom);

  useImperativeHandle(ref, () => ({
    animateToRegion: (target) => mapRef.current?.animateToRegion(target),
  }));

  function openCluster(cluster: Cluster): void {
    const expansionZoom = index.getExpansionZoom(cluster);
    if (expansionZoom === null) {
      onSelect(index.listPoints(cluster));
    } else {
      const zoomChange = Math.max(expansionZoom - zoom, 1);
      mapRef.current?.animateToRegion(zoomRegion(region, cluster, zoomChange));
    }
  }

  function createClusterMarker(cluster: Cluster): MapMarker {
    return {
      id: `cluster/${cluster.clusterId}/${cluster.pointCount}`,
      lat: cluster.lat,
      lon: cluster.lon,
      view: <ClusterBubble count={cluster.pointCount} />,
      anchor: 'center',
      accessibilityLabel: t('map.cluster', { count: cluster.pointCount }),
      onPress: () => openCluster(cluster),
    };
  }

  function createPointMarker(point: Point): MapMarker {
    const icon = getIcon(point);
    const isSelected = point.id === selectedPoint?.id;
    return {
      id: `${isSelected ? 'pin' : 'point'}/${point.id}/${icon}`,
      lat: point.lat,
      lon: point.lon,
      view: isSelected ? <Pin icon={icon} /> : <PointDisc icon={icon} />,
      anchor: isSelected ? 'bottom' : 'center',
      accessibilityLabel: getLabel(point),
      onPress: () => onSelect([point]),
    };
  }

  const markerPoints = [
    ...visibleItems.points.filter(({ id }) => id !== selectedPoint?.id),
    ...(selectedPoint ? [selectedPoint] : []),
  ];
  return (
    <BaseMap
      {...mapProps}
      ref={mapRef}
      markers={[
        ...visibleItems.clusters.map(createClusterMarker),
        ...markerPoints.map(createPointMarker),
      ]}
      onRegionChange={(changedRegion) => {
        setRegion(changedRegion);
        onRegionChange?.(changedRegion);
      }}
    />
  );
}

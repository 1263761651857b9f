import Supercluster from 'supercluster';
import type { Coordinates } from '../../domain/coordinates';
import type { MapRegion } from '../../services/map';
import { TILE_SIZE } from './region';

const CLUSTER_RADIUS_POINTS = 60;
const MIN_ZOOM = 4;
/** Points that are still clustered here share a building and never separate. */
const MAX_ZOOM = 18;
/** Markers within a quarter of a screen outside the region are ready for a pan. */
const QUERY_SPAN_RATIO = 0.75;

export interface MapPoint extends Coordinates {
  id: string;
}

export interface Cluster extends Coordinates {
  clusterId: number;
  pointCount: number;
}

export interface VisibleItems<Point extends MapPoint> {
  clusters: Cluster[];
  points: Point[];
}

export class ClusterIndex<Point extends MapPoint> {
  private readonly index = new Supercluster<{ point: Point }, {}>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  });

  constructor(points: readonly Point[]) {
    this.index.load(
      points.map((point) => ({
        type: 'Feature',
        properties: { point },
        geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
      })),
    );
  }

  findVisibleItems(region: MapRegion, zoom: number): VisibleItems<Point> {
    const latSpan = region.latDelta * QUERY_SPAN_RATIO;
    const lonSpan = region.lonDelta * QUERY_SPAN_RATIO;
    const features = this.index.getClusters(
      [
        region.lon - lonSpan,
        region.lat - latSpan,
        region.lon + lonSpan,
        region.lat + latSpan,
      ],
      Math.min(Math.round(zoom), MAX_ZOOM),
    );

    const items: VisibleItems<Point> = { clusters: [], points: [] };
    for (const { properties, geometry } of features) {
      if ('point' in properties) {
        items.points.push(properties.point);
      } else {
        const [lon, lat] = geometry.coordinates as [number, number];
        items.clusters.push({
          clusterId: properties.cluster_id,
          pointCount: properties.point_count,
          lat,
          lon,
        });
      }
    }
    return items;
  }

  /** The zoom at which `cluster` splits, or null when it never does. */
  getExpansionZoom(cluster: Cluster): number | null {
    const zoom = this.index.getClusterExpansionZoom(cluster.clusterId);
    return zoom > MAX_ZOOM ? null : zoom;
  }

  listPoints(cluster: Cluster): Point[] {
    return this.index
      .getLeaves(cluster.clusterId, Infinity)
      .map(({ properties }) => properties.point);
  }
}

const indexByPoints = new WeakMap<object, unknown>();

/** Builds the index on the first call for an array, and keeps it as long as the array lives. */
export function getClusterIndex<Point extends MapPoint>(
  points: readonly Point[],
): ClusterIndex<Point> {
  if (!indexByPoints.has(points)) {
    indexByPoints.set(points, new ClusterIndex(points));
  }
  return indexByPoints.get(points) as ClusterIndex<Point>;
}

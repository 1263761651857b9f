import pointInPolygon from 'point-in-polygon-hao';
import type { Coordinates } from './coordinates';
import {
  getTownshipPolygons,
  type Ring,
  type TownshipPolygon,
} from './townshipBoundaries';
import { getTownship, type Township } from './townships';

// The server covers the same waters. Kinmen and Matsu, whose codes start with
// 09, get a narrow band because the mainland is next to them.
const COASTAL_WATERS_KM = 60;
const KINMEN_MATSU_WATERS_KM = 5;
const KM_PER_DEGREE = 111.2;
/** A lower bound for both axes at Taiwan's latitudes. */
const MIN_KM_PER_DEGREE = 98;

/**
 * The township that contains `point`, the nearest one for a point in coastal
 * waters, or null outside Taiwan.
 */
export function findTownshipAt(point: Coordinates): Township | null {
  const polygon = findContainingPolygon(point) ?? findNearestPolygon(point);
  return polygon ? getTownship(polygon.townshipCode) : null;
}

function findContainingPolygon(
  point: Coordinates,
): TownshipPolygon | undefined {
  return getTownshipPolygons().find(
    (polygon) =>
      isWithinBounds(point, polygon, 0) &&
      // The library returns 0 for a point on an edge.
      pointInPolygon([point.lon, point.lat], polygon.rings) !== false,
  );
}

function findNearestPolygon(point: Coordinates): TownshipPolygon | undefined {
  let nearestPolygon: TownshipPolygon | undefined;
  let nearestDistanceKm = Infinity;
  for (const polygon of getTownshipPolygons()) {
    const limitKm = Math.min(
      nearestDistanceKm,
      polygon.townshipCode.startsWith('09')
        ? KINMEN_MATSU_WATERS_KM
        : COASTAL_WATERS_KM,
    );
    if (isWithinBounds(point, polygon, limitKm / MIN_KM_PER_DEGREE)) {
      const distanceKm = getRingDistanceKm(point, polygon.rings[0]);
      if (distanceKm <= limitKm) {
        nearestPolygon = polygon;
        nearestDistanceKm = distanceKm;
      }
    }
  }
  return nearestPolygon;
}

function isWithinBounds(
  { lat, lon }: Coordinates,
  polygon: TownshipPolygon,
  marginDegrees: number,
): boolean {
  return (
    lon >= polygon.west - marginDegrees &&
    lon <= polygon.east + marginDegrees &&
    lat >= polygon.south - marginDegrees &&
    lat <= polygon.north + marginDegrees
  );
}

/** Measures on a plane whose origin is `point`. */
function getRingDistanceKm(point: Coordinates, ring: Ring): number {
  const lonScale = Math.cos((point.lat * Math.PI) / 180);
  let minDistanceDegrees = Infinity;
  ring.forEach((end, index) => {
    const start = ring[index - 1] ?? end;
    const x = (start[0] - point.lon) * lonScale;
    const y = start[1] - point.lat;
    const deltaX = (end[0] - start[0]) * lonScale;
    const deltaY = end[1] - start[1];
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const projection =
      squaredLength === 0 ? 0 : -(x * deltaX + y * deltaY) / squaredLength;
    const fraction = Math.max(0, Math.min(1, projection));
    minDistanceDegrees = Math.min(
      minDistanceDegrees,
      Math.hypot(x + fraction * deltaX, y + fraction * deltaY),
    );
  });
  return minDistanceDegrees * KM_PER_DEGREE;
}

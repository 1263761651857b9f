import type { Coordinates } from '../../domain/coordinates';
import type { MapRegion } from '../../services/map';

const KM_PER_DEGREE_LAT = 111.2;
const WORLD_WIDTH_DEGREES = 360;

/** The width in points of the whole world at zoom 0. */
export const TILE_SIZE = 256;

/** The main island and Penghu. */
export const TAIWAN_REGION: MapRegion = {
  lat: 23.65,
  lon: 120.8,
  latDelta: 3.9,
  lonDelta: 2.9,
};

/** The smallest region that shows `radiusKm` in every direction from `center`. */
export function createRegion(center: Coordinates, radiusKm: number): MapRegion {
  const latDelta = (2 * radiusKm) / KM_PER_DEGREE_LAT;
  return {
    lat: center.lat,
    lon: center.lon,
    latDelta,
    lonDelta: latDelta / Math.cos((center.lat * Math.PI) / 180),
  };
}

/** The fractional web-map zoom at which `region` fills `mapWidth` points. */
export function getZoom(region: MapRegion, mapWidth: number): number {
  return Math.log2(
    (WORLD_WIDTH_DEGREES * mapWidth) / (TILE_SIZE * region.lonDelta),
  );
}

/** Moves `region` to `center` and halves its span `zoomChange` times. */
export function zoomRegion(
  region: MapRegion,
  center: Coordinates,
  zoomChange: number,
): MapRegion {
  const scale = 2 ** zoomChange;
  return {
    lat: center.lat,
    lon: center.lon,
    latDelta: region.latDelta / scale,
    lonDelta: region.lonDelta / scale,
  };
}

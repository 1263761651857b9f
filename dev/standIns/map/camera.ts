import type { Coordinates } from '../../../src/domain/coordinates';
import type { MapRegion } from '../../../src/services/map';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The projected centre of the view, and screen points per projected unit. */
export interface Camera extends Point {
  scale: number;
}

// Projected values stay near the origin because browsers draw SVG in single precision.
const ORIGIN: Coordinates = { lat: 24, lon: 121 };
const UNITS_PER_DEGREE_LAT = 1000;
const UNITS_PER_DEGREE_LON =
  UNITS_PER_DEGREE_LAT * Math.cos((ORIGIN.lat * Math.PI) / 180);

const MIN_SCALE = 0.04;
const MAX_SCALE = 400;

export function project({ lat, lon }: Coordinates): Point {
  return {
    x: (lon - ORIGIN.lon) * UNITS_PER_DEGREE_LON,
    y: (ORIGIN.lat - lat) * UNITS_PER_DEGREE_LAT,
  };
}

function unproject({ x, y }: Point): Coordinates {
  return {
    lat: ORIGIN.lat - y / UNITS_PER_DEGREE_LAT,
    lon: ORIGIN.lon + x / UNITS_PER_DEGREE_LON,
  };
}

function clampScale(scale: number): number {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

export function fitCamera(region: MapRegion, size: Size): Camera {
  const scale = Math.min(
    size.width / (region.lonDelta * UNITS_PER_DEGREE_LON),
    size.height / (region.latDelta * UNITS_PER_DEGREE_LAT),
  );
  return { ...project(region), scale: clampScale(scale) };
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  return {
    ...unproject(camera),
    latDelta: size.height / camera.scale / UNITS_PER_DEGREE_LAT,
    lonDelta: size.width / camera.scale / UNITS_PER_DEGREE_LON,
  };
}

export function toScreenPoint(
  coordinates: Coordinates,
  camera: Camera,
  size: Size,
): Point {
  const { x, y } = project(coordinates);
  return {
    x: (x - camera.x) * camera.scale + size.width / 2,
    y: (y - camera.y) * camera.scale + size.height / 2,
  };
}

export function toCoordinates(
  screenPoint: Point,
  camera: Camera,
  size: Size,
): Coordinates {
  return unproject({
    x: camera.x + (screenPoint.x - size.width / 2) / camera.scale,
    y: camera.y + (screenPoint.y - size.height / 2) / camera.scale,
  });
}

/** Zooms by `zoomRatio` and brings what was at screen point `from` to `to`. */
export function moveCamera(
  camera: Camera,
  size: Size,
  { from, to, zoomRatio }: { from: Point; to: Point; zoomRatio: number },
): Camera {
  const anchor = project(toCoordinates(from, camera, size));
  const scale = clampScale(camera.scale * zoomRatio);
  return {
    x: anchor.x - (to.x - size.width / 2) / scale,
    y: anchor.y - (to.y - size.height / 2) / scale,
    scale,
  };
}

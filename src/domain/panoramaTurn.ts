import type { ViewDirection } from './panoramaMessages';

const DEGREES_PER_RADIAN = 180 / Math.PI;
/** A longer gap means that the sensor paused, and its rate did not hold throughout. */
const MAX_SAMPLE_INTERVAL_MS = 100;

/**
 * The turn of a phone held upright. `x` and `y` are radians per second around
 * its right and up axes, counterclockwise, so a turn to the right has a negative `y`.
 */
export function integrateRotation(
  { x, y }: { x: number; y: number },
  intervalMs: number,
): ViewDirection {
  const seconds =
    Math.min(Math.max(intervalMs, 0), MAX_SAMPLE_INTERVAL_MS) / 1000;
  return {
    yawDeg: -y * seconds * DEGREES_PER_RADIAN,
    pitchDeg: x * seconds * DEGREES_PER_RADIAN,
  };
}

import { area, curveMonotoneX, line } from 'd3-shape';

export interface Position {
  x: number;
  /** Null where the value is missing. */
  y: number | null;
}

export interface ValueAxis {
  /** The value at the baseline, which has no label. */
  min: number;
  max: number;
  ticks: number[];
}

const MAX_TICK_COUNT = 4;
const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100];

/**
 * Round ticks that enclose `values`. An axis that does not start at zero has
 * whole-number ticks and leaves one step free below the lowest value.
 */
export function createValueAxis(
  values: readonly number[],
  startsAtZero: boolean,
): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const createAxis = (step: number): ValueAxis => {
    const min = startsAtZero ? 0 : (Math.floor(lowest / step) - 1) * step;
    const tickCount = Math.max(2, Math.ceil((highest - min) / step));
    return {
      min,
      max: min + tickCount * step,
      ticks: Array.from(
        { length: tickCount },
        (_, index) => min + (index + 1) * step,
      ),
    };
  };
  return TICK_STEPS.filter((step) => startsAtZero || step >= 1)
    .map(createAxis)
    .reduce((chosen, coarser) =>
      chosen.ticks.length <= MAX_TICK_COUNT ? chosen : coarser,
    );
}

export function createLinearScale(
  [domainStart, domainEnd]: [number, number],
  [rangeStart, rangeEnd]: [number, number],
): (value: number) => number {
  const domainSpan = domainEnd - domainStart || 1;
  return (value) =>
    rangeStart + ((value - domainStart) / domainSpan) * (rangeEnd - rangeStart);
}

/** A monotone curve never overshoots the data, and it breaks at missing values. */
export function createLinePath(positions: readonly Position[]): string {
  return (
    line<Position>()
      .defined(({ y }) => y !== null)
      .x(({ x }) => x)
      .y(({ y }) => y ?? 0)
      .curve(curveMonotoneX)(positions) ?? ''
  );
}

export function createAreaPath(
  positions: readonly Position[],
  baselineY: number,
): string {
  return (
    area<Position>()
      .defined(({ y }) => y !== null)
      .x(({ x }) => x)
      .y0(baselineY)
      .y1(({ y }) => y ?? 0)
      .curve(curveMonotoneX)(positions) ?? ''
  );
}

export function findNearestIndex(
  positions: readonly Position[],
  x: number,
): number {
  const distances = positions.map((position) => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** Centres each label on its `x` within `maxX`, and drops those that would overlap an earlier one. */
export function placeLabels<Label extends { x: number; width: number }>(
  labels: readonly Label[],
  maxX: number,
): (Label & { left: number })[] {
  const placedLabels = [];
  let occupiedX = 0;
  for (const label of labels) {
    const left = Math.max(0, label.x - label.width / 2);
    if (left >= occupiedX && left + label.width <= maxX) {
      placedLabels.push({ ...label, left });
      occupiedX = left + label.width;
    }
  }
  return placedLabels;
}

const SMOOTHING_WEIGHTS = [1, 2, 3, 2, 1];

/**
 * Values that were rounded to whole numbers would plot as stairs. This averages
 * each with its neighbours, and keeps it within 0.5 of where it was.
 */
export function smoothRoundedValues(
  values: readonly (number | null)[],
): (number | null)[] {
  const radius = (SMOOTHING_WEIGHTS.length - 1) / 2;
  const totalWeight = SMOOTHING_WEIGHTS.reduce((sum, weight) => sum + weight);
  return values.map((value, index) => {
    if (value === null) {
      return null;
    }
    const weightedSum = SMOOTHING_WEIGHTS.reduce(
      (sum, weight, offset) =>
        sum + weight * (values[index + offset - radius] ?? value),
      0,
    );
    return Math.min(
      value + 0.5,
      Math.max(value - 0.5, weightedSum / totalWeight),
    );
  });
}

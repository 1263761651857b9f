import {
  createLinearScale,
  createValueAxis,
  placeLabels,
  type Position,
} from './geometry';

export interface ChartPoint {
  /** Epoch milliseconds, ascending. */
  time: number;
  /** In display units. Null leaves a gap. */
  value: number | null;
  /** Drawn on a scale of its own, from zero to its highest value. */
  dashedValue?: number | null;
  barPercent?: number | null;
  /** Shown when the point is touched. */
  readout: string;
}

export interface TimeLabel {
  time: number;
  text: string;
}

export interface ChartData {
  points: readonly ChartPoint[];
  /** Ascending. A label that does not fit is left out. */
  timeLabels: readonly TimeLabel[];
  formatTick: (value: number) => string;
  /** For magnitudes such as wave height; not for temperatures. */
  startsAtZero?: boolean;
}

export interface ChartLayout {
  width: number;
  plotWidth: number;
  baselineY: number;
  line: (Position & { text: string })[];
  dashedLine: Position[];
  bars: { x: number; height: number }[];
  ticks: { y: number; text: string }[];
  timeLabels: { left: number; width: number; text: string }[];
}

const PLOT_HEIGHT = 124;
const TOP_MARGIN = 16;
/** Room for half of the readout's dot or of a bar. */
const SIDE_MARGIN = 6;
const MAX_BAR_HEIGHT = 44;
/** An upper bound for the caption font, which saves measuring each label. */
const CHARACTER_WIDTH = 8;
const WIDE_CHARACTER = /[\u2E80-\uFFEF]/g;

export function layOutChart(
  { points, timeLabels, formatTick, startsAtZero = false }: ChartData,
  width: number,
  textScale: number,
): ChartLayout {
  const estimateWidth = (text: string): number =>
    (text.replace(WIDE_CHARACTER, '..').length + 1) *
    CHARACTER_WIDTH *
    textScale;
  const baselineY = TOP_MARGIN + PLOT_HEIGHT * Math.sqrt(textScale);
  const values = points.flatMap((point) => point.value ?? []);
  const axis =
    values.length > 0
      ? createValueAxis(values, startsAtZero)
      : { min: 0, max: 1, ticks: [] };
  const plotWidth =
    width - Math.max(0, ...axis.ticks.map(formatTick).map(estimateWidth));

  const toX = createLinearScale(
    [points[0]?.time ?? 0, points[points.length - 1]?.time ?? 0],
    [SIDE_MARGIN, plotWidth - SIDE_MARGIN],
  );
  const toY = createLinearScale([axis.min, axis.max], [baselineY, TOP_MARGIN]);
  const toDashedY = createLinearScale(
    [0, Math.max(...points.map((point) => point.dashedValue ?? 0))],
    [baselineY, 2 * TOP_MARGIN],
  );
  // The line never drops below the first tick, so bars that end there stay clear of it.
  const maxBarHeight = Math.min(
    MAX_BAR_HEIGHT,
    baselineY - toY(axis.ticks[0] ?? axis.max) - SIDE_MARGIN,
  );

  return {
    width,
    plotWidth,
    baselineY,
    line: points.map(({ time, value, readout }) => ({
      x: toX(time),
      y: value === null ? null : toY(value),
      text: readout,
    })),
    dashedLine: points.map(({ time, dashedValue = null }) => ({
      x: toX(time),
      y: dashedValue === null ? null : toDashedY(dashedValue),
    })),
    bars: points.flatMap(({ time, barPercent }) =>
      barPercent
        ? { x: toX(time), height: (barPercent / 100) * maxBarHeight }
        : [],
    ),
    ticks: axis.ticks.map((tick) => ({ y: toY(tick), text: formatTick(tick) })),
    timeLabels: placeLabels(
      timeLabels.map(({ time, text }) => ({
        x: toX(time),
        width: estimateWidth(text),
        text,
      })),
      width,
    ),
  };
}

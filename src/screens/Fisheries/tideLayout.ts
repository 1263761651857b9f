import {
  createLinearScale,
  type Position,
} from '../../components/chart/geometry';
import { estimateTideHeight, getTidesOn } from '../../domain/marine';
import { DAY_MS, parseTaiwanTime, toEpochMs } from '../../domain/taiwanTime';
import type { Tide } from '../../domain/weather';

export const PLOT_HEIGHT = 84;
const VERTICAL_MARGIN = 8;
const SEGMENT_COUNT = 48;

export interface TideLayout {
  curve: Position[];
  events: (Position & { tide: Tide; labelLeft: number })[];
  /** The y of mean sea level. */
  datumY: number;
  hasOverlappingLabels: boolean;
  /** Null where the height at `time` is unknown. */
  getPosition(time: number): Position;
}

/** One Taiwan day from midnight to midnight, across `width`. */
export function layOutTides({
  tides,
  date,
  width,
  labelWidth,
}: {
  tides: readonly Tide[];
  date: string;
  width: number;
  labelWidth: number;
}): TideLayout {
  const startTime = parseTaiwanTime(date);
  const toX = createLinearScale([startTime, startTime + DAY_MS], [0, width]);
  // One scale for all days, so that spring and neap tides look different.
  const heightsM = [0, ...tides.flatMap((tide) => tide.heightM ?? [])];
  const toY = createLinearScale(
    [Math.min(...heightsM), Math.max(...heightsM)],
    [PLOT_HEIGHT - VERTICAL_MARGIN, VERTICAL_MARGIN],
  );
  const toPosition = (time: number, heightM: number | null): Position => ({
    x: toX(time),
    y: heightM === null ? null : toY(heightM),
  });
  const getPosition = (time: number): Position =>
    toPosition(time, estimateTideHeight(tides, time));

  const events = getTidesOn(tides, date).map((tide) => {
    const position = toPosition(toEpochMs(tide.time), tide.heightM);
    const centeredLeft = position.x - labelWidth / 2;
    const labelLeft = Math.max(0, Math.min(width - labelWidth, centeredLeft));
    return { ...position, tide, labelLeft };
  });
  return {
    curve: Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
      getPosition(startTime + (index * DAY_MS) / SEGMENT_COUNT),
    ),
    events,
    datumY: toY(0),
    hasOverlappingLabels: events.some((event, index) =>
      events
        .slice(0, index)
        .some(
          (earlier) =>
            earlier.tide.type === event.tide.type &&
            event.labelLeft - earlier.labelLeft < labelWidth,
        ),
    ),
    getPosition,
  };
}

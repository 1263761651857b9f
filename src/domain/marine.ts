import { HOUR_MS, getTaiwanDate, toEpochMs } from './taiwanTime';
import type { MarineForecast, Tide, WeatherSnapshot } from './weather';

// Diurnal tides turn within this interval, so a longer one has lost events.
const MAX_TIDE_INTERVAL_MS = 20 * HOUR_MS;
const ROUGH_WAVE_M = 2;
// CWA's definition of swell (長浪).
const SWELL_MIN_WAVE_M = 1.5;
const SWELL_MIN_PERIOD_S = 8;

export interface RoughSea {
  /** The first step that meets either criterion. */
  startTime: string;
  peakWaveM: number;
  hasSwell: boolean;
}

/** False inland, where every marine field is null or empty. */
export function hasSeaData(snapshot: WeatherSnapshot): boolean {
  return (
    snapshot.waveM !== null ||
    snapshot.seaTempC !== null ||
    snapshot.marineHourly.length > 0 ||
    snapshot.tides.length > 0
  );
}

function sortTides(tides: readonly Tide[]): Tide[] {
  return [...tides].sort(
    (first, second) => toEpochMs(first.time) - toEpochMs(second.time),
  );
}

export function getTidesOn(tides: readonly Tide[], date: string): Tide[] {
  return sortTides(tides).filter((tide) => getTaiwanDate(tide.time) === date);
}

export function findNextTide(tides: readonly Tide[], now: number): Tide | null {
  return sortTides(tides).find((tide) => toEpochMs(tide.time) > now) ?? null;
}

/** The high and the low around `time`. Null between two of one type, where the turn is unknown. */
function findTideInterval(
  tides: readonly Tide[],
  time: number,
): [Tide, Tide] | null {
  const sortedTides = sortTides(tides);
  const endIndex = sortedTides.findIndex((tide) => toEpochMs(tide.time) > time);
  const [start, end] = [sortedTides[endIndex - 1], sortedTides[endIndex]];
  return start &&
    end &&
    start.type !== end.type &&
    toEpochMs(end.time) - toEpochMs(start.time) <= MAX_TIDE_INTERVAL_MS
    ? [start, end]
    : null;
}

export function getTideTrend(
  tides: readonly Tide[],
  time: number,
): 'rising' | 'falling' | null {
  const interval = findTideInterval(tides, time);
  return interval && (interval[1].type === 'high' ? 'rising' : 'falling');
}

/** Tide tables list only highs and lows; half a cosine is the usual estimate between them. */
export function estimateTideHeight(
  tides: readonly Tide[],
  time: number,
): number | null {
  const interval = findTideInterval(tides, time);
  if (!interval) {
    return null;
  }
  const [start, end] = interval;
  if (start.heightM === null || end.heightM === null) {
    return null;
  }
  const startTime = toEpochMs(start.time);
  const progress = (time - startTime) / (toEpochMs(end.time) - startTime);
  const weight = (1 - Math.cos(Math.PI * progress)) / 2;
  return start.heightM + (end.heightM - start.heightM) * weight;
}

/** The earliest of the steps with the highest waves. */
export function findHighestWaves(
  steps: readonly MarineForecast[],
): (MarineForecast & { waveM: number }) | null {
  const waveM = Math.max(...steps.flatMap((step) => step.waveM ?? []));
  const step = steps.find((candidate) => candidate.waveM === waveM);
  return step ? { ...step, waveM } : null;
}

function isSwell({ waveM, wavePeriodS }: MarineForecast): boolean {
  return (
    waveM !== null &&
    wavePeriodS !== null &&
    waveM >= SWELL_MIN_WAVE_M &&
    wavePeriodS >= SWELL_MIN_PERIOD_S
  );
}

function isRough(step: MarineForecast): boolean {
  return isSwell(step) || (step.waveM !== null && step.waveM >= ROUGH_WAVE_M);
}

/** Null means only that no step meets a criterion; it must never be shown as "safe". */
export function findRoughSea(
  steps: readonly MarineForecast[],
): RoughSea | null {
  const roughSteps = steps.filter(isRough);
  const [firstStep] = roughSteps;
  const peakStep = findHighestWaves(roughSteps);
  if (!firstStep || !peakStep) {
    return null;
  }
  return {
    startTime: firstStep.time,
    peakWaveM: peakStep.waveM,
    hasSwell: roughSteps.some(isSwell),
  };
}

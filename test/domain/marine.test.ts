import {
  estimateTideHeight,
  findNextTide,
  findRoughSea,
  getTideTrend,
  getTidesOn,
  hasSeaData,
} from '../../src/domain/marine';
import { parseTaiwanTime } from '../../src/domain/taiwanTime';
import { createSnapshot } from '../support/snapshots';
import { createMarineSteps, createTide } from '../support/spots';

const LOW = createTide('14T06:00', 'low', -1);
const HIGH = createTide('14T12:00', 'high', 1);
const SECOND_HIGH = createTide('14T18:00', 'high', 0.8);

function parseTime(time) {
  return parseTaiwanTime('2027-07-14', time);
}

describe('hasSeaData', () => {
  it('is false inland', () => {
    expect(hasSeaData(createSnapshot())).toBe(false);
  });

  it('is true with only a wave height of 0', () => {
    expect(hasSeaData(createSnapshot({ waveM: 0 }))).toBe(true);
  });
});

describe('getTidesOn', () => {
  it('sorts three tides by time and keeps two highs in a row', () => {
    expect(getTidesOn([SECOND_HIGH, LOW, HIGH], '2027-07-14')).toEqual([
      LOW,
      HIGH,
      SECOND_HIGH,
    ]);
  });

  it('uses the date in Taiwan', () => {
    const tide = { ...HIGH, time: '2027-07-14T16:30:00Z' };

    expect(getTidesOn([LOW, tide], '2027-07-15')).toEqual([tide]);
  });
});

describe('findNextTide', () => {
  it('returns the earliest tide that is still ahead', () => {
    expect(findNextTide([SECOND_HIGH, HIGH, LOW], parseTime('06:00'))).toBe(
      HIGH,
    );
  });

  it('returns null after the last tide', () => {
    expect(findNextTide([LOW, HIGH], parseTime('12:01'))).toBeNull();
  });
});

describe('getTideTrend', () => {
  it('is rising from a low to a high', () => {
    expect(getTideTrend([LOW, HIGH], parseTime('07:00'))).toBe('rising');
  });

  it('is unknown between two highs', () => {
    expect(getTideTrend([HIGH, SECOND_HIGH], parseTime('13:00'))).toBeNull();
  });
});

describe('estimateTideHeight', () => {
  it.each([
    ['06:00', -1],
    ['08:00', -0.5],
    ['09:00', 0],
    ['10:00', 0.5],
  ])('at %s is %d m', (time, expectedHeightM) => {
    expect(estimateTideHeight([LOW, HIGH], parseTime(time))).toBeCloseTo(
      expectedHeightM,
    );
  });

  it.each([
    ['before the first tide', [HIGH, SECOND_HIGH]],
    ['beside a missing height', [LOW, { ...HIGH, heightM: null }]],
    ['across a missing day', [LOW, createTide('15T13:00', 'high', 1)]],
  ])('is unknown %s', (_, tides) => {
    expect(estimateTideHeight(tides, parseTime('09:00'))).toBeNull();
  });
});

describe('findRoughSea', () => {
  it.each([
    [2, 5, false],
    [2, null, false],
    [1.5, 8, true],
  ])('reports %d m with a period of %s s', (waveM, wavePeriodS, hasSwell) => {
    const steps = createMarineSteps({ 3: { waveM, wavePeriodS } });

    expect(findRoughSea(steps)).toMatchObject({ peakWaveM: waveM, hasSwell });
  });

  it.each([
    [1.9, 7.9],
    [1.4, 12],
    [null, 12],
  ])('ignores %s m with a period of %d s', (waveM, wavePeriodS) => {
    expect(
      findRoughSea(createMarineSteps({ 3: { waveM, wavePeriodS } })),
    ).toBeNull();
  });

  it('gives the first rough step and the later peak', () => {
    const steps = createMarineSteps({ 1: { waveM: 2.1 }, 6: { waveM: 3.4 } });

    expect(findRoughSea(steps)).toMatchObject({
      startTime: '2027-07-14T04:00:00.000Z',
      peakWaveM: 3.4,
    });
  });
});

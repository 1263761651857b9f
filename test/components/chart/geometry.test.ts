import {
  createLinePath,
  createValueAxis,
  placeLabels,
  smoothRoundedValues,
} from '../../../src/components/chart/geometry';

describe('createValueAxis', () => {
  it('encloses temperatures in round ticks, with a free step below', () => {
    expect(createValueAxis([16, 22], false)).toEqual({
      min: 14,
      max: 22,
      ticks: [16, 18, 20, 22],
    });
  });

  it('starts a magnitude at zero', () => {
    expect(createValueAxis([1.1, 2.7], true)).toEqual({
      min: 0,
      max: 3,
      ticks: [1, 2, 3],
    });
  });

  it('gives a constant series a range', () => {
    expect(createValueAxis([26, 26], false).ticks).toEqual([26, 27]);
  });

  it('encloses temperatures below zero', () => {
    expect(createValueAxis([-3, 4], false).ticks).toEqual([-5, 0, 5]);
  });
});

describe('createLinePath', () => {
  it('breaks the line at a missing value', () => {
    const positions = [5, 5, null, 7, 7].map((y, x) => ({ x, y }));

    expect(createLinePath(positions)).toBe('M0,5L1,5M3,7L4,7');
  });
});

describe('placeLabels', () => {
  it('drops a label that overlaps an earlier one or the edge', () => {
    const labels = [0, 30, 80, 195].map((x) => ({ x, width: 40 }));

    expect(placeLabels(labels, 200).map(({ left }) => left)).toEqual([0, 60]);
  });
});

describe('smoothRoundedValues', () => {
  it('moves a value by 0.5 at most', () => {
    expect(smoothRoundedValues([20, 30, 20])).toEqual([20.5, 29.5, 20.5]);
  });

  it('keeps a gap and the values beside it', () => {
    expect(smoothRoundedValues([20, null, 20])).toEqual([20, null, 20]);
  });
});

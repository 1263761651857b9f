import { AQI_BANDS, UV_BANDS, findBand } from '../../src/domain/indexLevels';

it.each([
  [0, 'green'],
  [2, 'green'],
  [3, 'yellow'],
  [5, 'yellow'],
  [6, 'orange'],
  [7, 'orange'],
  [8, 'red'],
  [10, 'red'],
  [11, 'purple'],
  [15, 'purple'],
])('colours UV %d %s', (uv, expected) => {
  expect(findBand(UV_BANDS, uv).color).toBe(expected);
});

it('colours the rounded value that the screen shows', () => {
  expect(findBand(UV_BANDS, 7.5).color).toBe('red');
});

it.each([
  [50, 'good'],
  [51, 'moderate'],
  [100, 'moderate'],
  [101, 'sensitive'],
  [301, 'hazardous'],
])('rates AQI %d as %s', (aqi, expected) => {
  expect(findBand(AQI_BANDS, aqi).level).toBe(expected);
});

it('gives a missing value no level', () => {
  expect(findBand(UV_BANDS, null)).toBeNull();
});

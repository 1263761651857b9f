import fc from 'fast-check';
import {
  WIND_UNITS,
  convertTemperature,
  convertTemperatureDifference,
  convertWindSpeed,
  getCompassPoint,
} from '../../src/domain/units';

it.each([
  [36, 'mps', 10],
  [18.52, 'knots', 10],
  [0, 'beaufort', 0],
  [38.5, 'beaufort', 5],
  [38.9, 'beaufort', 6],
  [118, 'beaufort', 12],
])('converts %d km/h to %s as %d', (windKph, unit, expected) => {
  expect(convertWindSpeed(windKph, unit)).toBeCloseTo(expected);
});

it.each([
  [350, 'n'],
  [45, 'ne'],
  [200, 's'],
])('names the bearing %d as %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});

it('converts a difference as the difference of converted temperatures', () => {
  const temperatures = fc.double({ min: -30, max: 45, noNaN: true });
  fc.assert(
    fc.property(temperatures, temperatures, (first, second) => {
      expect(
        convertTemperatureDifference(first - second, 'fahrenheit'),
      ).toBeCloseTo(
        convertTemperature(first, 'fahrenheit') -
          convertTemperature(second, 'fahrenheit'),
      );
    }),
  );
});

it('never shows a stronger wind as a smaller number', () => {
  fc.assert(
    fc.property(
      fc.nat(250),
      fc.nat(50),
      fc.constantFrom(...WIND_UNITS),
      (windKph, increase, unit) => {
        expect(
          convertWindSpeed(windKph + increase, unit),
        ).toBeGreaterThanOrEqual(convertWindSpeed(windKph, unit));
      },
    ),
  );
});

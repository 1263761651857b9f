import { createI18n } from '../../src/i18n';
import {
  createFormatter,
  formatDistance,
  formatNumber,
} from '../../src/i18n/formatter';
import { NOW } from '../support/snapshots';

function getFormatter({ language = 'en', temperatureUnit = 'celsius' } = {}) {
  return createFormatter(createI18n(language).t, {
    temperatureUnit,
    windUnit: 'kph',
  });
}

it('shows 30 °C as 86 °F', () => {
  expect(
    getFormatter({ temperatureUnit: 'fahrenheit' }).formatTemperature(30),
  ).toBe('86°');
});

it('shows a swing of 8 °C as 14.4 °F', () => {
  expect(
    getFormatter({ temperatureUnit: 'fahrenheit' }).formatTemperatureDifference(
      8,
    ),
  ).toBe('14.4°');
});

it('shows a missing temperature as a dash', () => {
  expect(getFormatter().formatTemperature(null)).toBe('—');
});

it.each([
  [17, 22, '17–22°'],
  [-4, -1, '−4° / −1°'],
  [null, 22, '— / 22°'],
])('shows the range %s to %s as %s', (minC, maxC, expected) => {
  expect(getFormatter().formatTemperatureRange(minC, maxC)).toBe(expected);
});

it('marks a wind that is only a lower bound', () => {
  expect(getFormatter().formatWind(39.6, true)).toBe('40+\u00A0km/h');
});

it.each([
  [-0.3, '0'],
  [-4.2, '−4'],
  [3844.8, '3,845'],
])('rounds %d to %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

it.each([
  [0.347, '350\u00A0m'],
  [0.998, '1\u00A0km'],
  [12.4, '12\u00A0km'],
])('shows %d km as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

it.each([
  ['en', '2027-07-14T01:35:00Z', 'Updated 09:35'],
  ['en', '2027-07-13T22:10:00+08:00', 'Updated yesterday 22:10'],
  ['zh-TW', '2027-07-10T08:00:00+08:00', '更新於 7/10 08:00'],
])('labels, in %s, data of %s as "%s"', (language, time, expected) => {
  expect(getFormatter({ language }).formatUpdated(time, NOW)).toBe(expected);
});

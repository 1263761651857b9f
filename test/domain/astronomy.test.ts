import { getMoon, getSunPhase } from '../../src/domain/astronomy';
import { HOUR_MS } from '../../src/domain/taiwanTime';
import { DAAN_POSITION } from '../support/fakeServices';

// The greatest phase of the total lunar eclipse of 7 September 2025.
const FULL_MOON_TIME = Date.parse('2025-09-07T18:12:00Z');

it.each([
  ['03:00', 'night'],
  ['05:10', 'dawn'],
  ['12:00', 'day'],
  ['18:45', 'dusk'],
])('calls %s on a July day in Taipei %s', (time, expected) => {
  expect(
    getSunPhase(DAAN_POSITION, Date.parse(`2027-07-14T${time}:00+08:00`)),
  ).toBe(expected);
});

it.each([-12, 0, 12])(
  'names the moon full %d hours from full moon',
  (hourCount) => {
    expect(getMoon(FULL_MOON_TIME + hourCount * HOUR_MS).phase).toBe('full');
  },
);

it('names the moon waning gibbous two days after full moon', () => {
  expect(getMoon(FULL_MOON_TIME + 48 * HOUR_MS).phase).toBe('waningGibbous');
});

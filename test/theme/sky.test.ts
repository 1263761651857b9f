import { selectSky } from '../../src/theme/sky';

it.each([
  ['clear', 'dusk', 'dusk'],
  ['overcast', 'day', 'overcast'],
  ['thunderstorm', 'day', 'rain'],
  ['rain', 'night', 'cloudyNight'],
  [null, 'night', 'night'],
])('gives %s at %s the sky %s', (condition, sunPhase, expected) => {
  expect(selectSky(condition, sunPhase)).toBe(expected);
});

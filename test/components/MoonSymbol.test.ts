import { createLitAreaPath } from '../../src/components/weather/MoonSymbol';

it.each([
  [
    'a crescent lit on the right',
    0.07,
    true,
    'M0 -10A10 10 0 0 1 0 10A8.60 10 0 0 0 0 -10Z',
  ],
  [
    'a straight terminator',
    0.5,
    true,
    'M0 -10A10 10 0 0 1 0 10A0.00 10 0 0 0 0 -10Z',
  ],
  [
    'a gibbous moon lit on the left',
    0.93,
    false,
    'M0 -10A10 10 0 0 0 0 10A8.60 10 0 0 0 0 -10Z',
  ],
])(
  'draws %s for a lit fraction of %d',
  (_shape, litFraction, isWaxing, expected) => {
    expect(createLitAreaPath({ litFraction, isWaxing })).toBe(expected);
  },
);

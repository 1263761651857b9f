import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/colors';
import { SKY_PALETTES, SKY_TEXT_COLOR } from '../../src/theme/sky';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listTextPairs(colors) {
  const accents = [colors.accent, ...Object.values(colors.services)];
  const textColors = [
    colors.text,
    colors.secondaryText,
    colors.rain,
    colors.wind,
    colors.tones.high.text,
    ...accents,
  ];
  return [
    ...textColors.flatMap((text) => [
      [text, colors.card],
      [text, colors.background],
    ]),
    ...accents.map((accent) => [colors.onAccent, accent]),
    ...Object.values(colors.tones).map(({ text, background }) => [
      text,
      background,
    ]),
  ];
}

it.each([
  ['the light theme', listTextPairs(LIGHT_PALETTE)],
  ['the dark theme', listTextPairs(DARK_PALETTE)],
  [
    'the skies',
    Object.values(SKY_PALETTES).flatMap(({ top, middle }) => [
      [SKY_TEXT_COLOR, top],
      [SKY_TEXT_COLOR, middle],
    ]),
  ],
])('keeps a text contrast of 4.5 in %s', (_name, pairs) => {
  expect(
    pairs.filter(([text, background]) => getContrast(text, background) < 4.5),
  ).toEqual([]);
});

import { describe, expect, test } from 'vitest';
import { DARK_COLORS, LIGHT_COLORS } from './colors.js';

const TONES = ['accent', 'success', 'warning', 'danger'];
const BACKGROUNDS = ['background', 'surface', 'surfaceVariant'];
const TEXT_TOKENS = ['text', 'textSecondary', ...TONES.map(tone => `${tone}Text`)];
const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap(token => BACKGROUNDS.map(background => [token, background])),
  ...TONES.map(tone => [`${tone}Text`, `${tone}Container`]),
  ['onAccent', 'accent'],
  ['text', 'surfaceRaised'],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme meets WCAG AA', (_, colors) => {
  test('text has a contrast of 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  test('sport icons and control outlines have a contrast of 3', () => {
    const failingColors = [colors.outline, ...Object.values(colors.sports)].filter(color =>
      BACKGROUNDS.some(background => computeContrast(color, colors[background]) < 3),
    );
    expect(failingColors).toEqual([]);
  });
});

import { darkColors, lightColors } from './colors';

const TONES = ['accent', 'success', 'warning', 'danger'];
const TEXT_TOKENS = ['text-primary', 'text-secondary', ...TONES.map(tone => `${tone}-text`)];
const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap(token =>
    ['page', 'surface', 'muted-fill'].map(background => [token, background]),
  ),
  ...TONES.map(tone => [`${tone}-text`, `${tone}-tint`]),
  ['text-on-fill', 'accent-fill'],
  ['text-on-fill', 'danger-fill'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test('all text has a contrast of at least 4.5', () => {
    expect(
      TEXT_PAIRS.filter(
        ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  });

  test('rings, bars and input borders have a contrast of at least 3', () => {
    const tokens = ['input-border', ...TONES.map(tone => `${tone}-graphic`)];

    expect(tokens.filter(token => computeContrast(colors[token], colors.surface) < 3)).toEqual([]);
  });
});

import { createTheme } from './createTheme';

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accent', 'danger', 'warning', 'success'].flatMap(color => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...['accent', 'danger', 'warning', 'success'].map(tone => [tone, `${tone}Container`]),
  ...['onPanel', 'dangerOnPanel', 'warningOnPanel', 'accentOnPanel'].map(color => [color, 'panel']),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onSuccess', 'success'],
  ['onMedia', 'media'],
];

// The formulas of WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['contrast', 7],
])('the %s theme', (themeName, minimumRatio) => {
  const { colors } = createTheme(themeName, 'system');

  test.each(TEXT_PAIRS)(
    `gives %s on %s a contrast ratio of ${minimumRatio}`,
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        minimumRatio,
      );
    },
  );

  test('gives field borders a contrast ratio of 3', () => {
    expect(getContrastRatio(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

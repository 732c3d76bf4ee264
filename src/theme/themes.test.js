import { darkTheme, lightTheme, tones } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'link',
  'onAccentContainer',
  'onSuccessContainer',
  'onErrorContainer',
];

const TOKEN_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap((background) =>
    TEXT_TOKENS.map((foreground) => ({ foreground, background })),
  ),
  ...Object.values(tones),
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'link', background: 'surfaceRaised' },
  { foreground: 'onBrandAccent', background: 'brandGradientEnd' },
  { foreground: 'onBrandSecondary', background: 'brandGradientEnd' },
  { foreground: 'tabBarActive', background: 'tabBar' },
];

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('gives all text in the %s theme a contrast of at least 4.5', (_name, { colors }) => {
  const failingPairs = TOKEN_PAIRS.filter(
    ({ foreground, background }) =>
      getContrastRatio(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

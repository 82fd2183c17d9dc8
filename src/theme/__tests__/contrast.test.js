import {darkColors, lightColors} from '../colors';

const MIN_CONTRAST_RATIO = 4.5;

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const TINTS = ['blueTint', 'yellowTint', 'redTint', 'greenTint'];

// The backgrounds on which each text token is drawn. WCAG exempts disabled controls.
const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: [...SURFACES, ...TINTS],
  textSecondary: SURFACES,
  primary: [...SURFACES, ...TINTS],
  success: ['greenTint'],
  danger: ['surface', 'redTint'],
  onPrimary: ['primary', 'success', 'danger'],
  onAccent: ['heroStart', 'heroEnd', 'heroSurface', 'yellow'],
  onHeroSurface: ['heroSurface'],
  onRecord: ['record'],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(
  ([textToken, backgroundTokens]) =>
    backgroundTokens.map(backgroundToken => [textToken, backgroundToken]),
);

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` color. */
const computeLuminance = color => {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrastRatio = (...colors) => {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('computeContrastRatio gives 4.54 for #767676 on white', () => {
  expect(computeContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TOKEN_PAIRS)(
    'has 4.5:1 contrast for %s on %s',
    (textToken, backgroundToken) => {
      expect(
        computeContrastRatio(colors[textToken], colors[backgroundToken]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

import { THEMES } from '@/constants/theme';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accentText', 'danger', 'warning', 'success'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.map((name) => [name, 'background']),
  ...TEXT_COLORS.map((name) => [name, 'surface']),
  ['textPrimary', 'surfaceRaised'],
  ['textSecondary', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['background', 'danger'],
];

/** As defined by WCAG 2. */
function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(THEMES))('the %s theme', (_themeName, { colors }) => {
  it.each(COLOR_PAIRS)('has AA contrast for %s on %s', (textName, fillName) => {
    const luminances = [colors[textName], colors[fillName]].map(getRelativeLuminance);

    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

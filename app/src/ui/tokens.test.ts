import { COVER_COLORS, COVER_TEXT_COLOR } from './coverColors';
import { darkColors, lightColors, toneColors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_COLOR_PAIRS = [
  ...['text', 'muted', 'action', 'accent', 'danger'].flatMap((foreground) => [
    { foreground, background: 'background' },
    { foreground, background: 'card' },
  ]),
  { foreground: 'onAction', background: 'action' },
  { foreground: 'onAccent', background: 'accent' },
  ...Object.values(toneColors),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_scheme, colors) => {
  test.each(TEXT_COLOR_PAIRS)(
    '$foreground on $background meets WCAG AA',
    ({ foreground, background }) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

test.each(COVER_COLORS)('cover text on %s meets WCAG AA', (coverColor) => {
  expect(getContrast(COVER_TEXT_COLOR, coverColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

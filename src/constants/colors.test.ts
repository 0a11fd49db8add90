import { BUTTON_VARIANTS } from '../components/common/buttonVariants';
import { darkColors, getMemberColor, lightColors, MEMBER_COLORS, TONES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns [red, green, blue, alpha] for a #RRGGBB or rgba() colour. */
function parseColor(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map(hex => parseInt(hex, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

/** Returns the WCAG relative luminance of `color` composited over `backdrop`. */
function getLuminance(color, backdrop = color) {
  const channels = parseColor(color);
  const backdropChannels = parseColor(backdrop);
  const alpha = channels[3];
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = (channels[index] * alpha + backdropChannels[index] * (1 - alpha)) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(foreground, background, backdrop = background) {
  const luminances = [getLuminance(foreground), getLuminance(background, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const CONTENT_COLORS = [
  'text',
  'textSecondary',
  'primaryText',
  'accentText',
  'info',
  'positive',
  'negative',
  'attention',
];

const TEXT_COLORS_BY_BACKGROUND = {
  background: CONTENT_COLORS,
  card: [...CONTENT_COLORS, 'placeholder'],
  muted: CONTENT_COLORS,
  accentSubtle: CONTENT_COLORS,
  attentionSubtle: CONTENT_COLORS,
  border: ['text'],
  track: ['textOnTrack'],
  thumb: ['text'],
  header: ['onDark', 'onDarkSecondary', 'highlight'],
  toast: ['onDark', 'highlight'],
  tabBar: ['tabInactive', 'highlight'],
  attentionSolid: ['onDark'],
};

const TEXT_PAIRS = [
  ...Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, foregrounds]) =>
    foregrounds.map(foreground => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  ...Object.values(BUTTON_VARIANTS).filter(variant => variant.background),
];

test('black on white has a contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text pair of the %s theme meets WCAG AA', (_name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ({ foreground, background }) =>
      getContrast(colors[foreground], colors[background], colors.header) < MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});

test('a white initial meets WCAG AA on every member colour', () => {
  expect(MEMBER_COLORS.filter(color => getContrast('#FFFFFF', color) < MIN_TEXT_CONTRAST)).toEqual(
    [],
  );
});

test('the first twelve members have distinct colours', () => {
  const colors = Array.from({ length: 12 }, (_member, index) => getMemberColor(index));
  expect(new Set(colors).size).toBe(12);
});

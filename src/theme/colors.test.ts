import {
  avatarColors,
  darkColors,
  gradients,
  lightColors,
  neutralAvatarColor,
  toneColors,
  type ColorName,
} from './colors';
import { doneStyle, kindStyles, tagStyles } from './icons';
import { MUTED_PIN_COLOR } from './mapColors';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the RGB channels of `color`. A translucent one is blended with white, the brightest image below it. */
function parseChannels(color: string) {
  if (color.startsWith('#')) return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
  const channels = color.match(/[\d.]+/g)!.map(Number);
  const alpha = channels.pop()!;
  return channels.map((channel) => channel * alpha + 255 * (1 - alpha));
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
}

const textPairs = [
  ...listPairs(
    ['text', 'textMuted', 'primary', 'warning', 'success', 'danger'],
    ['background', 'surface', 'primaryTint'],
  ),
  ...listPairs(['text', 'textMuted', 'warning'], ['surfaceSunken', 'warningTint']),
  ...listPairs(['text', 'textMuted'], ['successTint', 'dangerTint', 'border', 'primaryBorder']),
  ...listPairs(['text'], ['borderStrong']),
  ...listPairs(['onInverse', 'inversePrimary', 'onImage'], ['inverseSurface']),
  ...listPairs(['onImage'], ['photoScrim', 'photoBackground']),
  ...Object.values(toneColors),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_name, colors) => {
  it.each(textPairs)(
    '$foreground on $background has enough contrast for text',
    ({ foreground, background }) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

const categoryColors = Object.values({ ...kindStyles, ...tagStyles, doneStyle }).map(({ color }) => color);
const captionScrims = [gradients.imageScrim, gradients.heroScrim].map((stops) => stops.at(-1)!);

it.each([
  ...avatarColors,
  neutralAvatarColor,
  ...categoryColors,
  MUTED_PIN_COLOR,
  ...gradients.brand,
  ...captionScrims,
])('onImage on the fill %s has enough contrast for text', (fill) => {
  expect(getContrast(lightColors.onImage, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

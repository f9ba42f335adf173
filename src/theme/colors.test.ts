import { avatarColors, darkColors, lightColors, toneColors, type ColorName } from './colors';
import { doneStyle, kindStyles, tagStyles } from './icons';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const textPairs: [ColorName, ColorName][] = [
  ...(['text', 'textMuted', 'primary', 'warning', 'success', 'danger'] as const).flatMap((foreground) =>
    (['background', 'surface', 'primaryTint'] as const).map((background): [ColorName, ColorName] => [
      foreground,
      background,
    ]),
  ),
  ...Object.values(toneColors)
    .filter((tone) => tone !== toneColors.onImage)
    .map(({ foreground, background }): [ColorName, ColorName] => [foreground, background]),
  ['onInverse', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_name, colors) => {
  it.each(textPairs)('%s on %s has enough contrast for text', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

const categoryColors = Object.values({ ...kindStyles, ...tagStyles, doneStyle }).map(({ color }) => color);

it.each([...avatarColors, ...categoryColors])(
  'onImage on the fill %s has enough contrast for text',
  (fill) => {
    expect(getContrast(lightColors.onImage, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

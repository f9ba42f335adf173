import { useWindowDimensions } from 'react-native';

/** From this font scale on, a button's label can be wider than half of the screen. */
const MIN_LARGE_FONT_SCALE = 1.5;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

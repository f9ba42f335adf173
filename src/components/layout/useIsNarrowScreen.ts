import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Larger text leaves as little room as a smaller screen does. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_REGULAR_WIDTH;
}

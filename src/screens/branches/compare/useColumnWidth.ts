import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

export const COLUMN_GAP = spacing.sm;
export const CELL_PADDING = spacing.md;

const MIN_COLUMN_WIDTH = 136;
/** How much of a third column shows beyond the gutter, as the hint to swipe. */
const NEXT_COLUMN_HINT_WIDTH = 22;

/** Returns the width that fits two columns on the screen, or fewer at a large font scale. */
export function useColumnWidth(columnCount: number): number {
  const contentWidth = useSafeAreaFrame().width - 2 * spacing.gutter;
  const { fontScale } = useWindowDimensions();
  if (columnCount === 1) return contentWidth;
  const hintWidth = columnCount > 2 ? NEXT_COLUMN_HINT_WIDTH : 0;
  const halfWidth = Math.floor((contentWidth - COLUMN_GAP - hintWidth) / 2);
  return Math.min(Math.max(halfWidth, MIN_COLUMN_WIDTH * fontScale), contentWidth);
}

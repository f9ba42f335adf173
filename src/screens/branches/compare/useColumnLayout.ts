import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

export const COLUMN_GAP = spacing.sm;
export const CELL_PADDING = spacing.md;

const MIN_COLUMN_WIDTH = 136;
/** How much of a third column shows beyond the gutter, as the hint to swipe. */
const NEXT_COLUMN_HINT_WIDTH = 22;

interface ColumnLayout {
  columnWidth: number;
  /** The number of columns that are wholly on the screen. */
  visibleColumnCount: number;
}

/** Fits two columns on the screen, or one at a large font scale. */
export function useColumnLayout(columnCount: number): ColumnLayout {
  const contentWidth = useSafeAreaFrame().width - 2 * spacing.gutter;
  const { fontScale } = useWindowDimensions();
  const hintWidth = columnCount > 2 ? NEXT_COLUMN_HINT_WIDTH : 0;
  const halfWidth = Math.floor((contentWidth - COLUMN_GAP - hintWidth) / 2);
  const columnWidth = Math.min(Math.max(halfWidth, MIN_COLUMN_WIDTH * fontScale), contentWidth);
  return { columnWidth, visibleColumnCount: 2 * columnWidth + COLUMN_GAP <= contentWidth ? 2 : 1 };
}

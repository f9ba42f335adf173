import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_COUNT } from '@/domain/album/mosaic';
import { spacing } from '@/theme/metrics';

export const TILE_GAP = 6;

/** The returned function gives the width or height of a tile that spans `span` columns or rows. */
export function useTileLength(): (span: number) => number {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const gridWidth = frame.width - insets.left - insets.right - 2 * spacing.gutter;
  return (span) => ((gridWidth + TILE_GAP) / COLUMN_COUNT) * span - TILE_GAP;
}

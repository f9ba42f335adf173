import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { radii, spacing } from '@/theme/metrics';

import { TILE_GAP, useTileLength } from './useTileLength';

export function AlbumSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.column}>
      <HeaderPlaceholder />
      <View style={styles.row}>
        <TilePlaceholder columnSpan={2} rowSpan={2} />
        <View style={styles.column}>
          <TilePlaceholder />
          <TilePlaceholder />
        </View>
      </View>
      <View style={styles.row}>
        <TilePlaceholder />
        <TilePlaceholder columnSpan={2} />
      </View>
      <HeaderPlaceholder />
      <View style={styles.row}>
        <TilePlaceholder />
        <TilePlaceholder />
        <TilePlaceholder />
      </View>
    </Skeleton>
  );
}

function HeaderPlaceholder(): ReactElement {
  return (
    <View style={styles.header}>
      <SkeletonBlock width={56} height={16} />
      <SkeletonBlock width={84} height={10} />
    </View>
  );
}

function TilePlaceholder({
  columnSpan = 1,
  rowSpan = 1,
}: {
  columnSpan?: number;
  rowSpan?: number;
}): ReactElement {
  const getTileLength = useTileLength();
  return (
    <SkeletonBlock width={getTileLength(columnSpan)} height={getTileLength(rowSpan)} radius={radii.control} />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: TILE_GAP },
  column: { gap: TILE_GAP },
});

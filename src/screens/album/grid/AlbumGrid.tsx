import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { countBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { AlbumEntry, TripSnapshot } from '@/api/types';
import { usePullToRefresh } from '@/components/feedback/usePullToRefresh';
import { useComments } from '@/state/recordLists';
import { sizes, spacing } from '@/theme/metrics';

import { AlbumDayHeader } from './AlbumDayHeader';
import { EntryTile } from './EntryTile';
import { buildGridRows, findEntryRowIndex, type GridRow } from './gridRows';
import { TILE_GAP, useTileLength } from './useTileLength';

interface AlbumGridProps {
  snapshot: TripSnapshot;
  entries: AlbumEntry[];
  /** The grid scrolls to this entry each time the ID changes. */
  focusEntryId: string | undefined;
  onEntryPress: (entry: AlbumEntry) => void;
  onRefresh: () => Promise<unknown>;
}

export function AlbumGrid({
  snapshot,
  entries,
  focusEntryId,
  onEntryPress,
  onRefresh,
}: AlbumGridProps): ReactElement {
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const getTileLength = useTileLength();
  const { records: comments, refresh: refreshComments } = useComments(snapshot.trip.id);
  const refreshProps = usePullToRefresh(() => Promise.all([onRefresh(), refreshComments()]));

  const rows = useMemo(() => buildGridRows(entries), [entries]);
  const commentCountByEntryId = useMemo(() => countBy(comments ?? [], ({ entryId }) => entryId), [comments]);

  const scrollToEntry = useEffectEvent((entryId: string) => {
    const index = findEntryRowIndex(rows, entryId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });
  useEffect(() => {
    if (isLaidOut && focusEntryId) scrollToEntry(focusEntryId);
  }, [isLaidOut, focusEntryId]);

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === 'dayHeader') return <AlbumDayHeader trip={snapshot.trip} date={row.date} />;
    // Keys are indexes, so that a recycled row reuses its tiles.
    return (
      <View style={styles.row}>
        {row.columns.map((column, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {column.entries.map((entry, entryIndex) => (
              <EntryTile
                key={entryIndex}
                snapshot={snapshot}
                entry={entry}
                commentCount={commentCountByEntryId[entry.id] ?? 0}
                width={getTileLength(column.columnSpan)}
                height={getTileLength(row.rowSpan / column.entries.length)}
                isWide={column.columnSpan > 1}
                onPress={() => onEntryPress(entry)}
              />
            ))}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} />}
      onLoad={() => setIsLaidOut(true)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.fabClearance },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  column: { gap: TILE_GAP },
});

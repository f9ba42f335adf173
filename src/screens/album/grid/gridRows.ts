import type { AlbumEntry } from '@/api/types';
import { groupEntriesByDay } from '@/domain/album/albumEntries';
import { buildMosaicRows, listRowEntries, type MosaicRow } from '@/domain/album/mosaic';

export type GridRow = { key: string } & (
  { type: 'dayHeader'; date: string | null } | ({ type: 'tiles' } & MosaicRow)
);

export function buildGridRows(entries: AlbumEntry[]): GridRow[] {
  return groupEntriesByDay(entries).flatMap(({ date, entries: dayEntries }): GridRow[] => [
    { type: 'dayHeader', key: `${date}`, date },
    ...buildMosaicRows(dayEntries).map((row, index): GridRow => ({
      type: 'tiles',
      key: `${date}/${index}`,
      ...row,
    })),
  ]);
}

/** Returns the index of the row that shows `entryId`, or -1. */
export function findEntryRowIndex(rows: GridRow[], entryId: string): number {
  return rows.findIndex(
    (row) => row.type === 'tiles' && listRowEntries(row).some(({ id }) => id === entryId),
  );
}

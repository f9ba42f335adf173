import { sumBy } from 'es-toolkit';

import type { AlbumEntry } from '@/api/types';

export const COLUMN_COUNT = 3;

/** Every third row of a day shows one photo enlarged, alternately on the left and on the right. */
const FEATURED_ROW_INTERVAL = 3;

export interface MosaicColumn {
  columnSpan: number;
  /** Stacked from top to bottom at equal heights. */
  entries: AlbumEntry[];
}

export interface MosaicRow {
  rowSpan: number;
  /** Their spans add up to `COLUMN_COUNT`. */
  columns: MosaicColumn[];
}

function getMinColumnSpan(entry: AlbumEntry): number {
  return entry.type === 'note' ? 2 : 1;
}

/** Returns as many entries from `startIndex` as fit side by side. */
function selectRowEntries(entries: AlbumEntry[], startIndex: number): AlbumEntry[] {
  const rowEntries = entries.slice(startIndex, startIndex + COLUMN_COUNT);
  while (sumBy(rowEntries, getMinColumnSpan) > COLUMN_COUNT) rowEntries.pop();
  return rowEntries;
}

function buildFeaturedRow(entries: AlbumEntry[], isMirrored: boolean): MosaicRow {
  const largeColumn = { columnSpan: 2, entries: entries.slice(0, 1) };
  const stackedColumn = { columnSpan: 1, entries: entries.slice(1) };
  return { rowSpan: 2, columns: isMirrored ? [stackedColumn, largeColumn] : [largeColumn, stackedColumn] };
}

/**
 * The first photo, or else the first entry, takes the spare columns. A single photo gets double height, so
 * that it is not a strip.
 */
function buildPlainRow(entries: AlbumEntry[]): MosaicRow {
  const spareColumnCount = COLUMN_COUNT - sumBy(entries, getMinColumnSpan);
  const widenedEntry = entries.find(({ type }) => type === 'photo') ?? entries[0];
  return {
    rowSpan: entries.length === 1 && entries[0]?.type === 'photo' ? 2 : 1,
    columns: entries.map((entry) => ({
      columnSpan: getMinColumnSpan(entry) + (entry === widenedEntry ? spareColumnCount : 0),
      entries: [entry],
    })),
  };
}

/** Lays out one day's `entries` in order, as rows without gaps. */
export function buildMosaicRows(entries: AlbumEntry[]): MosaicRow[] {
  const rows: MosaicRow[] = [];
  for (let startIndex = 0; startIndex < entries.length;) {
    const rowEntries = selectRowEntries(entries, startIndex);
    const isFeatured =
      rows.length % FEATURED_ROW_INTERVAL === 0 &&
      rowEntries.length === COLUMN_COUNT &&
      rowEntries[0]?.type === 'photo';
    const isMirrored = rows.length % (2 * FEATURED_ROW_INTERVAL) !== 0;
    rows.push(isFeatured ? buildFeaturedRow(rowEntries, isMirrored) : buildPlainRow(rowEntries));
    startIndex += rowEntries.length;
  }
  return rows;
}

export function listRowEntries(row: MosaicRow): AlbumEntry[] {
  return row.columns.flatMap((column) => column.entries);
}

import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import type { AlbumEntry } from '@/api/types';

import { buildAlbumEntry } from '../../../test/factories';
import { buildMosaicRows, listRowEntries } from './mosaic';

const entriesArbitrary = fc
  .array(fc.constantFrom('photo', 'place', 'note'), { maxLength: 30 })
  .map(buildEntries);

function buildEntries(types: AlbumEntry['type'][]) {
  return types.map((type) => buildAlbumEntry({ type }));
}

/** Returns each row as its tiles' "columns x rows". */
function describeLayout(types: AlbumEntry['type'][]) {
  return buildMosaicRows(buildEntries(types)).map(({ rowSpan, columns }) =>
    columns
      .flatMap(({ columnSpan, entries }) => entries.map(() => `${columnSpan}x${rowSpan / entries.length}`))
      .join(' '),
  );
}

describe('buildMosaicRows', () => {
  it('enlarges a photo in every third row, on alternating sides', () => {
    expect(describeLayout(Array(12).fill('photo'))).toEqual([
      '2x2 1x1 1x1',
      '1x1 1x1 1x1',
      '1x1 1x1 1x1',
      '1x1 1x1 2x2',
    ]);
  });

  it('does not enlarge a place', () => {
    expect(describeLayout(['place', 'photo', 'photo'])).toEqual(['1x1 1x1 1x1']);
  });

  it('gives a spare column to the photo rather than the place', () => {
    expect(describeLayout(['place', 'photo'])).toEqual(['1x1 2x1']);
  });

  it('gives a note two columns', () => {
    expect(describeLayout(['photo', 'note'])).toEqual(['1x1 2x1']);
  });

  it('gives a single photo the full width and two rows', () => {
    expect(describeLayout(['photo'])).toEqual(['3x2']);
  });

  it('fills all three columns of every row', () => {
    const rows = fc.sample(entriesArbitrary, { seed: 1, numRuns: 100 }).flatMap(buildMosaicRows);

    expect(new Set(rows.map((row) => sumBy(row.columns, (column) => column.columnSpan)))).toEqual(
      new Set([3]),
    );
  });

  it('shows every entry exactly once', () => {
    const listSortedIds = (entries: AlbumEntry[]) => entries.map(({ id }) => id).sort();

    for (const entries of fc.sample(entriesArbitrary, { seed: 1, numRuns: 100 })) {
      expect(listSortedIds(buildMosaicRows(entries).flatMap(listRowEntries))).toEqual(listSortedIds(entries));
    }
  });
});

import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';

import type { TimelineNode, TimelineOption } from './types';

const SORT_INDEX_STEP = 1024;

type Sibling = TimelineNode | TimelineOption;

export interface Position {
  sortIndex: number;
  /** Renumbers the siblings. Empty unless no gap remained. */
  siblingChanges: RecordChange[];
}

/** Returns a copy of `records` ordered by `(sortIndex, id)`. */
export function sortRecords<T extends { id: string; sortIndex: number }>(records: T[]): T[] {
  return [...records].sort((a, b) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1));
}

/** Returns the `sortIndex` of the record at `index` in an evenly spaced sequence. */
export function getSpacedSortIndex(index: number): number {
  return (index + 1) * SORT_INDEX_STEP;
}

export function getSortIndex(sibling: Sibling): number {
  if ('item' in sibling) return sibling.item.sortIndex;
  return 'branch' in sibling ? sibling.branch.sortIndex : sibling.option.sortIndex;
}

function setSortIndex(sibling: Sibling, sortIndex: number | undefined): RecordChange[] {
  if ('item' in sibling) return buildUpdateChanges('items', sibling.item, { sortIndex });
  if ('branch' in sibling) return buildUpdateChanges('branches', sibling.branch, { sortIndex });
  return buildUpdateChanges('options', sibling.option, { sortIndex });
}

/** Gives each empty slot the midpoint of its neighbours. Returns null if one of them has no gap. */
function findMidpoints(slots: (Sibling | null)[]): number[] | null {
  const sortIndexes: number[] = [];
  for (const [index, slot] of slots.entries()) {
    if (slot) {
      sortIndexes.push(getSortIndex(slot));
      continue;
    }
    const lowerBound = sortIndexes[index - 1] ?? 0;
    const nextSibling = slots.slice(index).find((laterSlot) => laterSlot !== null);
    const upperBound = nextSibling ? getSortIndex(nextSibling) : lowerBound + 2 * SORT_INDEX_STEP;
    if (upperBound - lowerBound < 2) return null;
    sortIndexes.push(Math.floor((lowerBound + upperBound) / 2));
  }
  return sortIndexes;
}

/** Returns one `sortIndex` per entry of `slots`, a sequence in its new order with null for each inserted record. */
export function allocateSortIndexes(slots: (Sibling | null)[]): {
  sortIndexes: number[];
  siblingChanges: RecordChange[];
} {
  const sortIndexes = findMidpoints(slots) ?? slots.map((_, index) => getSpacedSortIndex(index));
  const siblingChanges = slots.flatMap((slot, index) => (slot ? setSortIndex(slot, sortIndexes[index]) : []));
  return { sortIndexes, siblingChanges };
}

/** Returns the position of a record inserted at `index` of `siblings`, which must not contain that record. */
export function allocatePosition(siblings: Sibling[], index: number): Position {
  const slots = [...siblings.slice(0, index), null, ...siblings.slice(index)];
  const { sortIndexes, siblingChanges } = allocateSortIndexes(slots);
  const sortIndex = sortIndexes[index];
  if (sortIndex === undefined) throw new RangeError(`index (${index}) must be from 0 to ${siblings.length}`);
  return { sortIndex, siblingChanges };
}

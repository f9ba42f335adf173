import type { Item } from '@/api/types';

import { listIntervals, type ItemInterval } from './timeSpans';

function listExclusiveIntervals(items: Item[]): ItemInterval[] {
  return listIntervals(items.filter((item) => item.kind !== 'stay'));
}

/** One interval may start exactly when the other ends. Equal starts overlap, also without an end time. */
function areOverlapping(first: ItemInterval, second: ItemInterval): boolean {
  return first.startMs === second.startMs || (first.startMs < second.endMs && second.startMs < first.endMs);
}

/** Maps the ID of each of `items` that overlaps others to one of those others. Stays overlap nothing. */
export function findOverlaps(items: Item[]): Map<string, Item> {
  const intervals = listExclusiveIntervals(items).sort((a, b) => a.startMs - b.startMs);
  const overlapByItemId = new Map<string, Item>();
  let lastEnding: ItemInterval | undefined;
  for (const interval of intervals) {
    if (lastEnding && areOverlapping(lastEnding, interval)) {
      overlapByItemId.set(interval.item.id, lastEnding.item);
      overlapByItemId.set(lastEnding.item.id, interval.item);
    }
    if (!lastEnding || interval.endMs >= lastEnding.endMs) lastEnding = interval;
  }
  return overlapByItemId;
}

/** Returns those of `otherItems` that overlap any of `items`. */
export function listOverlappingItems(items: Item[], otherItems: Item[]): Item[] {
  const intervals = listExclusiveIntervals(items);
  return listExclusiveIntervals(otherItems)
    .filter((other) => intervals.some((interval) => areOverlapping(interval, other)))
    .map(({ item }) => item);
}

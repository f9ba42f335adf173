import { maxBy, minBy } from 'es-toolkit';

import type { Item } from '@/api/types';
import { getEndTimeZone, type ItemTimes } from '@/domain/time/itemTimes';

import { listAllItems, listCountedItems } from './nodes';
import type { TimelineNode } from './types';

/** The time that `item` occupies, in epoch milliseconds. */
export interface ItemInterval {
  item: Item;
  startMs: number;
  endMs: number;
}

/** From the first start to the last end of some items, in the shape of one item's time fields. */
export interface TimeSpan extends ItemTimes {
  startAt: string;
  startMs: number;
  /** Equal to `startMs` if `endAt` is null. */
  endMs: number;
}

/** Omits items without a start time. A stay occupies only its check-in time. */
export function listIntervals(items: Item[]): ItemInterval[] {
  return items.flatMap((item) => {
    if (item.startAt === null) return [];
    const startMs = Date.parse(item.startAt);
    const endMs = item.endAt === null || item.kind === 'stay' ? startMs : Date.parse(item.endAt);
    return { item, startMs, endMs };
  });
}

/** Returns null if none of `items` has a start time. */
export function getTimeSpan(items: Item[]): TimeSpan | null {
  const intervals = listIntervals(items);
  const first = minBy(intervals, ({ startMs }) => startMs);
  const last = maxBy(intervals, ({ endMs }) => endMs);
  if (!first || !last) return null;
  const hasEnd = last.endMs > first.startMs;
  return {
    day: first.item.day,
    startMs: first.startMs,
    endMs: last.endMs,
    startAt: new Date(first.startMs).toISOString(),
    endAt: hasEnd ? new Date(last.endMs).toISOString() : null,
    timeZone: first.item.timeZone,
    endTimeZone: hasEnd ? getEndTimeZone(last.item) : null,
  };
}

/** A branch has its chosen option's span or, if that has no times, the span of all its options. */
export function getNodeTimeSpan(node: TimelineNode): TimeSpan | null {
  return getTimeSpan(listCountedItems(node)) ?? getTimeSpan(listAllItems(node));
}

import { compact } from 'es-toolkit';

import type { Item } from '@/api/types';

import { addDays, getDayDifference } from './calendarDates';
import { addMinutes, getDurationMinutes, toInstant, toLocalDateTime } from './localTimes';
import { isSameTimeZone } from './timeZones';

export type ItemTimes = Pick<Item, 'day' | 'startAt' | 'endAt' | 'timeZone' | 'endTimeZone'>;

export function getEndTimeZone(item: Pick<ItemTimes, 'timeZone' | 'endTimeZone'>): string {
  return item.endTimeZone ?? item.timeZone;
}

/** Returns the local date of `endAt` in the end zone, or `day` if the item has no end. */
export function getEndDate(item: ItemTimes): string {
  return item.endAt ? toLocalDateTime(item.endAt, getEndTimeZone(item)).date : item.day;
}

/** Returns the local end date minus `day`. For a stay this is its number of nights. */
export function getEndDayOffset(item: ItemTimes): number {
  return getDayDifference(item.day, getEndDate(item));
}

/** Returns the first zone other than `tripTimeZone` in which the item shows a time. */
export function findOtherTimeZone(item: ItemTimes, tripTimeZone: string): string | undefined {
  const shownTimeZones = compact([item.startAt && item.timeZone, item.endAt && getEndTimeZone(item)]);
  return shownTimeZones.find((timeZone) => !isSameTimeZone(timeZone, tripTimeZone));
}

function shiftInstant(instant: string, dayCount: number, timeZone: string): string {
  if (dayCount === 0) return instant;
  const { date, time } = toLocalDateTime(instant, timeZone);
  return toInstant({ date: addDays(date, dayCount), time }, timeZone);
}

/**
 * Returns the fields that put the item on `day` at the same local clock times. If a transition would then
 * put `endAt` at or before `startAt`, the duration is kept instead.
 */
export function moveTimesToDay(item: ItemTimes, day: string): Pick<ItemTimes, 'day' | 'startAt' | 'endAt'> {
  const dayCount = getDayDifference(item.day, day);
  const startAt = item.startAt && shiftInstant(item.startAt, dayCount, item.timeZone);
  const endAt = item.endAt && shiftInstant(item.endAt, dayCount, getEndTimeZone(item));
  if (item.startAt && item.endAt && startAt && endAt && endAt <= startAt) {
    return { day, startAt, endAt: addMinutes(startAt, getDurationMinutes(item.startAt, item.endAt)) };
  }
  return { day, startAt, endAt };
}

import type { Item } from '@/api/types';
import { getDayDifference } from '@/domain/time/calendarDates';
import { getEndDate } from '@/domain/time/itemTimes';

import type { StayContinuation } from './types';

interface Stay {
  item: Item;
  checkOutDate: string;
}

export function listStays(items: Item[]): Stay[] {
  return items
    .filter((item) => item.kind === 'stay')
    .map((item) => ({ item, checkOutDate: getEndDate(item) }));
}

export function listStayContinuations(stays: Stay[], date: string): StayContinuation[] {
  return stays
    .filter(({ item, checkOutDate }) => item.day < date && date <= checkOutDate)
    .map(({ item, checkOutDate }) => ({
      item,
      nightNumber: date === checkOutDate ? null : getDayDifference(item.day, date) + 1,
      nightCount: getDayDifference(item.day, checkOutDate),
    }));
}

import { groupBy } from 'es-toolkit';

import type { Item } from '@/api/types';
import { getEndDate } from '@/domain/time/itemTimes';

/** Returns the transport items that end after their first day, by local end date. */
export function groupArrivalsByDate(items: Item[]): Partial<Record<string, Item[]>> {
  const overnightItems = items.filter((item) => item.kind === 'transport' && getEndDate(item) > item.day);
  return groupBy(overnightItems, (item) => getEndDate(item));
}

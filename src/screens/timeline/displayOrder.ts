import { partition } from 'es-toolkit';

import type { TimelineDay } from '@/domain/timeline/types';

/** Returns the trip's own days, followed by those outside its dates. */
export function sortDaysForDisplay(days: TimelineDay[]): TimelineDay[] {
  return partition(days, (day) => day.dayNumber !== null).flat();
}

export function isFirstOutsideDay(days: TimelineDay[], day: TimelineDay): boolean {
  return days.find(({ dayNumber }) => dayNumber === null) === day;
}

import { compact } from 'es-toolkit';

import type { TripSnapshot } from '@/api/types';
import { isDateInRange, type DateRange } from '@/domain/time/calendarDates';

/** Returns the date of each main-line item, branch and dated cost line. */
function listRecordDates({ items, branches, costLines }: TripSnapshot): string[] {
  return [
    ...items.filter((item) => item.optionId === null).map((item) => item.day),
    ...branches.map((branch) => branch.day),
    ...compact(costLines.map((costLine) => costLine.date)),
  ];
}

/** Returns whether `range` moves both ends of a trip that has dated records, and does not just extend it. */
export function canShiftPlans(snapshot: TripSnapshot, range: DateRange): boolean {
  const { startDate, endDate } = snapshot.trip;
  const movesBothDates = range.startDate !== startDate && range.endDate !== endDate;
  const isExtension = isDateInRange(startDate, range) && isDateInRange(endDate, range);
  return movesBothDates && !isExtension && listRecordDates(snapshot).length > 0;
}

export function countRecordsOutside(snapshot: TripSnapshot, range: DateRange): number {
  return listRecordDates(snapshot).filter((date) => !isDateInRange(date, range)).length;
}

// A calendar date is a `YYYY-MM-DD` string with no zone. Two dates compare correctly as strings.

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
const FRIDAY = 5;

/** Includes both `startDate` and `endDate`. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** A date-only string parses as UTC midnight and is printed in UTC, so the device's zone has no effect. */
function toCalendarDate(utcMidnightMs: number): string {
  return new Date(utcMidnightMs).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Returns `toDate` minus `fromDate` in days. */
export function getDayDifference(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return getDayDifference(startDate, endDate) + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** Returns the 1-based position of `date` in `range`, or null if it is outside. */
export function getDayNumber(date: string, range: DateRange): number | null {
  return isDateInRange(date, range) ? getDayDifference(range.startDate, date) + 1 : null;
}

/** Returns the first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const utcDate = new Date(date);
  return toCalendarDate(Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + monthOffset));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns Friday to Sunday, from the first Friday on or after `date`. */
export function getNextWeekend(date: string): DateRange {
  const startDate = addDays(date, (FRIDAY - getWeekday(date) + 7) % 7);
  return { startDate, endDate: addDays(startDate, 2) };
}

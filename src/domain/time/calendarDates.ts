// A calendar date is a `YYYY-MM-DD` string with no zone. Two dates compare correctly as strings.

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** Includes both `startDate` and `endDate`. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function addDays(date: string, dayCount: number): string {
  // A date-only string parses as UTC and is printed as UTC, so the device's zone has no effect.
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `toDate` minus `fromDate` in days. */
export function getDayDifference(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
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

// A date is a string of the form YYYY-MM-DD, with no time zone.
import { DateTime } from 'luxon';

function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en' });
}

/** Returns a negative number if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days').days;
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

/** Includes both `startDate` and `endDate`. */
export function listDates(startDate: string, endDate: string): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}

export function getWeekday(date: string): string {
  return parseDate(date).toFormat('cccc');
}

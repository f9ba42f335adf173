import { memoize } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { DateRange } from './calendarDates';

const DATE_PATTERNS = {
  /** 5 */
  dayOfMonth: 'd',
  /** Mon */
  weekday: 'ccc',
  /** Monday */
  longWeekday: 'cccc',
  /** Apr 5 */
  short: 'LLL d',
  /** Mon, Apr 5 */
  withWeekday: 'ccc, LLL d',
  /** Apr 5, 2027 */
  withYear: 'LLL d, yyyy',
  /** Monday, April 5 */
  long: 'cccc, LLLL d',
  /** Monday, April 5, 2027 */
  full: 'cccc, LLLL d, yyyy',
  /** April 2027 */
  month: 'LLLL yyyy',
};

type DateStyle = keyof typeof DATE_PATTERNS;

const getDateFormatter = memoize((style: DateStyle) =>
  // Names follow the app's language. For en-US luxon reads its own tables and does not call Intl.
  memoize((date: string): string =>
    DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat(DATE_PATTERNS[style]),
  ),
);

export function formatDate(date: string, style: DateStyle = 'short'): string {
  return getDateFormatter(style)(date);
}

/** Returns "Apr 5 – 11" or "Mar 25 – Apr 3". A range that spans two years always names both. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  style: 'short' | 'withYear' = 'short',
): string {
  if (startDate === endDate) return formatDate(startDate, style);
  const [startYear, startMonth] = startDate.split('-');
  const [endYear, endMonth] = endDate.split('-');
  if (startYear !== endYear)
    return `${formatDate(startDate, 'withYear')} – ${formatDate(endDate, 'withYear')}`;
  const rangeText = `${formatDate(startDate)} – ${formatDate(endDate, startMonth === endMonth ? 'dayOfMonth' : 'short')}`;
  return style === 'withYear' ? `${rangeText}, ${endYear}` : rangeText;
}

/** Formats `range` with its year unless that is the year of `today`. */
export function formatDateRangeFrom(range: DateRange, today: string): string {
  return formatDateRange(range, range.startDate.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
}

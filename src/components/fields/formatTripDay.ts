import { getDayNumber, type DateRange } from '@/domain/time/calendarDates';
import { formatDate } from '@/domain/time/formatDates';
import { i18n } from '@/i18n/i18n';

/** Returns "Day 1 · Mon, Apr 5", or only the date if it is outside `trip`. */
export function formatTripDay(date: string, trip: DateRange): string {
  const dayNumber = getDayNumber(date, trip);
  const dateText = formatDate(date, 'withWeekday');
  return dayNumber === null ? dateText : i18n.t('fields:tripDay', { dayNumber, date: dateText });
}

import { formatDate } from '@/domain/time/formatDates';
import type { TimelineDay } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';

/** Returns "Day 2", or the date of a day outside the trip's dates. */
export function getDayTitle({ date, dayNumber }: Pick<TimelineDay, 'date' | 'dayNumber'>): string {
  return dayNumber === null ? formatDate(date, 'withYear') : i18n.t('timeline:day.title', { dayNumber });
}

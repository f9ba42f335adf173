import { addDays, getNextWeekend, type DateRange } from '@/domain/time/calendarDates';
import { i18n } from '@/i18n/i18n';

const PRESET_DAY_COUNTS = [3, 7, 10, 14];

/** Returns the common lengths of a trip that starts on `startDate`, and the first weekend from that date on. */
export function listDatePresets(startDate: string): { label: string; range: DateRange }[] {
  return [
    { label: i18n.t('fields:dates.weekend'), range: getNextWeekend(startDate) },
    ...PRESET_DAY_COUNTS.map((dayCount) => ({
      label: i18n.t('fields:dates.dayCount', { count: dayCount }),
      range: { startDate, endDate: addDays(startDate, dayCount - 1) },
    })),
  ];
}

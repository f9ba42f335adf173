import { memoize } from 'es-toolkit';

import { createTimeFormatter, type TimeFormatter } from '@/domain/time/formatTimes';
import { useServices } from '@/services/ServicesContext';

const getTimeFormatter = memoize(createTimeFormatter);

/** Returns a stable formatter for the device's 12-hour or 24-hour clock. */
export function useTimeFormatter(): TimeFormatter {
  return getTimeFormatter(useServices().locale.uses24HourClock);
}

import { formatDateRangeFrom } from '@/domain/time/formatDates';
import { toLocalDateTime } from '@/domain/time/localTimes';
import { useServices } from '@/services/ServicesContext';

import { useToday } from './useClock';
import { useTimeFormatter } from './useTimeFormatter';

interface TimestampFormatter {
  /** Returns the calendar date as `yyyy-MM-dd`. */
  getLocalDate: (instant: string) => string;
  /** Returns "Apr 6", with the year unless it is the current one. */
  formatLocalDate: (instant: string) => string;
  formatLocalTime: (instant: string) => string;
}

/** Formats instants that belong to no trip's zone, such as `createdAt`, in the device's zone. */
export function useTimestampFormatter(): TimestampFormatter {
  const { timeZone } = useServices().locale;
  const { formatTime } = useTimeFormatter();
  const today = useToday();

  function getLocalDate(instant: string): string {
    return toLocalDateTime(instant, timeZone).date;
  }

  function formatLocalDate(instant: string): string {
    const date = getLocalDate(instant);
    return formatDateRangeFrom({ startDate: date, endDate: date }, today);
  }

  return { getLocalDate, formatLocalDate, formatLocalTime: (instant) => formatTime(instant, timeZone) };
}

import { formatDateRangeFrom } from '@/domain/time/formatDates';
import { toLocalDateTime } from '@/domain/time/localTimes';
import { useToday } from '@/hooks/useClock';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { useServices } from '@/services/ServicesContext';

/** Returns "Apr 6, 09:12" in the device's zone, with the year unless it is the current one. */
export function useTimestampLabel(instant: string): string {
  const { timeZone } = useServices().locale;
  const { formatTime } = useTimeFormatter();
  const today = useToday();
  const { date } = toLocalDateTime(instant, timeZone);
  return `${formatDateRangeFrom({ startDate: date, endDate: date }, today)}, ${formatTime(instant, timeZone)}`;
}

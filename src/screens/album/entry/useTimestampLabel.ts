import { useTimestampFormatter } from '@/hooks/useTimestampFormatter';

/** Returns `instant` as "Apr 6, 09:12". */
export function useTimestampLabel(instant: string): string {
  const { formatLocalDate, formatLocalTime } = useTimestampFormatter();
  return `${formatLocalDate(instant)}, ${formatLocalTime(instant)}`;
}

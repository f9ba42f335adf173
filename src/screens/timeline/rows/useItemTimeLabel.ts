import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { getEndDayOffset } from '@/domain/time/itemTimes';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';

/** Returns null for an item without a time. An overnight stay shows its check-out on that day instead. */
export function useItemTimeLabel(item: Item): string | null {
  const { t } = useTranslation('timeline');
  const { formatItemTimes, formatZonedTime } = useTimeFormatter();
  if (item.kind !== 'stay' || getEndDayOffset(item) <= 0) return formatItemTimes(item);
  return item.startAt
    ? t('stay.checkInAt', { time: formatZonedTime(item.startAt, item.timeZone) })
    : t('stay.checkIn');
}

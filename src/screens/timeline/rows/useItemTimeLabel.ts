import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { getEndDayOffset } from '@/domain/time/itemTimes';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';

/** An overnight stay gets only its check-in time, because the row on its last day shows the check-out. */
export function useItemTimeLabel(item: Item): string {
  const { t } = useTranslation('timeline');
  const { formatItemTimes, formatZonedTime } = useTimeFormatter();
  if (item.kind !== 'stay' || getEndDayOffset(item) <= 0) return formatItemTimes(item) ?? t('item.anyTime');
  return item.startAt
    ? t('stay.checkInAt', { time: formatZonedTime(item.startAt, item.timeZone) })
    : t('stay.checkIn');
}

import type { Item } from '@/api/types';
import { toLocalDateTime } from '@/domain/time/localTimes';
import { i18n } from '@/i18n/i18n';

/** Names a new branch after the part of the day in which `firstItem` starts, or else after its title. */
export function getDefaultBranchLabel(firstItem: Item): string {
  if (firstItem.startAt === null) return firstItem.title;
  const { time } = toLocalDateTime(firstItem.startAt, firstItem.timeZone);
  if (time < '12:00') return i18n.t('timeline:partsOfDay.morning');
  return i18n.t(time < '17:00' ? 'timeline:partsOfDay.afternoon' : 'timeline:partsOfDay.evening');
}

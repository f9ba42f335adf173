import type { Item } from '@/api/types';
import { toLocalDateTime } from '@/domain/time/localTimes';
import { i18n } from '@/i18n/i18n';

/** Names a new branch after its first item's part of the day or kind, so that the label fits every option. */
export function getDefaultBranchLabel({ kind, startAt, timeZone }: Item): string {
  if (startAt === null || kind === 'stay' || kind === 'transport') {
    return i18n.t(`branches:addDecision.defaultLabels.${kind}`);
  }
  const { time } = toLocalDateTime(startAt, timeZone);
  if (time < '12:00') return i18n.t('timeline:partsOfDay.morning');
  return i18n.t(time < '17:00' ? 'timeline:partsOfDay.afternoon' : 'timeline:partsOfDay.evening');
}

import { compact } from 'es-toolkit';

import { toLocalDateTime } from '@/domain/time/localTimes';
import {
  findOption,
  listAllItems,
  listCountedItems,
  listSequence,
  type SequenceKey,
} from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';

const FIRST_START_TIME = '09:00';

/**
 * Returns where the time picker starts for an item without a time: after the last timed item of its
 * sequence, or else together with the other options of its branch.
 */
export function suggestStartTime(timeline: Timeline, sequenceKey: SequenceKey, timeZone: string): string {
  const previousItem = listSequence(timeline, sequenceKey)
    .flatMap(listCountedItems)
    .findLast((item) => item.startAt);
  const branchNode = findOption(timeline, sequenceKey.optionId)?.node;
  const alternativeItem = branchNode && listAllItems(branchNode).find((item) => item.startAt);
  const suggestion = compact([previousItem?.endAt, previousItem?.startAt, alternativeItem?.startAt])
    .map((instant) => toLocalDateTime(instant, timeZone))
    .find(({ date }) => date === sequenceKey.day);
  return suggestion?.time ?? FIRST_START_TIME;
}

import { pick } from 'es-toolkit';

import { DEFAULT_ITEM_FIELDS, getDefaultTimeZone } from '@/domain/timeline/editItems';
import { findOption, listAllItems, type SequenceKey } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';

import type { EditableItemFields } from './itemForm';

/** The first item of an option starts with the kind and times of the item that it is an alternative to. */
export function buildNewItem(timeline: Timeline, sequenceKey: SequenceKey): EditableItemFields {
  const parent = findOption(timeline, sequenceKey.optionId);
  const replacedItem =
    parent?.option.items.length === 0
      ? (parent.node.chosenOption?.items[0] ?? listAllItems(parent.node)[0])
      : undefined;
  return {
    ...DEFAULT_ITEM_FIELDS,
    kind: 'sight',
    title: '',
    day: sequenceKey.day,
    timeZone: getDefaultTimeZone(timeline, sequenceKey),
    ...(replacedItem && pick(replacedItem, ['kind', 'startAt', 'endAt', 'timeZone', 'endTimeZone'])),
  };
}

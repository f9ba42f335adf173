import type { Item } from '@/api/types';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChanges,
  getRecordFields,
} from '@/domain/changes/buildChanges';
import { UNSYNCED_UPDATED_AT, type RecordChange, type RecordFields } from '@/domain/changes/types';
import { getEndTimeZone } from '@/domain/time/itemTimes';

import { positionNode } from './chronology';
import { findOption, listCountedItems, listSequence, toItemNode, type SequenceKey } from './nodes';
import type { Position } from './sortIndexes';
import type { BranchNode, CreateId, Timeline } from './types';

export type ItemFields = Omit<RecordFields<'items'>, 'sortIndex'>;
type NewItemFields = Pick<ItemFields, 'day' | 'kind' | 'title' | 'timeZone'> & Partial<ItemFields>;

export const DEFAULT_ITEM_FIELDS = {
  optionId: null,
  startAt: null,
  endAt: null,
  endTimeZone: null,
  placeName: null,
  lat: null,
  lon: null,
  costMinor: null,
  notes: '',
  links: [],
  reservationCode: null,
  done: false,
  photoIds: [],
} satisfies Partial<ItemFields>;

/** Returns the end zone of the last item before the end of a sequence, or the trip's zone if there is none. */
export function getDefaultTimeZone(timeline: Timeline, { day, optionId }: SequenceKey): string {
  const nodes = timeline.days.filter(({ date }) => date <= day).flatMap((earlierDay) => earlierDay.nodes);
  const parent = findOption(timeline, optionId);
  const previousNodes = parent ? nodes.slice(0, nodes.indexOf(parent.node)) : nodes;
  const previousItem = parent?.option.items.at(-1) ?? previousNodes.flatMap(listCountedItems).at(-1);
  return previousItem ? getEndTimeZone(previousItem) : timeline.snapshot.trip.timeZone;
}

/** Returns `node` with `item` in the option `item.optionId` and in no other. Costs are not recomputed. */
function upsertOptionItem(node: BranchNode, item: Item): BranchNode {
  const options = node.options.map((option) => {
    const otherItems = option.items.filter(({ id }) => id !== item.id);
    return { ...option, items: option.id === item.optionId ? [...otherItems, item] : otherItems };
  });
  return { ...node, options, chosenOption: options.find(({ id }) => id === node.chosenOption?.id) ?? null };
}

/** An item in an option can change its branch's start time, and with it the branch's position. */
function repositionParentBranch(timeline: Timeline, item: Item): RecordChange[] {
  const node = findOption(timeline, item.optionId)?.node;
  if (!node) return [];
  const sequence = listSequence(timeline, { day: item.day, optionId: null }).filter(
    ({ id }) => id !== item.id,
  );
  const { sortIndex, siblingChanges } = positionNode(sequence, upsertOptionItem(node, item));
  return [...buildUpdateChanges('branches', node.branch, { sortIndex }), ...siblingChanges];
}

/** An item that leaves the option `previousOptionId` for the same day's main line goes after that branch. */
function positionItem(timeline: Timeline, item: Item, previousOptionId: string | null): Position {
  const sequence = listSequence(timeline, item);
  const previousBranchId = findOption(timeline, previousOptionId)?.node.id;
  const branchIndex = sequence.findIndex(({ id }) => id === previousBranchId);
  return positionNode(sequence, toItemNode(item), branchIndex === -1 ? sequence.length : branchIndex + 1);
}

/** An option's items share its branch's day, so an item on any other day belongs to the main line. */
function resolveOptionId(timeline: Timeline, { day, optionId }: SequenceKey): string | null {
  return findOption(timeline, optionId)?.node.branch.day === day ? optionId : null;
}

/** Puts an item with a start time at its chronological position, and any other at the end of its sequence. */
export function createItem(timeline: Timeline, newFields: NewItemFields, createId: CreateId): RecordChange[] {
  const fields = { ...DEFAULT_ITEM_FIELDS, ...newFields };
  const item: Item = {
    ...fields,
    id: createId(),
    tripId: timeline.snapshot.trip.id,
    optionId: resolveOptionId(timeline, fields),
    sortIndex: 0,
    updatedAt: UNSYNCED_UPDATED_AT,
    updatedBy: null,
  };
  const { sortIndex, siblingChanges } = positionItem(timeline, item, null);
  return [
    buildCreateChange('items', item.id, { ...getRecordFields<'items'>(item), sortIndex }),
    ...siblingChanges,
    ...repositionParentBranch(timeline, item),
  ];
}

/** An option that is named after its only item follows that item's new `title`. */
function renameParentOption(timeline: Timeline, item: Item, title: string | undefined): RecordChange[] {
  const parent = findOption(timeline, item.optionId)?.option;
  if (title === undefined || parent?.items.length !== 1 || parent.option.name !== item.title) return [];
  return buildUpdateChanges('options', parent.option, { name: title });
}

/**
 * Changes those of `nextFields` that differ from `item`, and repositions it if its day, option or start changed.
 *
 * @param item the record as the user saw it, so that another member's later edits to other fields are kept
 */
export function updateItem(timeline: Timeline, item: Item, nextFields: Partial<ItemFields>): RecordChange[] {
  const [change] = buildUpdateChanges('items', item, nextFields);
  if (!change) return [];
  const { fields } = change;
  const optionChanges = renameParentOption(timeline, item, fields.title);
  if (!('day' in fields || 'optionId' in fields || 'startAt' in fields)) return [change, ...optionChanges];

  const editedItem = { ...item, ...fields };
  const optionId = resolveOptionId(timeline, editedItem);
  const movedItem = { ...editedItem, optionId };
  const { sortIndex, siblingChanges } = positionItem(timeline, movedItem, item.optionId);
  return [
    ...buildUpdateChanges('items', item, { ...fields, optionId, sortIndex }),
    ...optionChanges,
    ...siblingChanges,
    ...repositionParentBranch(timeline, movedItem),
  ];
}

/** Also unlinks the items' to-dos, so that an undo links them again. */
export function deleteItems(timeline: Timeline, items: Item[]): RecordChange[] {
  const itemIds = new Set<string | null>(items.map(({ id }) => id));
  const linkedTodos = timeline.snapshot.todos.filter((todo) => itemIds.has(todo.itemId));
  return [
    ...linkedTodos.flatMap((todo) => buildUpdateChanges('todos', todo, { itemId: null })),
    ...items.map((item) => buildDeleteChange('items', item)),
  ];
}

import type { Item } from '@/api/types';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';
import { getEndDayOffset, moveTimesToDay, type ItemTimes } from '@/domain/time/itemTimes';
import { addMinutes } from '@/domain/time/localTimes';

import { findChronologicalIndex } from './chronology';
import { updateItem } from './editItems';
import { listAllItems, listSequence, type BranchOption, type SequenceKey } from './nodes';
import { allocatePosition, type Position } from './sortIndexes';
import { getNodeTimeSpan, listIntervals, type TimeSpan } from './timeSpans';
import { isInTimeOrder, suggestOffsetMinutes, type NeighborSpans } from './timeSuggestion';
import type { Timeline, TimelineNode } from './types';

type Instants = Pick<Item, 'startAt' | 'endAt'>;

/** The two ways to complete a drop that contradicts the node's time. A branch's items change together. */
export interface TimeConflict {
  type: 'timeConflict';
  currentTimes: ItemTimes;
  /** A time that fits, with the same duration. Null if the node's day has none. */
  suggestion: { times: ItemTimes; changes: RecordChange[] } | null;
  removeTimeChanges: RecordChange[];
}

type MoveResult = { type: 'moved'; changes: RecordChange[] } | TimeConflict;

function getSequenceKey(node: TimelineNode): SequenceKey {
  return node.type === 'item' ? node.item : { day: node.branch.day, optionId: null };
}

function shiftInstants({ startAt, endAt }: Instants, offsetMinutes: number): Instants {
  return {
    startAt: startAt && addMinutes(startAt, offsetMinutes),
    endAt: endAt && addMinutes(endAt, offsetMinutes),
  };
}

/** A different check-in time does not change the check-out on a later day. */
function shiftItem(item: Item, offsetMinutes: number): Instants {
  const instants = shiftInstants(item, offsetMinutes);
  return item.kind === 'stay' && getEndDayOffset(item) > 0 ? { ...instants, endAt: item.endAt } : instants;
}

function findNeighborSpans(siblings: TimelineNode[], index: number): NeighborSpans {
  const listSpans = (nodes: TimelineNode[]): TimeSpan[] =>
    nodes.flatMap((node) => getNodeTimeSpan(node) ?? []);
  return { previous: listSpans(siblings.slice(0, index)).at(-1), next: listSpans(siblings.slice(index))[0] };
}

/** Puts `node` at `position` on `day`, and gives each of its items the times that `getTimes` returns. */
function buildMoveChanges(
  node: TimelineNode,
  day: string,
  { sortIndex, siblingChanges }: Position,
  getTimes: (item: Item) => Partial<ItemTimes>,
): RecordChange[] {
  if (node.type === 'item') {
    return [
      ...buildUpdateChanges('items', node.item, { ...getTimes(node.item), sortIndex }),
      ...siblingChanges,
    ];
  }
  return [
    ...buildUpdateChanges('branches', node.branch, { day, sortIndex }),
    ...listAllItems(node).flatMap((item) => buildUpdateChanges('items', item, getTimes(item))),
    ...siblingChanges,
  ];
}

/** Moves `node` to `toIndex` of its own sequence: its day's main line, or the items of its option. */
export function moveTimelineNode(timeline: Timeline, node: TimelineNode, toIndex: number): MoveResult {
  const sequenceKey = getSequenceKey(node);
  const sequence = listSequence(timeline, sequenceKey);
  if (sequence[toIndex]?.id === node.id) return { type: 'moved', changes: [] };

  const siblings = sequence.filter(({ id }) => id !== node.id);
  // Another member can shorten the sequence during a drag.
  const index = Math.min(toIndex, siblings.length);
  const position = allocatePosition(siblings, index);
  const buildChanges = (getTimes: (item: Item) => Partial<ItemTimes>): RecordChange[] =>
    buildMoveChanges(node, sequenceKey.day, position, getTimes);

  const span = getNodeTimeSpan(node);
  const neighbors = findNeighborSpans(siblings, index);
  if (!span || isInTimeOrder(span.startMs, neighbors))
    return { type: 'moved', changes: buildChanges(() => ({})) };

  const conflict: TimeConflict = {
    type: 'timeConflict',
    currentTimes: span,
    suggestion: null,
    removeTimeChanges: buildChanges(() => ({ startAt: null, endAt: null, endTimeZone: null })),
  };
  const offsetMinutes = suggestOffsetMinutes(span, listIntervals(listAllItems(node)), neighbors);
  if (offsetMinutes === null) return conflict;
  const times = { ...span, ...shiftInstants(span, offsetMinutes) };
  return {
    ...conflict,
    suggestion: { times, changes: buildChanges((item) => shiftItem(item, offsetMinutes)) },
  };
}

/** Keeps local clock times. An item in an option goes to the main line of `day`. */
export function moveNodeToDay(timeline: Timeline, node: TimelineNode, day: string): RecordChange[] {
  if (node.type === 'item') return updateItem(timeline, node.item, moveTimesToDay(node.item, day));
  if (node.branch.day === day) return [];
  const siblings = listSequence(timeline, { day, optionId: null });
  const span = getNodeTimeSpan(node);
  const startAt = span && moveTimesToDay(span, day).startAt;
  const index = findChronologicalIndex(siblings, startAt ? Date.parse(startAt) : undefined);
  return buildMoveChanges(node, day, allocatePosition(siblings, index), (item) => moveTimesToDay(item, day));
}

/** Moves `item` from the main line or from another option, and to the branch's day if that differs. */
export function moveItemIntoOption(
  timeline: Timeline,
  item: Item,
  { node, option }: BranchOption,
): RecordChange[] {
  return updateItem(timeline, item, { ...moveTimesToDay(item, node.branch.day), optionId: option.id });
}

export function moveItemOutOfOption(timeline: Timeline, item: Item): RecordChange[] {
  return updateItem(timeline, item, { optionId: null });
}

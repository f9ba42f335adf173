import type { Item, ItemKind, OptionTag } from '@/api/types';
import { buildCreateChange, buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';
import { toInstant } from '@/domain/time/localTimes';
import { findChronologicalIndex } from '@/domain/timeline/chronology';
import { DEFAULT_ITEM_FIELDS, getDefaultTimeZone } from '@/domain/timeline/editItems';
import { listAllItems, listSequence } from '@/domain/timeline/nodes';
import { allocatePosition, getSpacedSortIndex } from '@/domain/timeline/sortIndexes';
import type { CreateId, Timeline, TimelineDay, TimelineNode } from '@/domain/timeline/types';

import { DEFAULT_OPTION_FIELDS } from './editOptions';

type MakeBranchDisabledReason = 'emptySelection' | 'notOnMainLine' | 'differentDays' | 'notAdjacent';

interface CreatedBranch {
  changes: RecordChange[];
  branchId: string;
}

interface CreatedBranchFromItems extends CreatedBranch {
  /** Option B, which the user fills next. */
  emptyOptionId: string;
}

interface BranchFromItems {
  itemIds: string[];
  label: string;
  /** The tags of options A and B. */
  tags?: [OptionTag, OptionTag];
}

export interface NewDecision {
  day: string;
  label: string;
  /** The kind of the one item that each option gets. */
  kind: ItemKind;
  /** The local start time of those items as `HH:mm`, or null. */
  startTime: string | null;
  options: { name: string; costMinor: number | null }[];
}

/** The nodes of `day` from `startIndex` up to, and excluding, `endIndex`. */
interface NodeRange {
  day: TimelineDay;
  startIndex: number;
  endIndex: number;
}

function findSelectedRange(timeline: Timeline, itemIds: string[]): NodeRange | MakeBranchDisabledReason {
  const selectedIds = new Set(itemIds);
  const isSelected = (node: TimelineNode): boolean => node.type === 'item' && selectedIds.has(node.id);
  const days = timeline.days.filter((day) => day.nodes.some(isSelected));
  if (days.flatMap((day) => day.nodes.filter(isSelected)).length < selectedIds.size) return 'notOnMainLine';

  const [day] = days;
  if (!day) return 'emptySelection';
  if (days.length > 1) return 'differentDays';
  const startIndex = day.nodes.findIndex(isSelected);
  const endIndex = startIndex + selectedIds.size;
  return day.nodes.slice(startIndex, endIndex).every(isSelected)
    ? { day, startIndex, endIndex }
    : 'notAdjacent';
}

/** Returns null if `itemIds` are adjacent main-line items of one day. */
export function getMakeBranchDisabledReason(
  timeline: Timeline,
  itemIds: string[],
): MakeBranchDisabledReason | null {
  const range = findSelectedRange(timeline, itemIds);
  return typeof range === 'string' ? range : null;
}

/** Replaces the items with a branch: they become its chosen option A, beside an empty option B. */
export function createBranchFromItems(
  timeline: Timeline,
  { itemIds, label, tags }: BranchFromItems,
  createId: CreateId,
): CreatedBranchFromItems {
  const range = findSelectedRange(timeline, itemIds);
  if (typeof range === 'string')
    throw new Error(`itemIds (${itemIds.join()}) cannot form a branch: ${range}`);

  const { day, startIndex, endIndex } = range;
  const items = day.nodes.slice(startIndex, endIndex).flatMap(listAllItems);
  const siblings = day.nodes.filter(({ id }) => !itemIds.includes(id));
  const { sortIndex, siblingChanges } = allocatePosition(siblings, startIndex);
  const [branchId, chosenOptionId, emptyOptionId] = [createId(), createId(), createId()];

  const createOption = (id: string, name: string, index: number): RecordChange =>
    buildCreateChange('options', id, {
      ...DEFAULT_OPTION_FIELDS,
      branchId,
      name,
      sortIndex: getSpacedSortIndex(index),
      tag: tags?.[index] ?? null,
    });

  const changes = [
    buildCreateChange('branches', branchId, { label, day: day.date, sortIndex, chosenOptionId }),
    createOption(chosenOptionId, 'A', 0),
    createOption(emptyOptionId, 'B', 1),
    ...items.flatMap((item, index) =>
      buildUpdateChanges('items', item, { optionId: chosenOptionId, sortIndex: getSpacedSortIndex(index) }),
    ),
    ...siblingChanges,
  ];
  return { changes, branchId, emptyOptionId };
}

/** Makes the main-line `item` the main plan of a new branch, beside an empty backup. */
export function addBackup(
  timeline: Timeline,
  item: Item,
  label: string,
  createId: CreateId,
): CreatedBranchFromItems {
  return createBranchFromItems(timeline, { itemIds: [item.id], label, tags: ['main', 'backup'] }, createId);
}

/** Creates an undecided branch. Each option gets one item of the same name, which holds its price. */
export function addDecision(timeline: Timeline, decision: NewDecision, createId: CreateId): CreatedBranch {
  const { day, label, kind, startTime } = decision;
  const timeZone = getDefaultTimeZone(timeline, { day, optionId: null });
  const startAt = startTime === null ? null : toInstant({ date: day, time: startTime }, timeZone);
  const siblings = listSequence(timeline, { day, optionId: null });
  const branchIndex = findChronologicalIndex(siblings, startAt ? Date.parse(startAt) : undefined);
  const { sortIndex, siblingChanges } = allocatePosition(siblings, branchIndex);

  const branchId = createId();
  const itemFields = {
    ...DEFAULT_ITEM_FIELDS,
    day,
    kind,
    startAt,
    timeZone,
    sortIndex: getSpacedSortIndex(0),
  };
  const optionChanges = decision.options.flatMap(({ name, costMinor }, index) => {
    const optionId = createId();
    const optionFields = { ...DEFAULT_OPTION_FIELDS, branchId, name, sortIndex: getSpacedSortIndex(index) };
    return [
      buildCreateChange('options', optionId, optionFields),
      buildCreateChange('items', createId(), { ...itemFields, optionId, title: name, costMinor }),
    ];
  });
  const branchChange = buildCreateChange('branches', branchId, {
    label,
    day,
    sortIndex,
    chosenOptionId: null,
  });
  return { changes: [branchChange, ...optionChanges, ...siblingChanges], branchId };
}

import type { Option } from '@/api/types';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChanges,
  getRecordFields,
} from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';
import { limits } from '@/domain/limits';
import { DEFAULT_ITEM_FIELDS, deleteItems, getDefaultTimeZone } from '@/domain/timeline/editItems';
import { listAllItems, type BranchOption } from '@/domain/timeline/nodes';
import { allocatePosition, getSpacedSortIndex } from '@/domain/timeline/sortIndexes';
import type { BranchNode, CreateId, Timeline } from '@/domain/timeline/types';

import { clearChoice } from './choices';
import { getFirstUnusedLetter } from './optionLetters';

export type OptionDetails = Pick<Option, 'name' | 'tag' | 'notes'>;

interface CreatedOption {
  changes: RecordChange[];
  optionId: string;
}

export const DEFAULT_OPTION_FIELDS = { source: 'manual', tag: null, notes: '' } satisfies Partial<Option>;

export function canAddOption(node: BranchNode): boolean {
  return node.options.length < limits.optionsPerBranch;
}

export function canDeleteOption(node: BranchNode): boolean {
  return node.options.length > 1;
}

/** Returns the default name of a new option. */
export function getNextOptionLetter(node: BranchNode): string {
  return getFirstUnusedLetter(node.options.map(({ letter }) => letter));
}

function insertOption(
  node: BranchNode,
  index: number,
  details: Partial<OptionDetails>,
  createId: CreateId,
): CreatedOption {
  const { sortIndex, siblingChanges } = allocatePosition(node.options, index);
  const optionId = createId();
  const defaults = { ...DEFAULT_OPTION_FIELDS, name: getNextOptionLetter(node) };
  const createChange = buildCreateChange('options', optionId, {
    ...defaults,
    ...details,
    branchId: node.id,
    sortIndex,
  });
  return { changes: [createChange, ...siblingChanges], optionId };
}

/** Appends an empty option. */
export function addOption(
  node: BranchNode,
  details: Partial<OptionDetails>,
  createId: CreateId,
): CreatedOption {
  return insertOption(node, node.options.length, details, createId);
}

/** Appends an option with one item of the same name, which takes the kind and start of the branch's first item. */
export function addPricedOption(
  timeline: Timeline,
  node: BranchNode,
  { costMinor, ...details }: OptionDetails & { costMinor: number },
  createId: CreateId,
): CreatedOption {
  const { changes, optionId } = addOption(node, details, createId);
  const { day } = node.branch;
  const [firstItem] = listAllItems(node);
  const itemChange = buildCreateChange('items', createId(), {
    ...DEFAULT_ITEM_FIELDS,
    optionId,
    day,
    sortIndex: getSpacedSortIndex(0),
    title: details.name,
    costMinor,
    kind: firstItem?.kind ?? 'other',
    startAt: firstItem?.startAt ?? null,
    timeZone: firstItem?.timeZone ?? getDefaultTimeZone(timeline, { day, optionId: null }),
  });
  return { changes: [...changes, itemChange], optionId };
}

/** Inserts a copy after `option`. The copy has no tag, so that each tagged plan keeps its option. */
export function duplicateOption(
  { node, option }: BranchOption,
  name: string,
  createId: CreateId,
): RecordChange[] {
  const index = node.options.findIndex(({ id }) => id === option.id) + 1;
  const { changes, optionId } = insertOption(node, index, { name, notes: option.option.notes }, createId);
  const itemChanges = option.items.map((item) =>
    buildCreateChange('items', createId(), { ...getRecordFields<'items'>(item), optionId, done: false }),
  );
  return [...changes, ...itemChanges];
}

/** @param option the record as the user saw it */
export function updateOption(option: Option, details: Partial<OptionDetails>): RecordChange[] {
  return buildUpdateChanges('options', option, details);
}

export function moveOption({ node, option }: BranchOption, toIndex: number): RecordChange[] {
  if (node.options[toIndex]?.id === option.id) return [];
  const siblings = node.options.filter(({ id }) => id !== option.id);
  const { sortIndex, siblingChanges } = allocatePosition(siblings, toIndex);
  return [...buildUpdateChanges('options', option.option, { sortIndex }), ...siblingChanges];
}

/** Deletes the option and its items. Deleting the chosen option leaves the branch undecided. */
export function deleteOption(timeline: Timeline, { node, option }: BranchOption): RecordChange[] {
  if (!canDeleteOption(node)) throw new Error(`option (${option.id}) is the only option of its branch`);
  return [
    ...(node.chosenOption?.id === option.id ? clearChoice(node) : []),
    ...deleteItems(timeline, option.items),
    buildDeleteChange('options', option.option),
  ];
}

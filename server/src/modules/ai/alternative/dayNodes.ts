import type { Branch, Item, Option } from '../../records/schemas.js';
import type { Trip, TripSnapshot } from '../../trips/schemas.js';

export interface OptionWithItems extends Option {
  items: Item[];
}

export interface ItemNode {
  type: 'item';
  record: Item;
}

export interface BranchNode {
  type: 'branch';
  record: Branch;
  options: OptionWithItems[];
}

/** One position in a day's sequence: a main-line item or a branch. */
export type DayNode = ItemNode | BranchNode;

/** The part of a snapshot that alternatives read. It excludes the members. */
export interface TripPlan extends Pick<TripSnapshot, 'items' | 'branches' | 'options'> {
  trip: Omit<
    Trip,
    'ownerId' | 'title' | 'createdByAi' | 'coverPhotoId' | 'revision' | 'updatedAt' | 'updatedBy'
  >;
}

type SortedRecord = Pick<Item, 'id' | 'sortIndex'>;

function compareRecords(first: SortedRecord, second: SortedRecord): number {
  return first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1);
}

function buildBranchNode(branch: Branch, { items, options }: TripPlan): BranchNode {
  const branchOptions = options
    .filter((option) => option.branchId === branch.id)
    .sort(compareRecords)
    .map((option) => ({
      ...option,
      items: items.filter((item) => item.optionId === option.id).sort(compareRecords),
    }));
  return { type: 'branch', record: branch, options: branchOptions };
}

export function listDayNodes(plan: TripPlan, day: string): DayNode[] {
  const itemNodes = plan.items
    .filter((item) => item.day === day && item.optionId === null)
    .map((record): DayNode => ({ type: 'item', record }));
  const branchNodes = plan.branches
    .filter((branch) => branch.day === day)
    .map((branch) => buildBranchNode(branch, plan));
  return [...itemNodes, ...branchNodes].sort((first, second) => compareRecords(first.record, second.record));
}

/**
 * Returns the items that can take place together with a new option tagged `tag`: those of the chosen
 * option and of options with the same tag, or of every option if the branch is undecided.
 */
export function listActiveItems(node: DayNode, tag: Option['tag']): Item[] {
  if (node.type === 'item') return [node.record];
  const { chosenOptionId } = node.record;
  return node.options
    .filter((option) => chosenOptionId === null || option.id === chosenOptionId || option.tag === tag)
    .flatMap((option) => option.items);
}

import type { Item } from '@/api/types';
import { toCostRange, type CostRange } from '@/domain/budget/costRange';

import type { BranchNode, ItemNode, Timeline, TimelineDay, TimelineNode, TimelineOption } from './types';

export function toItemNode(item: Item): ItemNode {
  return { type: 'item', id: item.id, item };
}

export function isBranchNode(node: TimelineNode): node is BranchNode {
  return node.type === 'branch';
}

export function isUndecided(node: TimelineNode): boolean {
  return node.type === 'branch' && node.chosenOption === null;
}

/** True for an option from "Add decision", until it gets another name or another item. */
export function isNamedAfterOnlyItem({ option, items }: TimelineOption): boolean {
  return items.length === 1 && items[0]?.title === option.name;
}

export function getNodeTitle(node: TimelineNode): string {
  return node.type === 'item' ? node.item.title : node.branch.label;
}

export function getNodeCostRange(node: TimelineNode): CostRange {
  return node.type === 'item' ? toCostRange(node.item.costMinor ?? 0) : node.costRange;
}

/** Returns the item of an item node, or the items of all of a branch's options. */
export function listAllItems(node: TimelineNode): Item[] {
  return node.type === 'item' ? [node.item] : node.options.flatMap((option) => option.items);
}

/** Returns the item of an item node, or the items of a branch's chosen option. */
export function listCountedItems(node: TimelineNode): Item[] {
  return node.type === 'item' ? [node.item] : (node.chosenOption?.items ?? []);
}

export function findDay(timeline: Timeline, date: string): TimelineDay | undefined {
  return timeline.days.find((day) => day.date === date);
}

export function findBranch(timeline: Timeline, branchId: string): BranchNode | undefined {
  return timeline.branches.find((node) => node.id === branchId);
}

/** An option together with its branch. */
export interface BranchOption {
  node: BranchNode;
  option: TimelineOption;
}

export function findOption(timeline: Timeline, optionId: string | null): BranchOption | undefined {
  for (const node of timeline.branches) {
    const option = node.options.find(({ id }) => id === optionId);
    if (option) return { node, option };
  }
  return undefined;
}

/** Identifies an ordered list of nodes: a day's main line, or the items of the option `optionId`. */
export type SequenceKey = Pick<Item, 'day' | 'optionId'>;

export function listSequence(timeline: Timeline, { day, optionId }: SequenceKey): TimelineNode[] {
  return findOption(timeline, optionId)?.option.items.map(toItemNode) ?? findDay(timeline, day)?.nodes ?? [];
}

// The server applies the same rules. Change both with a case in server/test/ai/targetCases.json.
import { compact, maxBy } from 'es-toolkit';

import type { AlternativeProposal, ErrorCode, Item, OptionTag } from '@/api/types';
import { listCheapestOptions } from '@/domain/branches/optionRanking';
import { limits } from '@/domain/limits';
import { listAllItems } from '@/domain/timeline/nodes';
import type { BranchNode, TimelineNode } from '@/domain/timeline/types';

/** A part of a day that an alternative can replace: a branch, or a range of adjacent main-line items. */
export interface AlternativeTarget {
  /** The ID of the branch, or of the range's first item. */
  id: string;
  /** Null for a range. */
  node: BranchNode | null;
  /** For a branch, the items of its chosen option, or of all options if it is undecided. */
  items: Item[];
}

/** A stay or a booked item is never replaced, so it ends a range. */
function isFixedItem({ kind, reservationCode }: Item): boolean {
  return kind === 'stay' || !!reservationCode;
}

export function listFixedItems(nodes: TimelineNode[]): Item[] {
  return nodes.flatMap((node) => (node.type === 'item' && isFixedItem(node.item) ? node.item : []));
}

/** Omits a range of transport alone, which only leads to another plan. */
export function listAlternativeTargets(nodes: TimelineNode[]): AlternativeTarget[] {
  const targets: AlternativeTarget[] = [];
  let openRange: AlternativeTarget | null = null;
  for (const node of nodes) {
    if (node.type === 'branch') {
      targets.push({ id: node.id, node, items: node.chosenOption?.items ?? listAllItems(node) });
      openRange = null;
    } else if (isFixedItem(node.item)) {
      openRange = null;
    } else if (openRange) {
      openRange.items.push(node.item);
    } else {
      openRange = { id: node.id, node: null, items: [node.item] };
      targets.push(openRange);
    }
  }
  return targets.filter(({ node, items }) => node !== null || items.some(({ kind }) => kind !== 'transport'));
}

function getTargetSize({ node, items }: AlternativeTarget): number {
  return node ? Math.max(...node.options.map((option) => option.items.length)) : items.length;
}

/** Returns the largest branch or, if there is none, the largest range. */
export function findDefaultTarget(targets: AlternativeTarget[]): AlternativeTarget | undefined {
  const branchTargets = targets.filter(({ node }) => node !== null);
  return maxBy(branchTargets.length > 0 ? branchTargets : targets, getTargetSize);
}

export function getTargetReference({ node, items }: AlternativeTarget): AlternativeProposal['target'] {
  return node
    ? { type: 'branch', branchId: node.id }
    : { type: 'itemRange', itemIds: items.map(({ id }) => id) };
}

/** Returns the items that a cheaper plan is compared with: the chosen option's, else the cheapest option's. */
function listComparedItems({ node, items }: AlternativeTarget): Item[] {
  if (!node) return items;
  const candidates = compact([node.chosenOption, ...listCheapestOptions(node), ...node.options]);
  return candidates.find((option) => option.items.length > 0)?.items ?? [];
}

function findErrorCode(target: AlternativeTarget, tag: OptionTag): ErrorCode | null {
  if (target.node && target.node.options.length >= limits.optionsPerBranch) return 'too_many_options';

  const costsMinor = listComparedItems(target).map(({ costMinor }) => costMinor);
  if (tag !== 'cheaper' || costsMinor.some((costMinor) => costMinor !== null && costMinor > 0)) return null;
  return costsMinor.length === 0 || costsMinor.includes(null) ? 'ai_target_unpriced' : 'ai_target_free';
}

/** Returns the code with which the server would refuse a `tag` alternative for all of `targets`, or null. */
export function findTargetErrorCode(targets: AlternativeTarget[], tag: OptionTag): ErrorCode | null {
  const errorCodes = targets.map((target) => findErrorCode(target, tag));
  return errorCodes.includes(null) ? null : (errorCodes[0] ?? null);
}

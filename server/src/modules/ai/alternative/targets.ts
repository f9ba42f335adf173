import { ApiError } from '../../../errors.js';
import type { Item } from '../../records/schemas.js';
import { isStop } from '../generation/venues.js';
import type { AlternativeTarget } from '../schemas.js';
import type { BranchNode, DayNode } from './dayNodes.js';

export interface ItemRange {
  type: 'itemRange';
  items: Item[];
}

/** What an alternative replaces, with its records. */
export type Target = BranchNode | ItemRange;

function isReplaceable(item: Item): boolean {
  return item.kind !== 'stay' && !item.reservationCode;
}

/** Returns the day's branches and its longest ranges of adjacent replaceable items, in order. */
function groupNodes(nodes: DayNode[]): Target[] {
  const targets: Target[] = [];
  let openRange: ItemRange | null = null;
  for (const node of nodes) {
    if (node.type === 'branch') {
      targets.push(node);
      openRange = null;
    } else if (!isReplaceable(node.record)) {
      openRange = null;
    } else if (openRange) {
      openRange.items.push(node.record);
    } else {
      openRange = { type: 'itemRange', items: [node.record] };
      targets.push(openRange);
    }
  }
  return targets;
}

/** Omits a range of transport alone, which only leads to another plan. */
export function listTargets(nodes: DayNode[]): Target[] {
  return groupNodes(nodes).filter((target) => target.type === 'branch' || target.items.some(isStop));
}

function countItems(target: Target): number {
  return target.type === 'branch'
    ? Math.max(0, ...target.options.map(({ items }) => items.length))
    : target.items.length;
}

/** Returns the largest branch or, if the day has none, the largest range. The earlier one wins a tie. */
export function findDefaultTarget(nodes: DayNode[]): Target | undefined {
  const targets = listTargets(nodes).sort((first, second) => countItems(second) - countItems(first));
  return targets.find(({ type }) => type === 'branch') ?? targets[0];
}

function findTarget(nodes: DayNode[], reference: AlternativeTarget): Target | undefined {
  const targets = groupNodes(nodes);
  if (reference.type === 'branch') {
    return targets.find((target) => target.type === 'branch' && target.record.id === reference.branchId);
  }

  const itemIds = new Set(reference.itemIds);
  const isReferenced = (item: Item): boolean => itemIds.has(item.id);
  const range = targets
    .filter((target) => target.type === 'itemRange')
    .find(({ items }) => items.some(isReferenced));
  const items = range?.items.slice(range.items.findIndex(isReferenced)).slice(0, itemIds.size) ?? [];
  return items.length === itemIds.size && items.every(isReferenced)
    ? { type: 'itemRange', items }
    : undefined;
}

/** Throws unless `reference` names a branch, or adjacent replaceable items, among `nodes`. */
export function requireTarget(nodes: DayNode[], reference: AlternativeTarget): Target {
  const target = findTarget(nodes, reference);
  if (!target) throw new ApiError('ai_target_changed', `target names no ${reference.type} on that day`);
  return target;
}

export function getTargetReference(target: Target): AlternativeTarget {
  return target.type === 'branch'
    ? { type: 'branch', branchId: target.record.id }
    : { type: 'itemRange', itemIds: target.items.map(({ id }) => id) };
}

export function listNodeIds(target: Target): string[] {
  return target.type === 'branch' ? [target.record.id] : target.items.map(({ id }) => id);
}

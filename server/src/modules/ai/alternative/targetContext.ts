import { ApiError } from '../../../errors.js';
import { limits } from '../../../limits.js';
import type { Item } from '../../records/schemas.js';
import { MINUTE_MS, type LocalDay, type TimeSpan } from '../generation/times.js';
import { isStop } from '../generation/venues.js';
import type { AlternativeInput, AlternativeType } from '../schemas.js';
import {
  listActiveItems,
  listDayNodes,
  type BranchNode,
  type DayNode,
  type OptionWithItems,
  type TripPlan,
} from './dayNodes.js';
import { listJourneys, type Journey } from './journeys.js';
import { findDefaultTarget, listNodeIds, listTargets, requireTarget, type Target } from './targets.js';
import { getTimeWindow, separateWindows } from './timeWindow.js';

const MIN_WINDOW_MS = 15 * MINUTE_MS;

/** A target with its surroundings on the day. */
export interface TargetContext extends LocalDay {
  target: Target;
  /** The plan that the alternative is compared with. */
  currentItems: Item[];
  /** The journeys among `currentItems`. */
  journeys: Journey[];
  earlierItems: Item[];
  laterItems: Item[];
  window: TimeSpan;
  /** False if no current item has a time. The alternative then gets none either. */
  hasTimes: boolean;
}

export function sumItemCostsMinor(items: Item[]): number {
  return items.reduce((sum, { costMinor }) => sum + (costMinor ?? 0), 0);
}

function isPriced({ costMinor }: Item): boolean {
  return costMinor !== null;
}

/** Returns the chosen option. With no choice, the cheapest for the type `cheaper`, and otherwise the first. */
function findCurrentOption(branch: BranchNode, type: AlternativeType): OptionWithItems | undefined {
  const options = branch.options.filter(({ items }) => items.length > 0);
  const chosenOption = options.find(({ id }) => id === branch.record.chosenOptionId);
  if (chosenOption || type !== 'cheaper') return chosenOption ?? options[0];

  const [cheapestOption] = options
    .filter(({ items }) => items.every(isPriced))
    .sort((first, second) => sumItemCostsMinor(first.items) - sumItemCostsMinor(second.items));
  return cheapestOption ?? options[0];
}

function buildTargetContext(
  target: Target,
  nodes: DayNode[],
  { type, day }: AlternativeInput,
  tripTimeZone: string,
): TargetContext {
  const nodeIds = listNodeIds(target);
  const firstIndex = nodes.findIndex(({ record }) => nodeIds.includes(record.id));
  const listNeighbors = (neighborNodes: DayNode[]): Item[] =>
    neighborNodes.flatMap((node) => listActiveItems(node, type)).filter(({ kind }) => kind !== 'stay');

  const items = {
    currentItems: target.type === 'branch' ? (findCurrentOption(target, type)?.items ?? []) : target.items,
    earlierItems: listNeighbors(nodes.slice(0, firstIndex)),
    laterItems: listNeighbors(nodes.slice(firstIndex + nodeIds.length)),
  };
  const hasTimes = items.currentItems.some(({ startAt }) => startAt !== null);
  // Transport can start in another zone than the one where the day is spent.
  const localDay = { date: day, timeZone: items.currentItems.find(isStop)?.timeZone ?? tripTimeZone };
  const journeys = listJourneys(items.currentItems, localDay);
  return { target, ...items, ...localDay, journeys, hasTimes, window: getTimeWindow(items, localDay) };
}

/** Returns why no alternative of `type` can exist for the target, or null if one can. */
function findTargetError(
  { target, currentItems, window }: TargetContext,
  type: AlternativeType,
): ApiError | null {
  if (target.type === 'branch' && target.options.length >= limits.optionsPerBranch) {
    return new ApiError('too_many_options', `A branch holds at most ${limits.optionsPerBranch} options`);
  }
  if (type === 'cheaper' && sumItemCostsMinor(currentItems) === 0) {
    return currentItems.length > 0 && currentItems.every(isPriced)
      ? new ApiError('ai_target_free', 'target costs 0, so no alternative is cheaper')
      : new ApiError('ai_target_unpriced', 'target has no costMinor to compare with');
  }
  if (window.endMs - window.startMs < MIN_WINDOW_MS) {
    return new ApiError(
      'ai_target_too_short',
      `The time window of target is under ${MIN_WINDOW_MS / MINUTE_MS} minutes`,
    );
  }
  return null;
}

function selectTargets(nodes: DayNode[], { target: reference, day }: AlternativeInput): Target[] {
  if (reference && reference.type !== 'wholeDay') return [requireTarget(nodes, reference)];

  const defaultTarget = findDefaultTarget(nodes);
  if (!defaultTarget) {
    throw new ApiError('ai_no_target', `day (${day}) has no branch and no replaceable item`);
  }
  return reference ? listTargets(nodes) : [defaultTarget];
}

/**
 * Returns the targets that `input` asks for. "Whole day" omits a target that can have no alternative.
 * Throws an ApiError with the reason if no target remains, so that the model is not called.
 */
export function resolveTargetContexts(plan: TripPlan, input: AlternativeInput): TargetContext[] {
  const nodes = listDayNodes(plan, input.day);
  const contexts = selectTargets(nodes, input).map((target) =>
    buildTargetContext(target, nodes, input, plan.trip.timeZone),
  );
  const errors = contexts.map((context) => findTargetError(context, input.type));
  const eligibleContexts = contexts.filter((_, index) => errors[index] === null);
  if (eligibleContexts.length === 0) throw errors[0];

  // An empty branch counts as one item, since it costs a model call too.
  const itemCount = eligibleContexts.reduce(
    (sum, { currentItems }) => sum + Math.max(1, currentItems.length),
    0,
  );
  if (itemCount > limits.itemsPerAlternativeRequest) {
    throw new ApiError(
      'ai_target_too_large',
      `target has ${itemCount} items; the limit is ${limits.itemsPerAlternativeRequest}`,
    );
  }
  return separateWindows(eligibleContexts);
}

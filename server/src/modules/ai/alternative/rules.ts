import type { Item } from '../../records/schemas.js';
import { convertToMajorUnits, findAmountViolations, sumCostsMinor } from '../generation/activity.js';
import {
  findDurationViolations,
  findOverlapViolations,
  formatClockSpan,
  MINUTE_MS,
  resolveClockSpan,
  type TimeSpan,
} from '../generation/times.js';
import { isSameVenue, isStop } from '../generation/venues.js';
import type { Violation } from '../generation/violations.js';
import type { AlternativeType } from '../schemas.js';
import { findKeptJourney, type Journey } from './journeys.js';
import type { Alternative, AlternativeItem } from './prompts.js';
import { sumItemCostsMinor, type TargetContext } from './targetContext.js';
import { getItemTimeSpan } from './timeWindow.js';

/** A visit that moves by less than this is at the same hour. */
const MIN_TIME_SHIFT_MS = 60 * MINUTE_MS;
const MIN_EXTRA_FREE_TIME_MS = 15 * MINUTE_MS;

interface ProposedItem extends AlternativeItem, TimeSpan {
  keptJourney: Journey | undefined;
}

interface RuleContext extends TargetContext {
  currency: string;
}

/** Returns one message for each way in which `items` miss the goal of an alternative type. */
type TypeRule = (items: ProposedItem[], context: RuleContext) => string[];

function isSameVisit(proposed: ProposedItem, existing: Item): boolean {
  const shiftMs = existing.startAt === null ? 0 : Math.abs(proposed.startMs - Date.parse(existing.startAt));
  return isSameVenue(proposed, existing) && shiftMs < MIN_TIME_SHIFT_MS;
}

function sumDurationsMs(timeSpans: TimeSpan[]): number {
  return timeSpans.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
}

const checkRainPlan: TypeRule = (items) =>
  items
    .filter((item) => isStop(item) && !item.isIndoor)
    .map(({ title }) => `"${title}" is outdoors. Use an indoor place.`);

const checkSlowerPlan: TypeRule = (items, { currentItems, window }) => {
  const stopCount = items.filter(isStop).length;
  const currentStopCount = Math.max(1, currentItems.filter(isStop).length);
  const currentTimeSpans = currentItems.flatMap((item) => getItemTimeSpan(item) ?? []);
  // A plan without times is taken to fill its window.
  const currentBusyMs = sumDurationsMs(currentTimeSpans.length > 0 ? currentTimeSpans : [window]);
  const hasMoreFreeTime = currentBusyMs - sumDurationsMs(items) >= MIN_EXTRA_FREE_TIME_MS;
  if (stopCount < currentStopCount || (stopCount === currentStopCount && hasMoreFreeTime)) return [];

  const maxMinutes = (currentBusyMs - MIN_EXTRA_FREE_TIME_MS) / MINUTE_MS;
  return [
    `The plan is not slower. Use fewer than ${currentStopCount} stops, or as many in at most ${maxMinutes} minutes.`,
  ];
};

const checkCheaperPlan: TypeRule = (items, { currentItems, currency }) => {
  const messages = items.filter(({ cost }) => cost === null).map(({ title }) => `"${title}" needs a cost.`);
  const cost = convertToMajorUnits(sumCostsMinor(items, currency), currency);
  const currentCost = convertToMajorUnits(sumItemCostsMinor(currentItems), currency);
  if (cost >= currentCost) {
    messages.push(`The plan costs ${cost} ${currency}. It must cost less than ${currentCost}.`);
  }
  return messages;
};

const checkQuietPlan: TypeRule = (items, { currentItems }) => {
  const isUnchanged = (item: ProposedItem): boolean =>
    currentItems.some((current) => isSameVisit(item, current));
  return items.filter(isStop).every(isUnchanged) ? ['Change a place, or move one by an hour or more.'] : [];
};

const ruleByType: Record<AlternativeType, TypeRule> = {
  rain: checkRainPlan,
  slower: checkSlowerPlan,
  cheaper: checkCheaperPlan,
  quiet: checkQuietPlan,
};

function findWindowViolations(items: ProposedItem[], { window, timeZone }: TargetContext): Violation[] {
  const { start, end } = formatClockSpan(window, timeZone);
  return items
    .filter(({ startMs, endMs }) => startMs < window.startMs || endMs > window.endMs)
    .map(({ title }) => ({ rule: 'window', message: `"${title}" must be between ${start} and ${end}.` }));
}

function findDuplicateViolations(items: ProposedItem[], { target }: TargetContext): Violation[] {
  const existingPlans =
    target.type === 'branch' ? target.options : [{ name: 'currentPlan', items: target.items }];
  return existingPlans
    .filter((plan) => plan.items.length === items.length)
    .filter((plan) => items.every((item) => plan.items.some((existing) => isSameVisit(item, existing))))
    .map(({ name }) => ({
      rule: 'duplicate_option',
      message: `The plan is the same as "${name}". Use other places.`,
    }));
}

function findOvernightViolations(items: ProposedItem[], { journeys }: TargetContext): Violation[] {
  return journeys
    .filter((journey) => journey.isOvernight && !items.some(({ keptJourney }) => keptJourney === journey))
    .map(({ item, clockSpan: { start, end } }) => ({
      rule: 'overnight_journey',
      message: `Keep the transport "${item.title}", with start ${start} and end ${end}.`,
    }));
}

function resolveProposedItem(item: AlternativeItem, context: TargetContext): ProposedItem {
  const keptJourney = findKeptJourney(item, context.journeys);
  return { ...item, ...(keptJourney?.timeSpan ?? resolveClockSpan(item, context)), keptJourney };
}

/** Checks the rules that do not depend on the rest of the trip. */
export function findAlternativeViolations(
  alternative: Alternative,
  type: AlternativeType,
  context: RuleContext,
): Violation[] {
  const items = alternative.items.map((item) => resolveProposedItem(item, context));
  const newItems = items.filter(({ keptJourney }) => !keptJourney);
  return [
    ...findDurationViolations(newItems),
    ...findOverlapViolations(items),
    ...findAmountViolations(items, context.currency),
    ...findWindowViolations(newItems, context),
    ...findOvernightViolations(items, context),
    ...findDuplicateViolations(items, context),
    ...ruleByType[type](items, context).map((message): Violation => ({ rule: 'alternative_type', message })),
  ];
}

import { randomUUID } from 'node:crypto';
import { listDates } from '../../../calendarDates.js';
import type { Item, Option } from '../../records/schemas.js';
import type { GenerationContext } from '../generation/context.js';
import { hasCoordinates } from '../generation/coordinates.js';
import { buildItem, buildRecordBase, SORT_INDEX_STEP, type ItemContext } from '../generation/records.js';
import { requestReply } from '../generation/requestReply.js';
import { buildTripData } from '../generation/tripData.js';
import { createRepeatViolation, isStop, SightRegistry } from '../generation/venues.js';
import type {
  AlternativeProposal,
  AlternativeResult,
  AlternativeType,
  DraftPreferences,
} from '../schemas.js';
import type { TripPlan } from './dayNodes.js';
import { findKeptJourney } from './journeys.js';
import {
  buildAlternativeData,
  promptByAlternativeType,
  type Alternative,
  type AlternativeItem,
} from './prompts.js';
import { findAlternativeViolations } from './rules.js';
import type { TargetContext } from './targetContext.js';
import { getTargetReference, listNodeIds, type Target } from './targets.js';

const PLAUSIBLE_RADIUS_KM = 150;

const sourceByType: Record<AlternativeType, Option['source']> = {
  rain: 'ai_rain',
  slower: 'ai_slow',
  cheaper: 'ai_cheap',
  quiet: 'ai_quiet',
};

export interface AlternativeRequest {
  type: AlternativeType;
  plan: TripPlan;
  preferences: DraftPreferences;
  targetContexts: TargetContext[];
}

function getDailyBudgetMinor({ budgetMinor, startDate, endDate }: TripPlan['trip']): number | null {
  return budgetMinor === null ? null : Math.round(budgetMinor / listDates(startDate, endDate).length);
}

function listTargetItems(target: Target): Item[] {
  return target.type === 'branch' ? target.options.flatMap(({ items }) => items) : target.items;
}

function getOwnerId(target: Target): string {
  return listNodeIds(target).join();
}

/** Registers every sight of the trip. A target owns its own sights, so that its alternative may keep them. */
function createSightRegistry({ plan, targetContexts }: AlternativeRequest): SightRegistry {
  const targets = targetContexts.map(({ target }) => target);
  const targetItems = new Set(targets.flatMap(listTargetItems));
  const registry = new SightRegistry();
  registry.registerSights(
    plan.trip.id,
    plan.items.filter((item) => !targetItems.has(item)),
  );
  targets.forEach((target) => registry.registerSights(getOwnerId(target), listTargetItems(target)));
  return registry;
}

/** Returns the time fields that do not follow from the clock times of `item`. */
function getTimeOverrides(item: AlternativeItem, { hasTimes, journeys }: TargetContext): Partial<Item> {
  if (!hasTimes) return { startAt: null, endAt: null };
  const keptJourney = findKeptJourney(item, journeys);
  if (!keptJourney) return {};
  const { startAt, endAt, timeZone, endTimeZone } = keptJourney.item;
  return { startAt, endAt, timeZone, endTimeZone };
}

function buildProposal(
  alternative: Alternative,
  { type, plan }: AlternativeRequest,
  targetContext: TargetContext,
): AlternativeProposal {
  const { target, date, timeZone, currentItems, laterItems } = targetContext;
  const { trip } = plan;
  const branch = target.type === 'branch' ? target.record : null;
  const option: Option = {
    ...buildRecordBase(trip.id),
    branchId: branch?.id ?? randomUUID(),
    name: alternative.name,
    // Accept moves the option after those that the branch has at that time.
    sortIndex: 0,
    source: sourceByType[type],
    tag: type,
    notes: alternative.summary,
  };
  const centers = [{ lat: trip.destLat, lon: trip.destLon }, ...plan.items].filter(hasCoordinates);
  const plausibleArea = { centers, radiusKm: PLAUSIBLE_RADIUS_KM };
  const itemContext: ItemContext = {
    tripId: trip.id,
    currency: trip.currency,
    date,
    timeZone,
    plausibleArea,
  };

  return {
    target: getTargetReference(target),
    label: branch?.label ?? alternative.label,
    option,
    items: alternative.items.map((item, index) => {
      const sortIndex = (index + 1) * SORT_INDEX_STEP;
      const fields = { optionId: option.id, sortIndex, notes: item.reason, links: [] };
      return { ...buildItem(item, fields, itemContext), ...getTimeOverrides(item, targetContext) };
    }),
    currentItemIds: currentItems.map(({ id }) => id),
    nextItemId: laterItems.find(({ startAt }) => startAt !== null)?.id ?? null,
  };
}

/**
 * Generates one option for each target, and rejects if any stays invalid. Targets run in sequence,
 * because concurrent ones would all pick the same nearby place.
 */
export async function generateAlternatives(
  context: GenerationContext,
  request: AlternativeRequest,
): Promise<AlternativeResult> {
  const { type, plan, preferences, targetContexts } = request;
  const { currency } = plan.trip;
  const trip = buildTripData({
    ...plan.trip,
    ...preferences,
    dailyBudgetMinor: getDailyBudgetMinor(plan.trip),
  });
  const registry = createSightRegistry(request);

  const proposals: AlternativeProposal[] = [];
  for (const targetContext of targetContexts) {
    context.reportProgress({
      step: 'alternatives',
      completedCount: proposals.length,
      totalCount: targetContexts.length,
    });
    const ownerId = getOwnerId(targetContext.target);
    const proposedTitles = proposals.flatMap(({ items }) => items.filter(isStop).map(({ title }) => title));
    const excludedTitles = new Set([...proposedTitles, ...registry.listOtherTitles(ownerId)]);
    const data = buildAlternativeData(type, trip, targetContext, [...excludedTitles]);
    const alternative = await requestReply(context, promptByAlternativeType[type], data, (reply) => [
      ...findAlternativeViolations(reply, type, { ...targetContext, currency }),
      ...registry.registerSights(ownerId, reply.items).map(createRepeatViolation),
    ]);
    proposals.push(buildProposal(alternative, request, targetContext));
  }
  return { isSample: context.model.isSample, currency, proposals };
}

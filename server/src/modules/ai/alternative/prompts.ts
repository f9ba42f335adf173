import { z } from 'zod';
import { getWeekday } from '../../../calendarDates.js';
import { limits } from '../../../limits.js';
import type { Item } from '../../records/schemas.js';
import { activitySchema, convertToMajorUnits } from '../generation/activity.js';
import { createReplyTextSchema, definePrompt, type Prompt } from '../generation/prompt.js';
import { clockSpanSchema, formatClockSpan, type ClockSpan } from '../generation/times.js';
import type { TripData } from '../generation/tripData.js';
import type { AlternativeType } from '../schemas.js';
import { sumItemCostsMinor, type TargetContext } from './targetContext.js';
import { getItemTimeSpan } from './timeWindow.js';

/** Bounds the prompt on a large trip. Validation still checks a reply against every sight. */
const MAX_EXCLUDED_SIGHTS = 200;

/** The fields of an item that are sent to the model. Notes and links are omitted: they can hold booking details. */
export interface ItemData extends Pick<Item, 'kind' | 'title' | 'placeName' | 'lat' | 'lon'> {
  time: ClockSpan | null;
  cost: number | null;
}

export interface AlternativeData {
  type: AlternativeType;
  trip: TripData;
  day: { date: string; weekday: string };
  window: ClockSpan;
  currentPlan: { label: string | null; cost: number; items: ItemData[] };
  /** Those of `currentPlan.items` that the reply must keep. */
  overnightJourneys: ItemData[];
  previousItem: ItemData | null;
  nextItem: ItemData | null;
  existingOptions: { name: string; itemTitles: string[] }[];
  excludedSights: string[];
}

const sentenceSchema = createReplyTextSchema(limits.shortTextLength);

const alternativeItemSchema = z.object({
  ...clockSpanSchema.shape,
  ...activitySchema.shape,
  isIndoor: z.boolean(),
  reason: sentenceSchema.describe(
    'One short sentence on why this suits the goal better than the current plan',
  ),
});

const alternativeSchema = z.object({
  label: createReplyTextSchema(limits.titleLength).describe('The part of the day, such as Morning or Dinner'),
  items: z.array(alternativeItemSchema).min(1).max(12),
  name: createReplyTextSchema(limits.titleLength).describe('A name for the new plan, up to 3 words'),
  summary: sentenceSchema.describe('One short sentence on what changes'),
});

export type AlternativeItem = z.infer<typeof alternativeItemSchema>;
export type Alternative = z.infer<typeof alternativeSchema>;

function defineAlternativePrompt(goal: string): Prompt<Alternative> {
  return definePrompt(
    'alternative',
    [
      `Write one alternative to currentPlan. ${goal}`,
      'List its items in order, with no overlap, between window.start and window.end.',
      'Stay near currentPlan, and leave time to come from previousItem and to reach nextItem.',
      'Keep a meal wherever currentPlan has one, and any transport that is still needed, such as to an airport.',
      'End the plan with each of overnightJourneys, with the same start and end, although it ends after window.end.',
      'Suit trip.interests and respect trip.notes.',
      'It must differ from currentPlan and from each of existingOptions. Use none of excludedSights.',
    ],
    alternativeSchema,
  );
}

export const promptByAlternativeType: Record<AlternativeType, Prompt<Alternative>> = {
  rain: defineAlternativePrompt('It is for a rainy day: every item but transport must be indoors.'),
  slower: defineAlternativePrompt(
    'It is for a slower pace: it must have fewer stops, or else leave at least 15 minutes more free time.',
  ),
  cheaper: defineAlternativePrompt(
    'It is for saving money: give every item its real cost, and make the total less than currentPlan.cost.',
  ),
  quiet: defineAlternativePrompt(
    'It is for avoiding crowds: use less visited places, or move a busy place by an hour or more to a quiet time.',
  ),
};

export function buildAlternativeData(
  type: AlternativeType,
  trip: TripData,
  context: TargetContext,
  excludedSights: string[],
): AlternativeData {
  const { target, date, timeZone, currentItems } = context;
  const buildItemData = (item: Item): ItemData => {
    const { kind, title, placeName, lat, lon, costMinor } = item;
    const timeSpan = getItemTimeSpan(item);
    const cost = costMinor === null ? null : convertToMajorUnits(costMinor, trip.currency);
    return { kind, title, placeName, lat, lon, time: timeSpan && formatClockSpan(timeSpan, timeZone), cost };
  };
  const branch = target.type === 'branch' ? target : null;
  const previousItem = context.earlierItems.at(-1);
  const nextItem = context.laterItems[0];

  return {
    type,
    trip,
    day: { date, weekday: getWeekday(date) },
    window: formatClockSpan(context.window, timeZone),
    currentPlan: {
      label: branch?.record.label ?? null,
      cost: convertToMajorUnits(sumItemCostsMinor(currentItems), trip.currency),
      items: currentItems.map(buildItemData),
    },
    overnightJourneys: context.journeys
      .filter(({ isOvernight }) => isOvernight)
      .map(({ item }) => buildItemData(item)),
    previousItem: previousItem ? buildItemData(previousItem) : null,
    nextItem: nextItem ? buildItemData(nextItem) : null,
    existingOptions: (branch?.options ?? []).map(({ name, items }) => ({
      name,
      itemTitles: items.map(({ title }) => title),
    })),
    excludedSights: excludedSights.slice(0, MAX_EXCLUDED_SIGHTS),
  };
}

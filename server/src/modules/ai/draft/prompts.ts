import { z } from 'zod';
import type { SearchResult } from '../../../adapters/webSearch.js';
import { limits } from '../../../limits.js';
import { activitySchema } from '../generation/activity.js';
import { createReplyTextSchema, definePrompt } from '../generation/prompt.js';
import { clockSpanSchema } from '../generation/times.js';
import type { TripData } from '../generation/tripData.js';

const nameSchema = createReplyTextSchema(limits.titleLength);

export interface SearchQueriesData {
  trip: TripData;
  startDate: string;
  endDate: string;
}

const searchQueriesSchema = z.object({ queries: z.array(nameSchema).min(1).max(6) });

export type SearchQueries = z.infer<typeof searchQueriesSchema>;

export const searchQueriesPrompt = definePrompt(
  'search_queries',
  [
    'Write 4 to 6 short web search queries for planning this trip: sights for the interests, places to eat,',
    'prices and opening hours, and events on these dates. Name the destination in each.',
    'Put no personal details from trip.notes in a query.',
  ],
  searchQueriesSchema,
);

export interface OutlineData {
  trip: TripData;
  days: { date: string; weekday: string }[];
  searchResults: SearchResult[];
}

const outlineSchema = z.object({
  title: createReplyTextSchema(limits.tripTitleLength).describe('A name for the trip, up to 5 words'),
  scope: z.enum(['city', 'region', 'country']).describe('The size of the destination'),
  days: z.array(
    z.object({
      date: z.string().describe('YYYY-MM-DD'),
      area: nameSchema.describe('One district or town'),
      theme: nameSchema.describe('Up to 4 words'),
      sights: z.array(nameSchema).max(3).describe('The main sights of the day'),
    }),
  ),
});

export type Outline = z.infer<typeof outlineSchema>;
export type OutlineDay = Outline['days'][number];

export const outlinePrompt = definePrompt(
  'outline',
  [
    'Outline the trip, with one entry for each of the given days, in order. Give each day its own area and theme,',
    'suited to trip.interests, the season and the weekday. Keep travel between days short. Use each sight once.',
    'Prefer places that searchResults mention.',
  ],
  outlineSchema,
);

export interface DayPlanData {
  trip: TripData;
  day: OutlineDay & { weekday: string };
  stopCount: { min: number; max: number };
  excludedSights: string[];
  searchResults: SearchResult[];
}

const choiceSchema = activitySchema.extend({
  shortName: nameSchema.describe('1 or 2 words'),
  tip: createReplyTextSchema(limits.shortTextLength).nullable().describe('One short practical sentence'),
  sourceUrl: z.string().nullable().describe('The url of the search result that mentions this place, or null'),
});

const slotSchema = clockSpanSchema.extend({
  label: nameSchema.describe('Such as Morning, Lunch or Dinner'),
  choices: z.array(choiceSchema).min(1).max(3),
});

const dayPlanSchema = z.object({ slots: z.array(slotSchema).min(1).max(14) });

export type Choice = z.infer<typeof choiceSchema>;
export type Slot = z.infer<typeof slotSchema>;
export type DayPlan = z.infer<typeof dayPlanSchema>;

export const dayPlanPrompt = definePrompt(
  'day_plan',
  [
    'Plan one day in day.area, around day.theme and day.sights, as time slots in order with no overlap.',
    'Include lunch and dinner, respect opening hours and trip.notes, and leave time to get between places.',
    'The number of slots, not counting transport, must be within stopCount. Include no accommodation.',
    'Most slots have one choice. Make one meal or sight a decision point with 2 or 3 choices, the best first.',
    'The first choices of all slots together must not cost more than trip.dailyBudget, unless it is null.',
    'Use none of excludedSights. Take places, prices and hours from searchResults where they give them.',
  ],
  dayPlanSchema,
);

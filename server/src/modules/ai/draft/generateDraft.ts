import type { SearchResult, WebSearch } from '../../../adapters/webSearch.js';
import { getWeekday, listDates } from '../../../calendarDates.js';
import type { GenerationContext } from '../generation/context.js';
import { mapWithProgress } from '../generation/progress.js';
import { requestReply } from '../generation/requestReply.js';
import { buildTripData } from '../generation/tripData.js';
import { createRepeatViolation, SightRegistry } from '../generation/venues.js';
import { InvalidReplyError } from '../generation/violations.js';
import type { DraftInput, DraftResult } from '../schemas.js';
import { buildDraftResult, type PlannedDay } from './draftResult.js';
import { dayPlanPrompt, outlinePrompt, type DayPlanData, type Outline, type OutlineData } from './prompts.js';
import { researchTrip, selectDayResults, selectOutlineResults } from './research.js';
import {
  findDayViolations,
  findOutlineViolations,
  listChoices,
  listOutlineSights,
  stopCountByPace,
} from './rules.js';

interface DraftRequest {
  /** The ID that the trip gets on Accept. */
  tripId: string;
  input: DraftInput;
  /** If set, the draft is grounded in its results. */
  webSearch: WebSearch | null;
}

function generateOutline(
  context: GenerationContext,
  input: DraftInput,
  searchResults: SearchResult[],
): Promise<Outline> {
  context.reportProgress({ step: 'outline', completedCount: 0, totalCount: 1 });
  const dates = listDates(input.startDate, input.endDate);
  const data: OutlineData = {
    trip: buildTripData(input),
    days: dates.map((date) => ({ date, weekday: getWeekday(date) })),
    searchResults: selectOutlineResults(searchResults),
  };
  return requestReply(context, outlinePrompt, data, (outline) => findOutlineViolations(outline, dates));
}

function generateDays(
  context: GenerationContext,
  input: DraftInput,
  outline: Outline,
  searchResults: SearchResult[],
): Promise<PlannedDay[]> {
  const registry = new SightRegistry();
  outline.days.forEach((day) => registry.registerSights(day.date, listOutlineSights(day)));

  return mapWithProgress(context, 'days', outline.days, async (day) => {
    const data: DayPlanData = {
      trip: buildTripData(input),
      day: { ...day, weekday: getWeekday(day.date) },
      stopCount: stopCountByPace[input.pace],
      excludedSights: registry.listOtherTitles(day.date),
      searchResults: selectDayResults(searchResults, day),
    };
    const { slots } = await requestReply(context, dayPlanPrompt, data, (plan) => [
      ...findDayViolations(plan, day.date, input),
      ...registry.registerSights(day.date, listChoices(plan.slots)).map(createRepeatViolation),
    ]);
    return { ...day, slots };
  });
}

/** Keeps the first visit to each sight that repairs left repeated. */
function removeRepeatedSights(days: PlannedDay[]): PlannedDay[] {
  const registry = new SightRegistry();
  return days.map((day) => {
    const repeatedSights = registry.registerSights(day.date, listChoices(day.slots));
    const slots = day.slots
      .map((slot) => ({
        ...slot,
        choices: slot.choices.filter((choice) => !repeatedSights.includes(choice)),
      }))
      .filter(({ choices }) => choices.length > 0);
    if (slots.length === 0) throw new InvalidReplyError(dayPlanPrompt.name, ['dates', 'repeated_sight']);
    return { ...day, slots };
  });
}

export async function generateDraft(
  context: GenerationContext,
  { tripId, input, webSearch }: DraftRequest,
): Promise<DraftResult> {
  const searchResults = webSearch ? await researchTrip(context, webSearch, input) : [];
  const outline = await generateOutline(context, input, searchResults);
  const days = removeRepeatedSights(await generateDays(context, input, outline, searchResults));
  return buildDraftResult({ tripId, input, outline, days, searchResults, isSample: context.model.isSample });
}

import type { SearchResult, WebSearch } from '../../../adapters/webSearch.js';
import type { GenerationContext } from '../generation/context.js';
import { mapWithProgress } from '../generation/progress.js';
import { requestReply } from '../generation/requestReply.js';
import { buildTripData } from '../generation/tripData.js';
import { normalizeName } from '../generation/venues.js';
import type { DraftInput } from '../schemas.js';
import { searchQueriesPrompt, type OutlineDay, type SearchQueriesData } from './prompts.js';

// These sizes keep a prompt, its reply and a repair inside a context window of 8,192 tokens.
const RESULTS_PER_QUERY = 10;
const RESULTS_PER_OUTLINE = 18;
const RESULTS_PER_DAY = 10;
const MAX_TEXT_LENGTH = 280;

function truncateResult({ url, title, snippet }: SearchResult): SearchResult {
  return { url, title: title.slice(0, MAX_TEXT_LENGTH), snippet: snippet.slice(0, MAX_TEXT_LENGTH) };
}

/** Lists the first result of every query, then the second of every query, and so on, each URL once. */
function interleaveResults(resultLists: SearchResult[][]): SearchResult[] {
  const results = Array.from({ length: RESULTS_PER_QUERY }, (_, rank) =>
    resultLists.flatMap((list) => list[rank] ?? []),
  ).flat();
  return [...new Map(results.map((result) => [result.url, truncateResult(result)])).values()];
}

/** Asks the model for queries and runs them. Rejects only if every search fails. */
export async function researchTrip(
  context: GenerationContext,
  webSearch: WebSearch,
  input: DraftInput,
): Promise<SearchResult[]> {
  context.reportProgress({ step: 'search', completedCount: 0, totalCount: 1 });
  const data: SearchQueriesData = {
    trip: buildTripData(input),
    startDate: input.startDate,
    endDate: input.endDate,
  };
  const { queries } = await requestReply(context, searchQueriesPrompt, data);

  const errors: unknown[] = [];
  const resultLists = await mapWithProgress(context, 'search', queries, (query) =>
    webSearch.findPages(query, context.signal).catch((error: unknown) => {
      errors.push(error);
      return [];
    }),
  );
  if (errors.length === queries.length) throw errors[0];
  return interleaveResults(resultLists);
}

export function selectOutlineResults(results: SearchResult[]): SearchResult[] {
  return results.slice(0, RESULTS_PER_OUTLINE);
}

/** Returns the results that mention the most of the day's area and sights. */
export function selectDayResults(results: SearchResult[], day: OutlineDay): SearchResult[] {
  const names = [day.area, ...day.sights].map(normalizeName);
  return results
    .map((result) => {
      const text = normalizeName(`${result.title} ${result.snippet}`);
      return { result, matchCount: names.filter((name) => text.includes(name)).length };
    })
    .sort((first, second) => second.matchCount - first.matchCount)
    .slice(0, RESULTS_PER_DAY)
    .map(({ result }) => result);
}

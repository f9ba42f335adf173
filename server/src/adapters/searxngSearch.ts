import { z } from 'zod';
import { linkSchema } from '../schemas/fields.js';
import { WebSearchError, type SearchResult, type WebSearch } from './webSearch.js';

const DEFAULT_TIMEOUT_MS = 20_000;

const responseSchema = z.object({ results: z.array(z.unknown()) });
const resultSchema = z.object({ url: linkSchema, title: z.string(), content: z.string().nullish() });

/** SearXNG reads a term that starts with !, : or < as an operator, and !! redirects to another site. */
function removeOperators(query: string): string {
  return query.replace(/\p{Cc}/gu, ' ').replace(/(^|\s)[!:<]+/g, '$1');
}

async function fetchResults(url: string, signal: AbortSignal): Promise<SearchResult[]> {
  const response = await fetch(url, { signal, redirect: 'error' });
  if (!response.ok) {
    await response.body?.cancel();
    const hint = response.status === 403 ? '; search.formats in settings.yml must include json' : '';
    throw new Error(`Response status is ${response.status}${hint}`);
  }

  return responseSchema.parse(await response.json()).results.flatMap((result) => {
    const { data } = resultSchema.safeParse(result);
    return data ? [{ url: data.url, title: data.title, snippet: data.content ?? '' }] : [];
  });
}

export function createSearxngSearch(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): WebSearch {
  return {
    async findPages(query, signal) {
      const parameters = new URLSearchParams({ q: removeOperators(query), format: 'json', safesearch: '1' });
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      try {
        return await fetchResults(
          `${baseUrl}/search?${parameters}`,
          AbortSignal.any([signal, timeoutSignal]),
        );
      } catch (error) {
        const outcome = timeoutSignal.aborted ? `exceeded ${timeoutMs} ms` : 'failed';
        throw new WebSearchError(`SearXNG request ${outcome}`, { cause: error });
      }
    },
  };
}

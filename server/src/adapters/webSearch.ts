export interface SearchResult {
  /** An http or https URL. */
  url: string;
  title: string;
  snippet: string;
}

export interface WebSearch {
  /** Returns results, best first. Rejects with a WebSearchError, or as soon as `signal` aborts. */
  findPages(query: string, signal: AbortSignal): Promise<SearchResult[]>;
}

export class WebSearchError extends Error {
  override readonly name = 'WebSearchError';
}

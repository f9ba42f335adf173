import type { SearchResult } from '../../src/adapters/webSearch.js';

/** Records queries, and answers each with `results`, or rejects if that is an error. */
export function createFakeWebSearch() {
  const fake = {
    queries: [] as string[],
    results: [] as SearchResult[] | Error,
    async findPages(query: string) {
      fake.queries.push(query);
      if (fake.results instanceof Error) throw fake.results;
      return fake.results;
    },
    reset() {
      fake.queries = [];
      fake.results = [];
    },
  };
  return fake;
}

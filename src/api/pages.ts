import type { ApiClient } from './client';

const MAX_PAGE_SIZE = 500;

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

/** Returns the rows of every page of the list at `path`, in the server's order. */
export async function fetchAllPages<Row>(api: ApiClient, path: string, signal?: AbortSignal): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | null = null;
  do {
    const params = { cursor, limit: MAX_PAGE_SIZE };
    const page: Page<Row> = (await api.get(path, { params, signal })).data;
    rows.push(...page.data);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

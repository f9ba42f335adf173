import { orderBy } from 'es-toolkit';

const DEFAULT_PAGE_SIZE = 100;

/** Returns the page of `rows` that `query` asks for, newest first. The cursor is an offset. */
export function selectPage<Row extends { createdAt: string }>(rows: Row[], query: Record<string, string>) {
  const start = Number(query.cursor ?? 0);
  const end = start + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    data: orderBy(rows, ['createdAt'], ['desc']).slice(start, end),
    nextCursor: end < rows.length ? String(end) : null,
  };
}

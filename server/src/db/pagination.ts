import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { encodeCursor, type Cursor, type Page } from '../schemas/pagination.js';

interface PagedTable {
  createdAt: PgColumn;
  id: PgColumn;
}

export function orderNewestFirst(table: PagedTable): SQL[] {
  return [desc(table.createdAt), desc(table.id)];
}

/** Matches the rows that follow `cursor` in the order of `orderNewestFirst`. */
export function isAfterCursor(table: PagedTable, cursor: Cursor | undefined): SQL | undefined {
  return cursor && sql`(${table.createdAt}, ${table.id}) < (${cursor.createdAt}, ${cursor.id})`;
}

/** Builds a page from a query for `limit + 1` rows. The extra row shows that another page exists. */
export function buildPage<Row extends Cursor>(rows: Row[], limit: number): Page<Row> {
  const data = rows.slice(0, limit);
  const lastRow = data.at(-1);
  return { data, nextCursor: rows.length > limit && lastRow ? encodeCursor(lastRow) : null };
}

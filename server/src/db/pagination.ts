import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { encodeCursor, type Cursor, type Page, type PageQuery } from '../schemas/pagination.js';

interface PagedTable {
  createdAt: PgColumn;
  id: PgColumn;
}

const FIRST_PAGE_CURSOR: Cursor = { createdAt: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

export const rowLimit = sql.placeholder('rowLimit');

export function orderNewestFirst(table: PagedTable): SQL[] {
  return [desc(table.createdAt), desc(table.id)];
}

/** Matches the rows that follow the cursor in the order of `orderNewestFirst`. */
export function isAfterCursor(table: PagedTable): SQL {
  const cursor = sql`(${sql.placeholder('cursorCreatedAt')}, ${sql.placeholder('cursorId')})`;
  return sql`(${table.createdAt}, ${table.id}) < ${cursor}`;
}

/** Returns the values for `isAfterCursor` and `rowLimit`. One extra row shows that another page exists. */
export function getPageParameters({ cursor = FIRST_PAGE_CURSOR, limit }: PageQuery): Record<string, unknown> {
  return { cursorCreatedAt: cursor.createdAt, cursorId: cursor.id, rowLimit: limit + 1 };
}

export function buildPage<Row extends Cursor>(rows: Row[], limit: number): Page<Row> {
  const data = rows.slice(0, limit);
  const lastRow = data.at(-1);
  return { data, nextCursor: rows.length > limit && lastRow ? encodeCursor(lastRow) : null };
}

import { and, eq, sql } from 'drizzle-orm';
import { memoizeStatement, type Database } from '../../db/database.js';
import {
  buildPage,
  getPageParameters,
  isAfterCursor,
  orderNewestFirst,
  rowLimit,
} from '../../db/pagination.js';
import { albumEntries, comments } from '../../db/schema/records.js';
import type { Page, PageQuery } from '../../schemas/pagination.js';
import type { AlbumEntry, Comment } from '../records/schemas.js';

const getEntryPageStatement = memoizeStatement((executor) =>
  executor
    .select()
    .from(albumEntries)
    .where(and(eq(albumEntries.tripId, sql.placeholder('tripId')), isAfterCursor(albumEntries)))
    .orderBy(...orderNewestFirst(albumEntries))
    .limit(rowLimit)
    .prepare('select_album_entry_page'),
);

const getCommentPageStatement = memoizeStatement((executor) => {
  const entryId = sql.placeholder('entryId');
  const matchesEntry = sql`(${entryId}::uuid is null or ${comments.entryId} = ${entryId})`;

  return executor
    .select()
    .from(comments)
    .where(and(eq(comments.tripId, sql.placeholder('tripId')), matchesEntry, isAfterCursor(comments)))
    .orderBy(...orderNewestFirst(comments))
    .limit(rowLimit)
    .prepare('select_comment_page');
});

export async function listAlbumEntries(
  database: Database,
  tripId: string,
  query: PageQuery,
): Promise<Page<AlbumEntry>> {
  const rows = await getEntryPageStatement(database).execute({ tripId, ...getPageParameters(query) });
  return buildPage(rows, query.limit);
}

export async function listComments(
  database: Database,
  tripId: string,
  { entryId, ...query }: PageQuery & { entryId?: string },
): Promise<Page<Comment>> {
  const rows = await getCommentPageStatement(database).execute({
    tripId,
    entryId,
    ...getPageParameters(query),
  });
  return buildPage(rows, query.limit);
}

import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { buildPage, isAfterCursor, orderNewestFirst } from '../../db/pagination.js';
import { albumEntries, comments } from '../../db/schema/records.js';
import type { Page, PageQuery } from '../../schemas/pagination.js';
import type { AlbumEntry, Comment } from '../records/schemas.js';

export async function listAlbumEntries(
  database: Database,
  tripId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AlbumEntry>> {
  const rows = await database
    .select()
    .from(albumEntries)
    .where(and(eq(albumEntries.tripId, tripId), isAfterCursor(albumEntries, cursor)))
    .orderBy(...orderNewestFirst(albumEntries))
    .limit(limit + 1);
  return buildPage(rows, limit);
}

export async function listComments(
  database: Database,
  tripId: string,
  { cursor, limit, entryId }: PageQuery & { entryId?: string },
): Promise<Page<Comment>> {
  const rows = await database
    .select()
    .from(comments)
    .where(
      and(
        eq(comments.tripId, tripId),
        entryId ? eq(comments.entryId, entryId) : undefined,
        isAfterCursor(comments, cursor),
      ),
    )
    .orderBy(...orderNewestFirst(comments))
    .limit(limit + 1);
  return buildPage(rows, limit);
}

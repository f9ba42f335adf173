import { and, eq, exists, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database.js';
import { photos } from '../../db/schema/photos.js';
import { albumEntries, items } from '../../db/schema/records.js';
import { trips } from '../../db/schema/trips.js';
import { ApiError } from '../../errors.js';

/** Joins `trips` to their cover in `photos`. */
export const isCoverPhoto = and(eq(photos.tripId, trips.id), eq(photos.id, trips.coverPhotoId));

/** Matches the photos that an item or an album entry names. */
export function isReferencedByRecord(executor: QueryExecutor): SQL {
  const referringEntries = executor
    .select()
    .from(albumEntries)
    .where(and(eq(albumEntries.tripId, photos.tripId), eq(albumEntries.photoId, photos.id)));
  const referringItems = executor
    .select()
    .from(items)
    .where(and(eq(items.tripId, photos.tripId), sql`${photos.id} = any(${items.photoIds})`));
  return sql`(${exists(referringEntries)} or ${exists(referringItems)})`;
}

/** An unknown photo ID is valid, because its upload may still be pending. */
export async function assertNoForeignPhotos(
  transaction: Transaction,
  tripId: string,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;

  const [photo] = await transaction
    .select({ id: photos.id })
    .from(photos)
    .where(and(inArray(photos.id, photoIds), ne(photos.tripId, tripId)))
    .limit(1);
  if (photo) throw new ApiError('invalid_reference', `Photo ${photo.id} does not belong to trip ${tripId}`);
}

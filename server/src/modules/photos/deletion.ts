import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { photos } from '../../db/schema/photos.js';
import { albumEntries, items } from '../../db/schema/records.js';
import { trips } from '../../db/schema/trips.js';
import { enqueueJob } from '../../jobs/queue.js';
import type { AppliedChange } from '../records/changes.js';
import type { TripWrite } from '../writes/types.js';
import { isCoverPhoto, isReferencedByRecord } from './references.js';

const PHOTOS_PER_JOB = 500;

/** Deletes the photos that match `condition`. Their files are deleted once the transaction commits. */
export async function deletePhotos(transaction: Transaction, condition: SQL | undefined): Promise<void> {
  const deletedPhotos = await transaction
    .delete(photos)
    .where(condition)
    .returning({ tripId: photos.tripId, id: photos.id, uploadId: photos.uploadId });
  for (let offset = 0; offset < deletedPhotos.length; offset += PHOTOS_PER_JOB) {
    await enqueueJob(transaction, 'deletePhotoFiles', {
      photos: deletedPhotos.slice(offset, offset + PHOTOS_PER_JOB),
    });
  }
}

async function clearCoverPhotos(transaction: Transaction, condition: SQL | undefined): Promise<void> {
  await transaction
    .update(trips)
    .set({ coverPhotoId: null })
    .from(photos)
    .where(and(isCoverPhoto, condition));
}

/** Deletes the photos of the album entries that `changes` deleted, unless an item or another entry shows them. */
export async function deleteAlbumPhotos(
  { transaction, trip }: TripWrite,
  changes: AppliedChange[],
): Promise<void> {
  const photoIds = changes.flatMap((change) =>
    change.resource === 'albumEntries' && change.action === 'delete' ? (change.previous.photoId ?? []) : [],
  );
  if (photoIds.length === 0) return;

  const isUnused = and(
    eq(photos.tripId, trip.id),
    inArray(photos.id, photoIds),
    not(isReferencedByRecord(transaction)),
  );
  await clearCoverPhotos(transaction, isUnused);
  await deletePhotos(transaction, isUnused);
}

/** Deletes every photo of `authorId`, and removes it from items, albums and covers. */
export async function deleteAuthorPhotos(transaction: Transaction, authorId: string): Promise<void> {
  const isAuthored = eq(photos.authorId, authorId);
  const photoIds = transaction.select({ id: photos.id }).from(photos).where(isAuthored);
  const tripIds = transaction.select({ tripId: photos.tripId }).from(photos).where(isAuthored);

  await transaction
    .update(items)
    .set({
      photoIds: sql`array(select photo_id from unnest(${items.photoIds}) photo_id where photo_id not in ${photoIds})`,
    })
    .where(and(inArray(items.tripId, tripIds), sql`${items.photoIds} && array${photoIds}`));
  await transaction
    .delete(albumEntries)
    .where(and(inArray(albumEntries.tripId, tripIds), inArray(albumEntries.photoId, photoIds)));
  await clearCoverPhotos(transaction, isAuthored);
  await deletePhotos(transaction, isAuthored);
}

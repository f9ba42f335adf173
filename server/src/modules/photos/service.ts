import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database.js';
import { photos } from '../../db/schema/photos.js';
import { ApiError } from '../../errors.js';
import { enqueueJob } from '../../jobs/queue.js';
import { limits } from '../../limits.js';
import { requireMembership } from '../trips/membership.js';
import { runTripWrite } from '../writes/service.js';
import type { WriteOutcome } from '../writes/types.js';
import { encodePhoto } from './encoding.js';
import { readPhotoFile, writePhotoFiles, type PhotoDependencies, type PhotoReference } from './files.js';
import type { Photo, PhotoSize } from './schemas.js';

type PhotoRow = typeof photos.$inferSelect;

interface PhotoUpload extends PhotoReference {
  authorId: string;
  file: Buffer;
}

const ORPHAN_CHECK_DELAY_MS = 10 * 60_000;

async function findPhoto(
  executor: QueryExecutor,
  { tripId, id }: PhotoReference,
): Promise<PhotoRow | undefined> {
  const [photo] = await executor.select().from(photos).where(eq(photos.id, id));
  return photo?.tripId === tripId ? photo : undefined;
}

async function assertPhotoCapacity(executor: QueryExecutor, tripId: string): Promise<void> {
  if ((await executor.$count(photos, eq(photos.tripId, tripId))) >= limits.photosPerTrip) {
    throw new ApiError('too_many_photos', `Trip ${tripId} must not exceed ${limits.photosPerTrip} photos`);
  }
}

/** If a concurrent upload has stored the same photo first, returns that one. */
async function insertPhoto(transaction: Transaction, values: typeof photos.$inferInsert): Promise<Photo> {
  const storedPhoto = await findPhoto(transaction, values);
  if (storedPhoto) return storedPhoto;

  await assertPhotoCapacity(transaction, values.tripId);
  const [photo] = await transaction.insert(photos).values(values).onConflictDoNothing().returning();
  if (!photo) throw new ApiError('id_in_use', `id (${values.id}) already names a photo of another trip`);
  return photo;
}

/** Photos are immutable: repeating an upload returns the stored photo and ignores `file`. */
export async function uploadPhoto(
  { database, photoStorage }: PhotoDependencies,
  { tripId, id, authorId, file }: PhotoUpload,
): Promise<WriteOutcome<Photo>> {
  const storedPhoto = await findPhoto(database, { tripId, id });
  if (storedPhoto) {
    const { tripRevision } = await requireMembership(database, tripId, authorId);
    return { result: storedPhoto, tripId, revision: tripRevision };
  }

  // Refuses before the work of encoding. insertPhoto checks again, under the trip's lock.
  await assertPhotoCapacity(database, tripId);
  const { width, height, contentBySize } = await encodePhoto(file);
  const reference = { tripId, id, uploadId: randomUUID() };
  // Removes the files if the row is never inserted, even after a crash.
  await enqueueJob(database, 'deletePhotoFiles', { photos: [reference] }, { delayMs: ORPHAN_CHECK_DELAY_MS });
  await writePhotoFiles(photoStorage, reference, contentBySize);

  return runTripWrite(database, tripId, { userId: authorId }, ({ transaction }) =>
    insertPhoto(transaction, { ...reference, authorId, width, height }),
  );
}

export async function downloadPhoto(
  { database, photoStorage }: PhotoDependencies,
  reference: PhotoReference,
  size: PhotoSize,
): Promise<Buffer> {
  const photo = await findPhoto(database, reference);
  const content = photo && (await readPhotoFile(photoStorage, photo, size));
  if (!content) {
    throw new ApiError('record_not_found', `photoId (${reference.id}) names no photo of this trip`);
  }
  return content;
}

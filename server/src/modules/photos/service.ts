import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.js';
import { photos } from '../../db/schema/photos.js';
import { ApiError } from '../../errors.js';
import { enqueueJob } from '../../jobs/queue.js';
import { runTripWrite } from '../writes/service.js';
import { encodePhoto } from './encoding.js';
import { readPhotoFile, writePhotoFiles, type PhotoDependencies, type PhotoReference } from './files.js';
import type { Photo, PhotoSize } from './schemas.js';

interface PhotoUpload extends PhotoReference {
  authorId: string;
  file: Buffer;
}

const ORPHAN_CHECK_DELAY_MS = 10 * 60_000;

async function findPhoto(
  executor: QueryExecutor,
  { tripId, id }: PhotoReference,
): Promise<Photo | undefined> {
  const [photo] = await executor.select().from(photos).where(eq(photos.id, id));
  return photo?.tripId === tripId ? photo : undefined;
}

/** Photos are immutable: repeating an upload returns the stored photo and ignores `file`. */
export async function uploadPhoto(
  { database, photoStorage }: PhotoDependencies,
  { file, authorId, ...reference }: PhotoUpload,
): Promise<Photo> {
  const storedPhoto = await findPhoto(database, reference);
  if (storedPhoto) return storedPhoto;

  const { width, height, contentBySize } = await encodePhoto(file);
  // Removes the files if the row is never inserted, even after a crash.
  await enqueueJob(database, 'deletePhotoFiles', { photos: [reference] }, { delayMs: ORPHAN_CHECK_DELAY_MS });
  await writePhotoFiles(photoStorage, reference, contentBySize);

  const { result } = await runTripWrite(
    database,
    reference.tripId,
    { userId: authorId },
    async ({ transaction }) => {
      await transaction
        .insert(photos)
        .values({ ...reference, authorId, width, height })
        .onConflictDoNothing();
      const photo = await findPhoto(transaction, reference);
      if (!photo)
        throw new ApiError('id_in_use', `id (${reference.id}) already names a photo of another trip`);
      return photo;
    },
  );
  return result;
}

export async function downloadPhoto(
  { database, photoStorage }: PhotoDependencies,
  reference: PhotoReference,
  size: PhotoSize,
): Promise<Buffer> {
  const photo = await findPhoto(database, reference);
  const content = photo && (await readPhotoFile(photoStorage, photo, size));
  if (!content)
    throw new ApiError('record_not_found', `photoId (${reference.id}) names no photo of this trip`);
  return content;
}

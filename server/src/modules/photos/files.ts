import { inArray } from 'drizzle-orm';
import type { PhotoStorage } from '../../adapters/photoStorage.js';
import type { Database } from '../../db/database.js';
import { photos } from '../../db/schema/photos.js';
import { ApiError } from '../../errors.js';
import { photoSizeSchema, type Photo, type PhotoSize } from './schemas.js';

export interface PhotoDependencies {
  database: Database;
  photoStorage: PhotoStorage;
}

export type PhotoReference = Pick<Photo, 'tripId' | 'id'>;

/** Each upload attempt has files of its own, so it can neither overwrite nor delete those of another. */
interface PhotoUploadReference extends PhotoReference {
  uploadId: string;
}

function getStorageKey({ tripId, id, uploadId }: PhotoUploadReference, size: PhotoSize): string {
  return `${tripId}_${id}_${uploadId}_${size}.jpg`;
}

function throwStorageUnavailable(cause: unknown): never {
  throw new ApiError('storage_unavailable', 'Photo storage is unavailable; retry the request', { cause });
}

export async function writePhotoFiles(
  photoStorage: PhotoStorage,
  photo: PhotoUploadReference,
  contentBySize: Record<PhotoSize, Buffer>,
): Promise<void> {
  const writes = photoSizeSchema.options.map((size) =>
    photoStorage.writeFile(getStorageKey(photo, size), contentBySize[size]),
  );
  await Promise.all(writes).catch(throwStorageUnavailable);
}

export function readPhotoFile(
  photoStorage: PhotoStorage,
  photo: PhotoUploadReference,
  size: PhotoSize,
): Promise<Buffer | null> {
  return photoStorage.readFile(getStorageKey(photo, size)).catch(throwStorageUnavailable);
}

/** Deletes the files of those `candidates` that have no row in `photos`. */
export async function deletePhotoFiles(
  { database, photoStorage }: PhotoDependencies,
  candidates: PhotoUploadReference[],
): Promise<void> {
  const candidateIds = candidates.map(({ id }) => id);
  const storedPhotos = await database.select().from(photos).where(inArray(photos.id, candidateIds));
  const storedUploadIds = new Set(storedPhotos.map(({ uploadId }) => uploadId));

  const keys = candidates
    .filter(({ uploadId }) => !storedUploadIds.has(uploadId))
    .flatMap((photo) => photoSizeSchema.options.map((size) => getStorageKey(photo, size)));
  await photoStorage.deleteFiles(keys);
}

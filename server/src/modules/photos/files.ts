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

/** The key includes `tripId`, so an upload can never overwrite another trip's file. */
function getStorageKey({ tripId, id }: PhotoReference, size: PhotoSize): string {
  return `${tripId}_${id}_${size}.jpg`;
}

function throwStorageUnavailable(cause: unknown): never {
  throw new ApiError('storage_unavailable', 'Photo storage is unavailable; retry the request', { cause });
}

export async function writePhotoFiles(
  photoStorage: PhotoStorage,
  photo: PhotoReference,
  contentBySize: Record<PhotoSize, Buffer>,
): Promise<void> {
  const writes = photoSizeSchema.options.map((size) =>
    photoStorage.writeFile(getStorageKey(photo, size), contentBySize[size]),
  );
  await Promise.all(writes).catch(throwStorageUnavailable);
}

export function readPhotoFile(
  photoStorage: PhotoStorage,
  photo: PhotoReference,
  size: PhotoSize,
): Promise<Buffer | null> {
  return photoStorage.readFile(getStorageKey(photo, size)).catch(throwStorageUnavailable);
}

/** Deletes the files of those `candidates` that have no row in `photos`. */
export async function deletePhotoFiles(
  { database, photoStorage }: PhotoDependencies,
  candidates: PhotoReference[],
): Promise<void> {
  const candidateIds = candidates.map(({ id }) => id);
  const storedPhotos = await database.select().from(photos).where(inArray(photos.id, candidateIds));
  const tripIdByPhotoId = new Map(storedPhotos.map(({ id, tripId }) => [id, tripId]));

  const keys = candidates
    .filter(({ id, tripId }) => tripIdByPhotoId.get(id) !== tripId)
    .flatMap((photo) => photoSizeSchema.options.map((size) => getStorageKey(photo, size)));
  await photoStorage.deleteFiles(keys);
}

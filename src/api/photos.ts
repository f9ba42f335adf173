import type { ApiClient } from './client';

const UPLOAD_TIMEOUT_MS = 180_000;

export type PhotoSize = 'full' | 'thumbnail';

export interface PhotoReference {
  tripId: string;
  photoId: string;
}

interface UploadOptions {
  signal: AbortSignal;
  /** Receives the sent share of the file, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export function getPhotoUrl(api: ApiClient, { tripId, photoId }: PhotoReference, size: PhotoSize): string {
  return api.getUri({ url: `/trips/${tripId}/photos/${photoId}`, params: { size } });
}

export async function uploadPhoto(
  api: ApiClient,
  { tripId, photoId }: PhotoReference,
  file: Blob,
  { signal, onProgress }: UploadOptions,
): Promise<void> {
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', file);
  await api.postForm(`/trips/${tripId}/photos`, form, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
}

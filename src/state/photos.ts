import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { buildAuthHeaders } from '@/api/client';
import { getPhotoUrl, type PhotoSize } from '@/api/photos';
import type { PickedPhoto } from '@/services/photos';

import { useIsOnline } from './connectivity';
import { getPhotoFileName } from './engine/PhotoCache';
import { isUploadPending } from './engine/UploadQueue';
import { useEngine } from './EngineContext';

/** The `source` of an image view. */
interface PhotoUri {
  uri: string;
  headers?: Record<string, string>;
}

/** Returns the photo's file if it is on the phone, or else its address on the server. */
export function usePhotoUri(tripId: string, photoId: string | null, size: PhotoSize): PhotoUri | null {
  const { api, photos, authStore } = useEngine();
  const token = useStore(authStore, (state) => state.token);
  const fileUri = useStore(
    photos.store,
    (uris) =>
      photoId &&
      (uris[getPhotoFileName({ tripId, photoId, size })] ?? uris[getPhotoFileName({ tripId, photoId })]),
  );
  return useMemo(() => {
    if (!photoId) return null;
    if (fileUri) return { uri: fileUri };
    return { uri: getPhotoUrl(api, { tripId, photoId }, size), headers: buildAuthHeaders(token) };
  }, [api, tripId, photoId, size, fileUri, token]);
}

/**
 * Returns a value that changes when a photo that failed to load may have become available: with the
 * connection, and with the trip's revision, which another member's finished upload increments.
 */
export function usePhotoRetryKey(tripId: string): string {
  const { trips } = useEngine();
  const isOnline = useIsOnline();
  const { data: revision } = useQuery({
    ...trips.buildSnapshotQuery(tripId),
    enabled: false,
    select: (snapshot) => snapshot.trip.revision,
  });
  return `${isOnline} ${revision}`;
}

/** The returned function queues a photo for upload and returns the ID that a record can name at once. */
export function useAddPhoto(tripId: string): (photo: PickedPhoto) => Promise<string> {
  const { uploads } = useEngine();
  return useCallback((photo) => uploads.addPhoto(tripId, photo.uri), [uploads, tripId]);
}

/** The returned function removes a photo from the upload queue, if it is still there. */
export function useCancelUpload(): (photoId: string) => void {
  const { uploads } = useEngine();
  return useCallback((photoId) => uploads.removeUpload(photoId), [uploads]);
}

/** Returns the sent share of a pending upload from 0 to 1, or null if the photo is not waiting for upload. */
export function useUploadProgress(photoId: string | null): number | null {
  return useStore(useEngine().uploads.store, ({ uploads, activeUpload }) => {
    if (!uploads.some((upload) => upload.photoId === photoId && isUploadPending(upload))) return null;
    return activeUpload?.photoId === photoId ? activeUpload.progress : 0;
  });
}

/** Returns the photo as a data URI, after downloading it if necessary. Null until then, or if that fails. */
export function usePhotoDataUri(tripId: string, photoId: string | null): string | null {
  const { photos } = useEngine();
  const { data } = useQuery({
    queryKey: ['photoDataUri', tripId, photoId],
    queryFn: photoId ? () => photos.readDataUri({ tripId, photoId }) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? null;
}

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TripSnapshot } from '@/api/types';

import type { QueuesByKey } from './engine/EditQueues';
import type { ReviewEntry } from './engine/queueTypes';
import { listReviewEntries } from './engine/Reviews';
import { isUploadPending, type Upload } from './engine/UploadQueue';
import { useEngine } from './EngineContext';

export interface Review extends ReviewEntry {
  /** The entry's trip, if it is still on the phone. */
  snapshot: TripSnapshot | undefined;
  /** Null if the changes can no longer be applied. */
  apply: (() => void) | null;
  discard: () => void;
}

export interface FailedUpload extends Upload {
  retry: () => void;
  discard: () => void;
}

function selectReviewEntries(queues: QueuesByKey): ReviewEntry[] {
  return Object.values(queues).flatMap(listReviewEntries);
}

/** Returns the rejected, stalled and overwriting edits of all trips, in the order they were made. */
export function useReviews(): Review[] {
  const { queues, reviews, editor } = useEngine();
  const queuesByKey = useStore(queues.store);
  return useMemo(
    () =>
      selectReviewEntries(queuesByKey).map((entry) => ({
        ...entry,
        snapshot: entry.trip ? editor.getView(entry.trip.id) : undefined,
        apply: reviews.canApplyEntry(entry) ? () => reviews.applyEntry(entry) : null,
        discard: () => reviews.discardEntry(entry),
      })),
    [queuesByKey, reviews, editor],
  );
}

export function useFailedUploads(): FailedUpload[] {
  const { uploads, reviews } = useEngine();
  const failedUploads = useStore(
    uploads.store,
    useShallow((state) => state.uploads.filter((upload) => !isUploadPending(upload))),
  );
  return failedUploads.map((upload) => ({
    ...upload,
    retry: () => uploads.retryUpload(upload.photoId),
    discard: () => reviews.discardUpload(upload),
  }));
}

/** Returns how many entries "Changes to review" lists. */
export function useReviewCount(): number {
  const entryCount = useStore(useEngine().queues.store, (queues) => selectReviewEntries(queues).length);
  return entryCount + useFailedUploads().length;
}

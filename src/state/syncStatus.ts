import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RecordChange } from '@/domain/changes/types';

import { useIsOnline } from './connectivity';
import { selectQueue } from './engine/EditQueues';
import type { TripQueue } from './engine/queueTypes';
import { isUploadPending } from './engine/UploadQueue';
import { useEngine } from './EngineContext';

function getCreatedEntryPhotoId(change: RecordChange): string | null {
  return change.resource === 'albumEntries' && change.action === 'create' ? change.fields.photoId : null;
}

/** Returns how many edits and photos, of all trips, the server does not have yet. */
export function usePendingCount(): number {
  const { queues, uploads } = useEngine();
  const edits = useStore(
    queues.store,
    useShallow((state) => Object.values(state).flatMap(({ pending }) => pending)),
  );
  // To the user, an album entry and the upload of its photo are one change.
  const entryPhotoIds = new Set(edits.flatMap(({ changes }) => changes).map(getCreatedEntryPhotoId));
  const uploadCount = useStore(
    uploads.store,
    (state) =>
      state.uploads.filter((upload) => isUploadPending(upload) && !entryPhotoIds.has(upload.photoId)).length,
  );
  return edits.length + uploadCount;
}

/** Returns whether an edit of any trip has failed and waits for its next attempt. */
export function useIsRetrying(): boolean {
  return useStore(useEngine().sender.store, ({ retryingTripIds }) => retryingTripIds.length > 0);
}

function listPendingRecordIds({ pending }: TripQueue): string[] {
  return pending
    .flatMap(({ changes }) => changes)
    .map((change) => (change.action === 'vote' ? change.branchId : change.id));
}

/** An edit that is only in flight is not marked, because the mark would flash on every tap. */
function useIsQueueWaiting(tripId: string | null): boolean {
  const isOnline = useIsOnline();
  const isRetrying = useStore(useEngine().sender.store, ({ retryingTripIds }) =>
    retryingTripIds.includes(tripId),
  );
  return !isOnline || isRetrying;
}

/** Returns whether an edit of `recordId` is waiting for a connection or a retry. */
export function useIsRecordUnsynced(tripId: string | null, recordId: string): boolean {
  const isWaiting = useIsQueueWaiting(tripId);
  return useStore(
    useEngine().queues.store,
    (queues) => isWaiting && listPendingRecordIds(selectQueue(queues, tripId)).includes(recordId),
  );
}

import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Trip } from '@/api/types';
import type { RecordChange } from '@/domain/changes/types';

import { useIsOnline } from './connectivity';
import { hasPendingTripCreate, selectQueue } from './engine/EditQueues';
import type { TripQueue } from './engine/queueTypes';
import { isUploadPending } from './engine/UploadQueue';
import { useEngine } from './EngineContext';

/**
 * The returned function applies `changes` at once and queues them as one edit. An undo passes the trip
 * of its edit as `originalTrip`, so that its amounts are refused if the currency has changed since.
 *
 * @param tripId null to edit the user's private phrases
 */
export function useEditTrip(tripId: string | null): (changes: RecordChange[], originalTrip?: Trip) => void {
  const { editor } = useEngine();
  return useCallback(
    (changes, originalTrip) => editor.enqueueChanges(tripId, changes, originalTrip),
    [editor, tripId],
  );
}

/** Returns whether the trip exists only on this phone so far. */
export function useIsTripNew(tripId: string | null): boolean {
  return useStore(useEngine().queues.store, (queues) => hasPendingTripCreate(selectQueue(queues, tripId)));
}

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

/** Returns the IDs of the records whose edits are waiting for a connection or a retry. */
export function useUnsyncedRecordIds(tripId: string | null): ReadonlySet<string> {
  const isWaiting = useIsQueueWaiting(tripId);
  const recordIds = useStore(
    useEngine().queues.store,
    useShallow((queues) => (isWaiting ? listPendingRecordIds(selectQueue(queues, tripId)) : [])),
  );
  return useMemo(() => new Set(recordIds), [recordIds]);
}

/** Like `useUnsyncedRecordIds`, but re-renders only when the answer for `recordId` changes. */
export function useIsRecordUnsynced(tripId: string | null, recordId: string): boolean {
  const isWaiting = useIsQueueWaiting(tripId);
  return useStore(
    useEngine().queues.store,
    (queues) => isWaiting && listPendingRecordIds(selectQueue(queues, tripId)).includes(recordId),
  );
}

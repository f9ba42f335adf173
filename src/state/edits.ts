import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Trip } from '@/api/types';
import type { RecordChange } from '@/domain/changes/types';

import { hasPendingTripCreate, selectQueue } from './engine/EditQueues';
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

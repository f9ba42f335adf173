import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { TripSnapshot } from '@/api/types';

import { useIsTripNew } from './edits';
import { hasPendingTripCreate } from './engine/EditQueues';
import { useEngine } from './EngineContext';
import { useMissingDataStatus, type MissingDataStatus } from './loadStatus';

export type TripResult<Data> = { error: Error | null; refresh: () => Promise<void> } & (
  | ({ status: 'ready' } & Data)
  | ({ status: MissingDataStatus | 'gone' } & { [Name in keyof Data]?: undefined })
);

function useIsTripGone(tripId: string): boolean {
  return useStore(useEngine().trips.goneStore, (isGoneByTripId) => Boolean(isGoneByTripId[tripId]));
}

export function useIsTripOnServer(tripId: string): boolean {
  const isGone = useIsTripGone(tripId);
  const isNew = useIsTripNew(tripId);
  return !isGone && !isNew;
}

/** Returns the trip with the user's unsynced edits applied. Unchanged records keep their identity. */
export function useTripSnapshot(tripId: string): TripResult<{ snapshot: TripSnapshot }> {
  const { trips, queues, editor, sender } = useEngine();
  const isGone = useIsTripGone(tripId);
  const { error } = useQuery({
    ...trips.buildSnapshotQuery(tripId),
    enabled: useIsTripOnServer(tripId),
    notifyOnChangeProps: ['data', 'error'],
  });
  // The view is read again after each change of the query above or of a queue.
  const snapshot = useSyncExternalStore(queues.store.subscribe, () => editor.getView(tripId));
  const missingDataStatus = useMissingDataStatus(error);

  const refresh = useCallback(async () => {
    await sender.flushEdits(tripId).catch(noop);
    if (!hasPendingTripCreate(queues.getQueue(tripId))) await trips.refreshSnapshot(tripId).catch(noop);
  }, [sender, queues, trips, tripId]);

  if (snapshot) return { status: 'ready', snapshot, error, refresh };
  return { status: isGone ? 'gone' : missingDataStatus, error, refresh };
}

/** Returns a function that reads the trip with unsynced edits applied, without subscribing to it. */
export function useReadTripSnapshot(tripId: string | null): () => TripSnapshot | undefined {
  const { editor } = useEngine();
  return useCallback(() => (tripId === null ? undefined : editor.getView(tripId)), [editor, tripId]);
}

import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { TripSnapshot } from '@/api/types';

import { useIsOnline } from './connectivity';
import { useIsTripNew } from './edits';
import { hasPendingTripCreate } from './engine/EditQueues';
import { listAlbumThumbnails, listSnapshotPhotos } from './engine/offlinePhotos';
import { useEngine } from './EngineContext';
import { useMissingDataStatus, type MissingDataStatus } from './loadStatus';

const POLL_INTERVAL_MS = 3000;
const PHOTO_DOWNLOAD_INTERVAL_MS = 10_000;

export type TripResult<Data> = { error: Error | null; refresh: () => Promise<void> } & (
  | ({ status: 'ready' } & Data)
  | ({ status: MissingDataStatus | 'gone' } & { [Name in keyof Data]?: undefined })
);

function useIsTripGone(tripId: string): boolean {
  return useStore(useEngine().trips.goneStore, (isGoneByTripId) => Boolean(isGoneByTripId[tripId]));
}

function useIsTripOnServer(tripId: string): boolean {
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

/** Polls the trip and keeps its album and item photos on the phone, while the calling component is mounted. */
export function useOpenTrip(tripId: string): void {
  const { trips, photos, lists, queryClient } = useEngine();
  const isOnline = useIsOnline();
  const { isSuccess } = useQuery({
    ...trips.buildSnapshotQuery(tripId),
    enabled: useIsTripOnServer(tripId) && isOnline,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: (query) => query.state.data !== undefined && POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (!isSuccess || !isOnline) return;
    queryClient
      .query(lists.buildQuery('albumEntries', tripId))
      .then((entries) => photos.keepPhotos(listAlbumThumbnails(entries)))
      .catch(noop);
    queryClient.query(lists.buildQuery('comments', tripId)).catch(noop);
  }, [isSuccess, isOnline, queryClient, lists, photos, tripId]);

  useEffect(() => {
    if (!isSuccess || !isOnline) return;
    const keepPhotos = (): void => {
      const snapshot = trips.getSnapshot(tripId);
      if (snapshot) void photos.keepPhotos(listSnapshotPhotos(snapshot));
      void photos.keepPhotos(listAlbumThumbnails(lists.getRecords('albumEntries', tripId)));
    };
    keepPhotos();
    // A record can name a photo that another member is still uploading.
    const timer = setInterval(keepPhotos, PHOTO_DOWNLOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSuccess, isOnline, trips, lists, photos, tripId]);
}

/** Returns a function that reads the trip with unsynced edits applied, without subscribing to it. */
export function useReadTripSnapshot(tripId: string | null): () => TripSnapshot | undefined {
  const { editor } = useEngine();
  return useCallback(() => (tripId === null ? undefined : editor.getView(tripId)), [editor, tripId]);
}

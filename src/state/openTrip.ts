import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useIsOnline } from './connectivity';
import { listAlbumThumbnails, listSnapshotPhotos } from './engine/offlinePhotos';
import { useEngine } from './EngineContext';
import { useIsTripOnServer } from './tripSnapshot';

const POLL_INTERVAL_MS = 3000;
const PHOTO_DOWNLOAD_INTERVAL_MS = 10_000;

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
      .then((entries) => photos.cachePhotos(listAlbumThumbnails(entries)))
      .catch(noop);
    queryClient.query(lists.buildQuery('comments', tripId)).catch(noop);
  }, [isSuccess, isOnline, queryClient, lists, photos, tripId]);

  useEffect(() => {
    if (!isSuccess || !isOnline) return;
    const cachePhotos = (): void => {
      const snapshot = trips.getSnapshot(tripId);
      if (snapshot) void photos.cachePhotos(listSnapshotPhotos(snapshot));
      void photos.cachePhotos(listAlbumThumbnails(lists.getRecords('albumEntries', tripId)));
    };
    cachePhotos();
    // A record can name a photo that another member is still uploading.
    const timer = setInterval(cachePhotos, PHOTO_DOWNLOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSuccess, isOnline, trips, lists, photos, tripId]);
}

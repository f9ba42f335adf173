import type { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import { isTripDelete } from '@/domain/changes/inspectChanges';
import { filterTrips } from '@/domain/trips/tripList';
import type { DeviceServices } from '@/services/types';

import type { EditQueues } from './EditQueues';
import type { EditSender } from './EditSender';
import type { JsonStorage } from './JsonStorage';
import { listAlbumThumbnails, listCoverPhotos, listQueuePhotos, listSnapshotPhotos } from './offlinePhotos';
import type { PhotoCache } from './PhotoCache';
import type { Preferences } from './Preferences';
import type { QueryPersister } from './QueryPersister';
import type { RecordLists } from './RecordLists';
import { ACCOUNT_PREFIX } from './storageNames';
import type { TripCache } from './TripCache';
import type { TripViews } from './TripViews';
import type { UploadQueue } from './UploadQueue';

interface Dependencies extends Pick<DeviceServices, 'getNowMs'> {
  storage: JsonStorage;
  queryClient: QueryClient;
  persister: QueryPersister;
  lists: RecordLists;
  trips: TripCache;
  views: TripViews;
  queues: EditQueues;
  sender: EditSender;
  photos: PhotoCache;
  uploads: UploadQueue;
  preferences: Preferences;
}

/** The life cycle of everything that the phone holds for the signed-in user. */
export class AccountData {
  constructor(private readonly dependencies: Dependencies) {}

  async load(): Promise<void> {
    const { persister, queues, uploads, photos } = this.dependencies;
    await Promise.all([persister.start(), queues.load(), photos.load()]);
    await uploads.load();
    // No form is open yet, so a photo that nothing names is not about to be saved.
    this.deleteUnusedPhotos().catch(noop);
  }

  /** Stops all work and empties the memory. What is stored stays. */
  async unload(): Promise<void> {
    const { persister, queryClient, sender, uploads, queues, views, storage } = this.dependencies;
    await Promise.all([sender.stop(), uploads.unload(), queryClient.cancelQueries()]);
    persister.stop();
    queryClient.clear();
    queues.unload();
    views.clear();
    await storage.waitUntilIdle();
  }

  async deleteAll(): Promise<void> {
    const { storage, photos, preferences } = this.dependencies;
    await Promise.all([
      storage.deleteValues(ACCOUNT_PREFIX),
      photos.deleteAllPhotos(),
      preferences.resetAccountValues(),
    ]);
  }

  /** Sends what is queued, and fetches what must be on the phone before the connection goes. */
  resumeSync(): void {
    const { sender, uploads, queryClient, lists } = this.dependencies;
    sender.resume();
    uploads.resume();
    queryClient.query(lists.buildQuery('phrases', null)).catch(noop);
    this.prefetchUpcomingTrips().catch(noop);
  }

  /** Removes a deleted or left trip. Its unsent edits go to the review list, unless the user deleted it. */
  async dropTrip(tripId: string): Promise<void> {
    const { queues, uploads, trips, photos } = this.dependencies;
    const { pending, reviews } = queues.getQueue(tripId);
    if (pending.some((edit) => edit.changes.some(isTripDelete))) {
      const entryIds = [...pending, ...reviews].map(({ id }) => id);
      queues.discardEntries(tripId, entryIds);
      const tripUploads = uploads.uploads.filter((upload) => upload.tripId === tripId);
      for (const { photoId } of tripUploads) uploads.removeUpload(photoId);
    } else {
      const editIds = pending.map(({ id }) => id);
      queues.rejectEdits(tripId, editIds, 'trip_not_found');
    }
    queues.pruneAcknowledged(tripId, Infinity);
    await Promise.all([trips.removeTrip(tripId), photos.deleteOtherPhotos(uploads.uploads, tripId)]);
  }

  private async prefetchUpcomingTrips(): Promise<void> {
    const { queryClient, trips, photos, getNowMs } = this.dependencies;
    const listedTrips = await queryClient.query(trips.buildListQuery());
    void photos.cachePhotos(listCoverPhotos(listedTrips));
    const upcomingTrips = filterTrips(listedTrips, 'upcoming', getNowMs());
    const snapshots = await Promise.all(
      upcomingTrips.map(({ id, revision }) => {
        const snapshot = trips.getSnapshot(id);
        return snapshot?.trip.revision === revision
          ? snapshot
          : queryClient.query(trips.buildSnapshotQuery(id));
      }),
    );
    await photos.cachePhotos(snapshots.flatMap(listSnapshotPhotos));
  }

  private deleteUnusedPhotos(): Promise<void> {
    const { photos, uploads, lists, trips, queues } = this.dependencies;
    return photos.deleteOtherPhotos([
      ...uploads.uploads,
      ...listCoverPhotos(lists.getRecords('trips', null) ?? []),
      ...trips.listSnapshots().flatMap(listSnapshotPhotos),
      ...trips
        .listSnapshots()
        .flatMap(({ trip }) => listAlbumThumbnails(lists.getRecords('albumEntries', trip.id))),
      ...queues.listQueues().flatMap(listQueuePhotos),
    ]);
  }
}

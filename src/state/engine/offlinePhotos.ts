import { orderBy } from 'es-toolkit';

import type { PhotoReference } from '@/api/photos';
import type { AlbumEntry, Trip, TripSnapshot } from '@/api/types';
import { isPhotoEntry } from '@/domain/album/albumEntries';
import { getPhotoIds } from '@/domain/changes/inspectChanges';

import type { PhotoFile } from './PhotoCache';
import type { TripQueue } from './queueTypes';

const MAX_THUMBNAILS_PER_TRIP = 200;

function listPhotos(tripId: string, records: object[]): PhotoReference[] {
  return records.flatMap(getPhotoIds).map((photoId) => ({ tripId, photoId }));
}

export function listCoverPhotos(trips: Trip[]): PhotoReference[] {
  return trips.flatMap((trip) => listPhotos(trip.id, [trip]));
}

/** Returns the cover and the item photos. */
export function listSnapshotPhotos({ trip, items }: TripSnapshot): PhotoReference[] {
  return listPhotos(trip.id, [trip, ...items]);
}

/** Returns the thumbnails of the newest photos, because a whole album can be too large to keep on the phone. */
export function listAlbumThumbnails(entries: AlbumEntry[] = []): PhotoFile[] {
  return orderBy(entries.filter(isPhotoEntry), ['createdAt'], ['desc'])
    .slice(0, MAX_THUMBNAILS_PER_TRIP)
    .map(({ tripId, photoId }) => ({ tripId, photoId, size: 'thumbnail' }));
}

export function listQueuePhotos({ tripId, pending, acknowledged, reviews }: TripQueue): PhotoReference[] {
  const changedFields = [...pending, ...acknowledged, ...reviews]
    .flatMap(({ changes }) => changes)
    .flatMap((change) => ('fields' in change ? [change.fields] : []));
  return tripId ? listPhotos(tripId, changedFields) : [];
}

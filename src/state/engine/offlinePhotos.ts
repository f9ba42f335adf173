import type { PhotoReference } from '@/api/photos';
import type { Trip, TripSnapshot } from '@/api/types';
import { getPhotoIds } from '@/domain/changes/inspectChanges';

import type { TripQueue } from './queueTypes';

function listPhotos(tripId: string, records: object[]): PhotoReference[] {
  return records.flatMap(getPhotoIds).map((photoId) => ({ tripId, photoId }));
}

export function listCoverPhotos(trips: Trip[]): PhotoReference[] {
  return trips.flatMap((trip) => listPhotos(trip.id, [trip]));
}

/** Returns the cover and the item photos. Album photos are too many to keep on the phone. */
export function listSnapshotPhotos({ trip, items }: TripSnapshot): PhotoReference[] {
  return listPhotos(trip.id, [trip, ...items]);
}

export function listQueuePhotos({ tripId, pending, acknowledged, reviews }: TripQueue): PhotoReference[] {
  const changedFields = [...pending, ...acknowledged, ...reviews]
    .flatMap(({ changes }) => changes)
    .flatMap((change) => ('fields' in change ? [change.fields] : []));
  return tripId ? listPhotos(tripId, changedFields) : [];
}

import type { ApiClient } from './client';
import type { TripSnapshot } from './types';

const NOT_MODIFIED_STATUS = 304;

/** Returns the trip's current snapshot, which is `knownSnapshot` itself if the revision has not changed. */
export async function fetchSnapshot(
  api: ApiClient,
  tripId: string,
  knownSnapshot?: TripSnapshot,
  signal?: AbortSignal,
): Promise<TripSnapshot> {
  const response = await api.get<TripSnapshot>(`/trips/${tripId}`, {
    headers: knownSnapshot ? { 'If-None-Match': `"${knownSnapshot.trip.revision}"` } : {},
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED_STATUS,
    signal,
  });
  return knownSnapshot && response.status === NOT_MODIFIED_STATUS ? knownSnapshot : response.data;
}

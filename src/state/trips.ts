import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Trip, TripSnapshot, TripSummary } from '@/api/types';
import { buildDeleteChange } from '@/domain/changes/buildChanges';
import { applyChangesToTripList } from '@/domain/changes/pendingTrips';
import type { RecordChange } from '@/domain/changes/types';

import { useCurrentUser } from './auth';
import type { QueuesByKey } from './engine/EditQueues';
import { useEngine } from './EngineContext';
import { useMissingDataStatus, type LoadStatus } from './loadStatus';

interface TripsResult {
  trips: TripSummary[] | undefined;
  status: LoadStatus;
  error: Error | null;
  refresh: () => Promise<unknown>;
}

interface TripSync {
  /** Sends the trip's pending edits, and rejects if that fails. Await it before an online operation. */
  flushEdits: (tripId: string) => Promise<void>;
  storeSnapshot: (snapshot: TripSnapshot) => void;
  refreshTrip: (tripId: string) => Promise<TripSnapshot>;
  /** Removes a trip that the user has left from the phone. */
  dropTrip: (tripId: string) => Promise<void>;
}

function selectPendingTripChanges(queues: QueuesByKey): RecordChange[] {
  return Object.values(queues)
    .flatMap(({ pending }) => pending)
    .flatMap(({ changes }) => changes)
    .filter((change) => change.resource === 'trips');
}

/** Returns the user's trips with pending creates, edits and deletes applied. */
export function useTrips(): TripsResult {
  const engine = useEngine();
  const userId = useCurrentUser().id;
  const { data, error, refetch } = useQuery(engine.trips.buildListQuery());
  const changes = useStore(engine.queues.store, useShallow(selectPendingTripChanges));
  const missingDataStatus = useMissingDataStatus(error);

  const trips = useMemo(
    () => (data || changes.length > 0 ? applyChangesToTripList(data ?? [], changes, userId) : undefined),
    [data, changes, userId],
  );
  const refresh = useCallback(async () => {
    await refetch();
    engine.resumeSync();
  }, [engine, refetch]);
  return { trips, status: trips ? 'ready' : missingDataStatus, error, refresh };
}

export function useDeleteTrip(): (trip: Trip) => void {
  const { editor } = useEngine();
  return useCallback((trip) => editor.enqueueChanges(trip.id, [buildDeleteChange('trips', trip)]), [editor]);
}

/** Returns what an online operation on a trip needs around its request. */
export function useTripSync(): TripSync {
  const { sender, trips, account } = useEngine();
  return useMemo(
    () => ({
      flushEdits: (tripId) => sender.flushEdits(tripId),
      storeSnapshot: (snapshot) => trips.storeSnapshot(snapshot),
      refreshTrip: (tripId) => trips.refreshSnapshot(tripId),
      dropTrip: (tripId) => account.dropTrip(tripId),
    }),
    [sender, trips, account],
  );
}

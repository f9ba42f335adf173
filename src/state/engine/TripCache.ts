import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import { fetchSnapshot } from '@/api/snapshots';
import type { TripSnapshot, TripSummary } from '@/api/types';
import { toTripSummary } from '@/domain/changes/pendingTrips';
import { shareSnapshot } from '@/domain/changes/shareRecords';

import { buildTripKey, type QueryDefinition } from '../queryKeys';
import type { QueryPersister } from './QueryPersister';
import type { RecordLists } from './RecordLists';
import type { SyncEvents } from './SyncEvents';

const SNAPSHOT_KEY_PART = 'snapshot';

function buildSnapshotKey(tripId: string): QueryKey {
  return buildTripKey(tripId, SNAPSHOT_KEY_PART);
}

/** The trips as the server last sent them, with no pending edit applied. */
export class TripCache {
  /** The trips that were deleted or left since the app started. */
  readonly goneStore = createStore<Record<string, boolean>>(() => ({}));

  constructor(
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
    private readonly persister: QueryPersister,
    private readonly lists: RecordLists,
    private readonly events: SyncEvents,
  ) {}

  buildListQuery(): QueryDefinition<TripSummary[]> {
    const query = this.lists.buildQuery<'trips', TripSummary>('trips', null);
    return {
      ...query,
      queryFn: async (context) => {
        const trips = await query.queryFn(context);
        for (const trip of trips) this.setGone(trip.id, false);
        this.checkUnlistedTrips(trips);
        return trips;
      },
    };
  }

  buildSnapshotQuery(tripId: string): QueryDefinition<TripSnapshot> {
    return {
      queryKey: buildSnapshotKey(tripId),
      queryFn: ({ signal }) => this.fetchLatestSnapshot(tripId, signal),
      structuralSharing: (previous, next) =>
        shareSnapshot(previous as TripSnapshot | undefined, next as TripSnapshot),
    };
  }

  getSnapshot(tripId: string): TripSnapshot | undefined {
    return this.queryClient.getQueryData(buildSnapshotKey(tripId));
  }

  listSnapshots(): TripSnapshot[] {
    return this.queryClient
      .getQueriesData<TripSnapshot>({ predicate: ({ queryKey }) => queryKey.at(-1) === SNAPSHOT_KEY_PART })
      .flatMap(([, snapshot]) => snapshot ?? []);
  }

  /** Returns a snapshot that was requested after this call. */
  refreshSnapshot(tripId: string): Promise<TripSnapshot> {
    const query = { ...this.buildSnapshotQuery(tripId), staleTime: 0 };
    // This restarts a request in flight, whose callers then get the newer response too.
    void this.queryClient.refetchQueries({ queryKey: query.queryKey, fetchStatus: 'fetching' });
    return this.queryClient.query(query);
  }

  /** Resolves when the cached snapshot is on the phone. */
  saveSnapshot(tripId: string): Promise<void> {
    return this.persister.saveQuery(buildSnapshotKey(tripId));
  }

  /** Caches a snapshot that an online operation returned, and lists its trip. */
  storeSnapshot(snapshot: TripSnapshot): void {
    const { id: tripId, revision } = snapshot.trip;
    const knownSnapshot = this.getSnapshot(tripId);
    if (knownSnapshot && knownSnapshot.trip.revision > revision) return;
    const queryKey = buildSnapshotKey(tripId);
    void this.queryClient.cancelQueries({ queryKey });
    this.queryClient.setQueryData(queryKey, snapshot);
    this.handleNewRevision(snapshot, knownSnapshot);
  }

  setGone(tripId: string, isGone: boolean): void {
    if (isGone !== Boolean(this.goneStore.getState()[tripId])) this.goneStore.setState({ [tripId]: isGone });
  }

  async removeTrip(tripId: string): Promise<void> {
    this.setGone(tripId, true);
    await Promise.all([
      this.persister.removeQueries(buildTripKey(tripId)),
      this.lists.storeResult(tripId, { resource: 'trips', id: tripId, record: null }),
    ]);
  }

  private async fetchLatestSnapshot(tripId: string, signal: AbortSignal): Promise<TripSnapshot> {
    const knownSnapshot = this.getSnapshot(tripId);
    try {
      const snapshot = await fetchSnapshot(this.api, tripId, knownSnapshot, signal);
      if (snapshot.trip.revision !== knownSnapshot?.trip.revision)
        this.handleNewRevision(snapshot, knownSnapshot);
      return snapshot;
    } catch (error) {
      if (hasErrorCode(error, 'trip_not_found')) this.events.emit({ type: 'tripGone', tripId });
      throw error;
    }
  }

  private handleNewRevision(snapshot: TripSnapshot, knownSnapshot: TripSnapshot | undefined): void {
    this.setGone(snapshot.trip.id, false);
    this.updateListedTrip({ ...snapshot.trip, memberCount: snapshot.members.length });
    if (!knownSnapshot) return;
    // The revision also counts writes to what the snapshot omits, such as album entries.
    void this.queryClient.invalidateQueries({
      queryKey: buildTripKey(snapshot.trip.id),
      predicate: ({ queryKey }) => queryKey.at(-1) !== SNAPSHOT_KEY_PART,
    });
  }

  private updateListedTrip(trip: TripSummary): void {
    const listedTrips = this.lists.getRecords('trips', null)?.map(toTripSummary);
    const listedTrip = listedTrips?.find(({ id }) => id === trip.id);
    const isCurrent = listedTrip?.updatedAt === trip.updatedAt && listedTrip.memberCount === trip.memberCount;
    if (listedTrips && !isCurrent) {
      void this.lists.storeResult(trip.id, { resource: 'trips', id: trip.id, record: trip });
    }
  }

  /** The list may predate a join, so only the trip's own 404 removes a trip that the list lacks. */
  private checkUnlistedTrips(listedTrips: TripSummary[]): void {
    for (const { trip } of this.listSnapshots()) {
      if (!listedTrips.some(({ id }) => id === trip.id)) this.refreshSnapshot(trip.id).catch(noop);
    }
  }
}

import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import { getCollectionPath } from '@/api/changeSets';
import type { ApiClient } from '@/api/client';
import { fetchAllPages } from '@/api/pages';
import { shareRecords } from '@/domain/changes/shareRecords';
import type { AnyRecord, RecordByResource, Resource, StoredRecord } from '@/domain/changes/types';

import { buildPersistedKey, buildTripKey, type QueryDefinition } from '../queryKeys';
import type { QueryPersister } from './QueryPersister';

/** The resources that the server lists outside a snapshot. For phrases these are the private ones. */
export type ListResource = 'trips' | 'phrases' | 'albumEntries' | 'comments';

function isListResource(resource: Resource, tripId: string | null): resource is ListResource {
  return resource === 'phrases' ? tripId === null : ['trips', 'albumEntries', 'comments'].includes(resource);
}

function buildListKey(resource: ListResource, tripId: string | null): QueryKey {
  return tripId && resource !== 'trips' ? buildTripKey(tripId, resource) : buildPersistedKey(resource);
}

function applyResult(records: AnyRecord[], { id, record }: StoredRecord): AnyRecord[] {
  if (!record) return records.filter((listed) => listed.id !== id);
  if (!records.some((listed) => listed.id === id)) return [...records, record];
  // The answer to a repeated request can be older than the listed record.
  return records.map((listed) =>
    listed.id === id && listed.updatedAt <= record.updatedAt ? { ...listed, ...record } : listed,
  );
}

/** The persisted lists. They have no revision, so the result of each write is copied into them. */
export class RecordLists {
  constructor(
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
    private readonly persister: QueryPersister,
  ) {}

  buildQuery<R extends ListResource, Row extends AnyRecord = RecordByResource[R]>(
    resource: R,
    tripId: string | null,
  ): QueryDefinition<Row[]> {
    return {
      queryKey: buildListKey(resource, tripId),
      queryFn: ({ signal }) => fetchAllPages(this.api, getCollectionPath(resource, tripId), signal),
      structuralSharing: (previous, next) => shareRecords(previous as Row[] | undefined, next as Row[]),
    };
  }

  getRecords<R extends ListResource>(resource: R, tripId: string | null): RecordByResource[R][] | undefined {
    return this.queryClient.getQueryData(buildListKey(resource, tripId));
  }

  refreshRecords(resource: ListResource, tripId: string | null): Promise<AnyRecord[]> {
    return this.queryClient.query({ ...this.buildQuery(resource, tripId), staleTime: 0 });
  }

  /** Copies `result` into its list, if it belongs to one, and resolves when that list is stored. */
  async storeResult(tripId: string | null, result: StoredRecord): Promise<void> {
    if (!isListResource(result.resource, tripId)) return;
    const queryKey = buildListKey(result.resource, tripId);
    const state = this.queryClient.getQueryState(queryKey);
    const needsRefetch = !state?.data || state.fetchStatus !== 'idle' || state.isInvalidated;

    // A response in flight may predate the write, and would remove it from the list again.
    await this.queryClient.cancelQueries({ queryKey });
    this.queryClient.setQueryData<AnyRecord[]>(queryKey, (records = []) => applyResult(records, result), {
      updatedAt: state?.dataUpdatedAt,
    });
    if (needsRefetch) void this.queryClient.invalidateQueries({ queryKey });
    await this.persister.saveQuery(queryKey).catch(noop);
  }
}

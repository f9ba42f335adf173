import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AlbumEntry, Comment, Phrase } from '@/api/types';
import { applyResourceChange } from '@/domain/changes/applyChanges';
import type { FieldValues, RecordByResource, ResourceChange } from '@/domain/changes/types';

import { useCurrentUser } from './auth';
import { useIsTripNew } from './edits';
import { selectQueue } from './engine/EditQueues';
import type { Edit } from './engine/queueTypes';
import type { ListResource } from './engine/RecordLists';
import { useEngine } from './EngineContext';
import { useMissingDataStatus, type LoadStatus } from './loadStatus';

export interface RecordListResult<Row> {
  /** Every record with the pending edits applied, in no particular order. */
  records: Row[] | undefined;
  status: LoadStatus;
  error: Error | null;
  refresh: () => Promise<unknown>;
}

function applyEdit<R extends ListResource>(
  resource: R,
  records: RecordByResource[R][],
  { changes, trip, createdAt }: Edit,
  userId: string,
): RecordByResource[R][] {
  const authorFields = resource === 'phrases' ? { userId } : { authorId: userId, createdAt };
  const serverFields: FieldValues = { tripId: trip?.id ?? null, updatedBy: userId, ...authorFields };
  const listChanges = changes.filter((change) => change.resource === resource) as ResourceChange<R>[];
  return listChanges.reduce(
    (result, change) => applyResourceChange(result, change, serverFields as Partial<RecordByResource[R]>),
    records,
  );
}

function useRecordList<R extends ListResource>(
  resource: R,
  tripId: string | null,
): RecordListResult<RecordByResource[R]> {
  const { lists, queues } = useEngine();
  const userId = useCurrentUser().id;
  const isTripNew = useIsTripNew(tripId);
  const { data, error, refetch } = useQuery({ ...lists.buildQuery(resource, tripId), enabled: !isTripNew });
  const edits = useStore(
    queues.store,
    useShallow((queuesByKey) =>
      selectQueue(queuesByKey, tripId).pending.filter(({ changes }) =>
        changes.some((change) => change.resource === resource),
      ),
    ),
  );
  const missingDataStatus = useMissingDataStatus(error);

  const records = useMemo(() => {
    if (!data && !isTripNew && edits.length === 0) return undefined;
    return edits.reduce((result, edit) => applyEdit(resource, result, edit, userId), data ?? []);
  }, [data, isTripNew, edits, resource, userId]);
  return { records, status: records ? 'ready' : missingDataStatus, error, refresh: refetch };
}

export function useAlbumEntries(tripId: string): RecordListResult<AlbumEntry> {
  return useRecordList('albumEntries', tripId);
}

/** Returns the comments on all of the trip's album entries. */
export function useComments(tripId: string): RecordListResult<Comment> {
  return useRecordList('comments', tripId);
}

export function usePrivatePhrases(): RecordListResult<Phrase> {
  return useRecordList('phrases', null);
}

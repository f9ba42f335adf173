import type { TripSnapshot } from '@/api/types';
import type { AnyRecord, Resource } from '@/domain/changes/types';

import type { RecordLists } from './RecordLists';

interface RecordSources {
  tripId: string | null;
  snapshot: TripSnapshot | undefined;
  lists: RecordLists;
}

function listRecords(
  { tripId, snapshot, lists }: RecordSources,
  resource: Resource,
): AnyRecord[] | undefined {
  switch (resource) {
    case 'trips':
      return snapshot ? [snapshot.trip] : lists.getRecords(resource, null);
    case 'phrases':
      return tripId ? snapshot?.phrases : lists.getRecords(resource, null);
    case 'albumEntries':
    case 'comments':
      return lists.getRecords(resource, tripId);
    default:
      return snapshot?.[resource];
  }
}

/** Looks a record up in the snapshot or the list that holds its resource. */
export function findRecord(
  sources: RecordSources,
  { resource, id }: { resource: Resource; id: string },
): AnyRecord | undefined {
  return listRecords(sources, resource)?.find((record) => record.id === id);
}

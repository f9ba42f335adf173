import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database.js';
import type { Membership } from './membership.js';
import { loadSnapshotJson } from './snapshot.js';

const MAX_CACHE_BYTES = 16 * 1024 * 1024;

interface SerializedSnapshot {
  revision: number;
  json: Buffer;
}

interface SnapshotCache {
  /** Returns the snapshot at the membership's trip revision or a later one. */
  getSnapshot(membership: Membership): Promise<SerializedSnapshot>;
}

async function serializeSnapshot(database: Database, tripId: string): Promise<SerializedSnapshot> {
  const { revision, json } = await loadSnapshotJson(database, tripId);
  return { revision, json: Buffer.from(json) };
}

/** Serializes each revision once. A revision never changes, so entries need no invalidation. */
export function createSnapshotCache(database: Database): SnapshotCache {
  const cache = new LRUCache<string, SerializedSnapshot, string>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ json }) => json.byteLength,
    fetchMethod: (_key, _staleValue, { context: tripId }) => serializeSnapshot(database, tripId),
    // Without this, evicting an entry that is still loading rejects the requests that wait for it.
    ignoreFetchAbort: true,
  });

  return {
    // The key includes tripCreatedAt because a deleted trip's ID can be used again, from revision 1.
    getSnapshot: ({ tripId, tripCreatedAt, tripRevision }) =>
      cache.forceFetch(`${tripId} ${tripCreatedAt} ${tripRevision}`, { context: tripId }),
  };
}

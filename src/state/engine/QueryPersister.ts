import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import { isPersistedKey } from '../queryKeys';
import type { JsonStorage } from './JsonStorage';
import { QUERY_PREFIX } from './storageNames';

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
}

function getStorageName(queryKey: QueryKey): string {
  return QUERY_PREFIX + queryKey.slice(1).map(String).map(encodeURIComponent).join('/');
}

/**
 * Stores the data of each query with a persisted key in a row of its own, with no expiry. The persisters
 * of react-query either put the whole cache in one row, which Android cannot read back, or miss `setQueryData`.
 */
export class QueryPersister {
  private readonly lastWriteByHash = new Map<string, { data: unknown; promise: Promise<void> }>();
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: JsonStorage,
  ) {}

  async start(): Promise<void> {
    // The server has a copy of all of this, so unreadable data must not keep the app from starting.
    const storedQueries = await this.storage.readValues<StoredQuery>(QUERY_PREFIX).catch(() => []);
    for (const { queryKey, data } of storedQueries) {
      const restoredData = this.queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
      this.lastWriteByHash.set(hashKey(queryKey), { data: restoredData, promise: Promise.resolve() });
    }
    this.unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData && isPersistedKey(event.query.queryKey))
        this.saveQuery(event.query.queryKey).catch(noop);
    });
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.lastWriteByHash.clear();
  }

  /** Resolves when the query's current data is on the phone. */
  async saveQuery(queryKey: QueryKey): Promise<void> {
    // The cache of a stopped persister is empty, and saving it would delete the stored data.
    if (!this.unsubscribe) throw new Error(`Cannot save queryKey (${queryKey.join('/')}) while stopped`);
    const hash = hashKey(queryKey);
    const data = this.queryClient.getQueryData(queryKey);
    const lastWrite = this.lastWriteByHash.get(hash);
    if (lastWrite && lastWrite.data === data) return lastWrite.promise;

    const storedQuery = data === undefined ? undefined : { queryKey, data };
    const promise = this.storage.writeValue(getStorageName(queryKey), storedQuery);
    this.lastWriteByHash.set(hash, { data, promise });
    promise.catch(() => this.lastWriteByHash.delete(hash));
    return promise;
  }

  /** Removes every query whose key starts with `keyPrefix`, from the cache and from the phone. */
  async removeQueries(keyPrefix: QueryKey): Promise<void> {
    const queries = this.queryClient.getQueryCache().findAll({ queryKey: keyPrefix });
    this.queryClient.removeQueries({ queryKey: keyPrefix });
    await Promise.all(queries.map(({ queryKey }) => this.saveQuery(queryKey)));
  }
}

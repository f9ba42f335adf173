import type { QueryKey } from '@tanstack/react-query';

const PERSISTED_KEY_PART = 'persisted';

export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
  structuralSharing: (previous: unknown, next: unknown) => Data;
}

/** Returns the key of a query whose data stays on the phone until sign-out. */
export function buildPersistedKey(...parts: string[]): QueryKey {
  return [PERSISTED_KEY_PART, ...parts];
}

/** Returns a persisted key whose query is refetched when the trip changes and removed with the trip. */
export function buildTripKey(tripId: string, ...parts: string[]): QueryKey {
  return buildPersistedKey('trip', tripId, ...parts);
}

export function isPersistedKey(queryKey: QueryKey): boolean {
  return queryKey[0] === PERSISTED_KEY_PART;
}

import { isNetworkError } from '@/api/ApiError';

import { useIsOnline } from './connectivity';

export type MissingDataStatus = 'loading' | 'offline' | 'error';

/** Stored data is shown whatever became of its refetch, so the other statuses mean that there is none. */
export type LoadStatus = 'ready' | MissingDataStatus;

/** Returns what a screen shows while its query has no data and `error` is the query's last error. */
export function useMissingDataStatus(error: Error | null): MissingDataStatus {
  const isOnline = useIsOnline();
  if (!isOnline || isNetworkError(error)) return 'offline';
  return error ? 'error' : 'loading';
}

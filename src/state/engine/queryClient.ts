import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';

import { buildPersistedKey } from '../queryKeys';

const STALE_TIME_MS = 10_000;
const RETRY_DELAY_MS = 500;

function shouldRetry(failureCount: number, error: unknown): boolean {
  const isServerError = error instanceof ApiError && error.status !== null && error.status >= 500;
  return isServerError && failureCount === 0;
}

export function createQueryClient(): QueryClient {
  // With networkMode 'always' an offline request fails at once. A paused one would leave a screen
  // loading, or run a mutation long after the user has left. The engine refetches on reconnect.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
        retryDelay: RETRY_DELAY_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults(buildPersistedKey(), { gcTime: Infinity });
  return queryClient;
}

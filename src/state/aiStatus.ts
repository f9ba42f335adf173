import { useQuery } from '@tanstack/react-query';

import { fetchAiStatus } from '@/api/ai';
import { NETWORK_ERROR_CODE } from '@/api/ApiError';

import { useApiClient } from './apiClient';
import { useIsOnline } from './connectivity';

interface AiAvailability {
  /** The error code with which any AI request would fail now, or null if none is known. */
  errorCode: typeof NETWORK_ERROR_CODE | 'ai_unavailable' | 'ai_daily_limit' | null;
  hasWebSearch: boolean;
}

/** Assumes that AI is available until the server says otherwise, so that no screen waits for it. */
export function useAiAvailability(): AiAvailability {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const { data: status } = useQuery({
    queryKey: ['aiStatus'],
    queryFn: ({ signal }) => fetchAiStatus(api, signal),
    enabled: isOnline,
    staleTime: 0,
  });

  function getErrorCode(): AiAvailability['errorCode'] {
    if (!isOnline) return NETWORK_ERROR_CODE;
    if (status?.hasModel === false) return 'ai_unavailable';
    return status?.remainingRequestCount === 0 ? 'ai_daily_limit' : null;
  }
  return { errorCode: getErrorCode(), hasWebSearch: status?.hasWebSearch ?? true };
}

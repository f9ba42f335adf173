import type { ApiClient } from '@/api/client';

import { useEngine } from './EngineContext';

export function useApiClient(): ApiClient {
  return useEngine().api;
}

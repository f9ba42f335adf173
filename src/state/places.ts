import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchPlaces } from '@/api/places';
import type { Place } from '@/api/types';
import type { Coordinates } from '@/domain/places/coordinates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { useApiClient } from './apiClient';
import { useIsOnline } from './connectivity';
import { useMissingDataStatus, type LoadStatus } from './loadStatus';

const SEARCH_DEBOUNCE_MS = 150;

export interface PlaceSearchResult {
  places: Place[];
  status: LoadStatus;
  refetch: () => unknown;
}

/** Results are cached by query, so a late response cannot replace those of a newer query. */
export function usePlaceSearch(query: string, near: Coordinates | null): PlaceSearchResult {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['places', debouncedQuery, near],
    queryFn: ({ signal }) => searchPlaces(api, debouncedQuery, near, signal),
    enabled: isOnline && debouncedQuery !== '',
    placeholderData: isOnline && debouncedQuery !== '' ? keepPreviousData : undefined,
  });
  const missingDataStatus = useMissingDataStatus(error);

  if (query === '') return { places: [], status: 'ready', refetch };
  const isCurrent = data !== undefined && !isPlaceholderData && debouncedQuery === query;
  return { places: data ?? [], status: isCurrent ? 'ready' : missingDataStatus, refetch };
}

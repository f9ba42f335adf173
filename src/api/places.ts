import type { Coordinates } from '@/domain/places/coordinates';

import type { ApiClient } from './client';
import type { Page } from './pages';
import type { Place } from './types';

/** Returns the best matches first. Places close to `near` rank higher. */
export async function searchPlaces(
  api: ApiClient,
  query: string,
  near: Coordinates | null,
  signal: AbortSignal,
): Promise<Place[]> {
  const params = { query, lat: near?.lat, lon: near?.lon };
  return (await api.get<Page<Place>>('/places', { params, signal })).data.data;
}

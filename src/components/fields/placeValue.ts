import type { Place } from '@/api/types';

/** An empty `name` means no place. Free text has no coordinates. */
export interface PlaceValue {
  name: string;
  lat: number | null;
  lon: number | null;
}

export const EMPTY_PLACE: PlaceValue = { name: '', lat: null, lon: null };

/** `place` is the search result that `value` came from, with its zone and currency. */
export type PlaceChangeHandler = (value: PlaceValue, place?: Place) => void;

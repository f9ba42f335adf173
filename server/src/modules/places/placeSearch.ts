import type { Coordinates } from '../../coordinates.js';
import type { Place } from './schemas.js';

export interface PlaceSearch {
  /** Returns the places that `query` plausibly names, best first. Those close to `near` rank higher. */
  searchPlaces(query: string, near?: Coordinates): Promise<Place[]>;
}

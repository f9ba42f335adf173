import { getDistanceKm } from '../../src/coordinates.js';
import type { PlaceSearch } from '../../src/modules/places/placeSearch.js';
import type { Place } from '../../src/modules/places/schemas.js';

export const PARIS_FRANCE: Place = {
  id: '1',
  name: 'Paris',
  label: 'Paris, France',
  kind: 'city',
  countryCode: 'FR',
  lat: 48.85341,
  lon: 2.3488,
  timeZone: 'Europe/Paris',
  currency: 'EUR',
  language: 'fr',
};

export const PARIS_TEXAS: Place = {
  id: '2',
  name: 'Paris',
  label: 'Paris, Texas, United States',
  kind: 'city',
  countryCode: 'US',
  lat: 33.66094,
  lon: -95.55551,
  timeZone: 'America/Chicago',
  currency: 'USD',
  language: 'en',
};

/** Matches the start of a label, nearest first. */
export function createFakePlaceSearch(): PlaceSearch {
  return {
    async searchPlaces(query, near) {
      const matches = [PARIS_FRANCE, PARIS_TEXAS].filter(({ label }) =>
        label.toLowerCase().startsWith(query.toLowerCase()),
      );
      if (!near) return matches;
      return matches.sort((first, second) => getDistanceKm(first, near) - getDistanceKm(second, near));
    },
  };
}

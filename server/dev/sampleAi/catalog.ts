import type { OptionalCoordinates } from '../../src/modules/ai/generation/coordinates.js';

type VenueTag = 'indoor' | 'quiet' | 'food' | 'history' | 'nature' | 'art' | 'shopping' | 'kids';

export interface Venue extends OptionalCoordinates {
  name: string;
  /** Approximate, per person, in the city's currency. */
  price: number;
  tags: VenueTag[];
}

export interface Area {
  name: string;
  theme: string;
  /** The best known first. */
  venues: Venue[];
}

export interface Meal {
  name: string;
  price: number;
  isVegetarian: boolean;
}

export interface City {
  name: string;
  /** Matches a draft's destination. */
  pattern: RegExp;
  currency: string;
  fare: number;
  transitName: string;
  meals: Meal[];
  areas: Area[];
  /** Outside the city, for alternatives to a day trip. */
  dayTripVenues?: Venue[];
}

export function defineVenue(
  name: string,
  lat: number,
  lon: number,
  price: number,
  ...tags: VenueTag[]
): Venue {
  return { name, lat, lon, price, tags };
}

import type { Activity } from '../../src/modules/ai/generation/activity.js';
import type { TripData } from '../../src/modules/ai/generation/tripData.js';
import type { Meal, Venue } from './catalog.js';
import { findCity } from './cities/findCity.js';

/** Rough rates, which only have to give sample prices the right order of magnitude. Others count as 1. */
// prettier-ignore
const unitsPerEuro: Record<string, number> = {
  AED: 4, ARS: 1500, AUD: 1.7, BRL: 6, CAD: 1.5, CLP: 1050, CNY: 8, COP: 4600, CZK: 25, DKK: 7.5, EGP: 55,
  GBP: 0.85, HKD: 8.5, HUF: 400, IDR: 18_000, ILS: 4, INR: 95, ISK: 145, JPY: 165, KES: 145, KRW: 1550,
  KWD: 0.34, MAD: 11, MXN: 21, MYR: 5, NOK: 11.5, NZD: 1.9, PEN: 4, PHP: 64, PLN: 4.3, RON: 5, SEK: 11,
  SGD: 1.5, THB: 37, TRY: 45, TWD: 35, USD: 1.1, VND: 28_000, ZAR: 20,
};

/** Converts a price per person in the city's currency to a cost for the party in the trip's currency. */
export function getPartyCost(price: number, trip: TripData): number {
  const cityCurrency = findCity(trip.destination).currency;
  const rate = (unitsPerEuro[trip.currency] ?? 1) / (unitsPerEuro[cityCurrency] ?? 1);
  return Number((price * rate).toPrecision(2)) * trip.partySize;
}

/** Returns the meals that suit the trip's notes, cheapest first. */
export function listMeals(trip: TripData): Meal[] {
  const isVegetarianTrip = /vegetarian|vegan|no meat/i.test(trip.notes);
  return findCity(trip.destination)
    .meals.filter((meal) => meal.isVegetarian || !isVegetarianTrip)
    .sort((first, second) => first.price - second.price);
}

export function buildSightActivity({ name, lat, lon, price }: Venue, trip: TripData): Activity {
  const placeName = lat === null ? null : name;
  return { kind: 'sight', title: name, placeName, lat, lon, cost: getPartyCost(price, trip) };
}

export function buildMealActivity(title: string, { price }: Meal, trip: TripData): Activity {
  return { kind: 'meal', title, placeName: null, lat: null, lon: null, cost: getPartyCost(price, trip) };
}

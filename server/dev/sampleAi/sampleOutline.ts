import type {
  Outline,
  OutlineData,
  SearchQueries,
  SearchQueriesData,
} from '../../src/modules/ai/draft/prompts.js';
import type { TripData } from '../../src/modules/ai/generation/tripData.js';
import { getPartyCost } from './activities.js';
import type { Area, Venue } from './catalog.js';
import { findCity } from './cities/findCity.js';
import { genericCity } from './cities/generic.js';

const MAX_CITY_NAME_LENGTH = 50;
/** The largest part of the daily budget that one sight may take. */
const SIGHT_BUDGET_RATIO = 0.2;

export function listAreas(destination: string): Area[] {
  return [...findCity(destination).areas, ...genericCity.areas];
}

/** Returns the area's venues: affordable ones first, and among those the ones that match an interest. */
export function rankVenues(area: Area, trip: TripData): Venue[] {
  const maxCost = (trip.dailyBudget ?? Infinity) * SIGHT_BUDGET_RATIO;
  const getScore = ({ price, tags }: Venue): number =>
    (getPartyCost(price, trip) <= maxCost ? 2 : 0) +
    (tags.some((tag) => trip.interests.includes(tag)) ? 1 : 0);
  return area.venues.toSorted((first, second) => getScore(second) - getScore(first));
}

export function buildSampleQueries({ trip }: SearchQueriesData): SearchQueries {
  const cityName = findCity(trip.destination).name.slice(0, MAX_CITY_NAME_LENGTH);
  const topics = [...new Set([...trip.interests, 'history', 'nature', 'indoor', 'quiet'])].slice(0, 5);
  return { queries: [`${cityName} top sights`, ...topics.map((topic) => `${cityName} ${topic} places`)] };
}

export function buildSampleOutline({ trip, days }: OutlineData): Outline {
  const cityName = findCity(trip.destination).name.slice(0, MAX_CITY_NAME_LENGTH);
  const areas = listAreas(trip.destination);
  return {
    title: days.length === 1 ? `A day in ${cityName}` : `${days.length} days in ${cityName}`,
    scope: 'city',
    days: days.flatMap(({ date }, index) => {
      const area = areas[index];
      if (!area) return [];
      const sights = rankVenues(area, trip)
        .slice(0, 2)
        .map(({ name }) => name);
      return { date, area: area.name, theme: area.theme, sights };
    }),
  };
}

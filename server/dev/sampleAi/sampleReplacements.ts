import { getDistanceKm } from '../../src/coordinates.js';
import type { AlternativeData, AlternativeItem, ItemData } from '../../src/modules/ai/alternative/prompts.js';
import { hasCoordinates } from '../../src/modules/ai/generation/coordinates.js';
import { isStop, normalizeName } from '../../src/modules/ai/generation/venues.js';
import type { AlternativeType } from '../../src/modules/ai/schemas.js';
import { buildMealActivity, buildSightActivity, getPartyCost, listMeals } from './activities.js';
import type { Venue } from './catalog.js';
import { findCity } from './cities/findCity.js';
import { createGenericVenues } from './cities/generic.js';

type Replacement = Omit<AlternativeItem, 'start' | 'end'>;

interface ReplacementRule {
  isSuitable(venue: Venue): boolean;
  /** Used in turn. */
  sightReasons: [string, ...string[]];
  mealSuffix: string;
  mealReason: string;
}

const ruleByType: Record<AlternativeType, ReplacementRule> = {
  rain: {
    isSuitable: ({ tags }) => tags.includes('indoor'),
    sightReasons: ['Indoors from start to finish.', 'Under a roof, with plenty to see.'],
    mealSuffix: 'at an indoor table',
    mealReason: 'A dry place to sit out the shower.',
  },
  slower: {
    isSuitable: ({ tags }) => tags.includes('quiet'),
    sightReasons: ['Small enough to see without hurrying.', 'Has places to sit and stay a while.'],
    mealSuffix: 'round the corner',
    mealReason: 'Close by, which leaves time to rest.',
  },
  cheaper: {
    isSuitable: ({ price }) => price === 0,
    sightReasons: ['Free to enter.', 'No ticket needed.'],
    mealSuffix: 'at a local counter',
    mealReason: 'A simpler meal for much less.',
  },
  quiet: {
    isSuitable: ({ tags }) => tags.includes('quiet'),
    sightReasons: ['Most tour groups pass it by.', 'Off the main route.'],
    mealSuffix: 'on a side street',
    mealReason: 'Away from the queues on the main street.',
  },
};

const MAX_DISTANCE_KM = 5;

function isUnused(name: string, { currentPlan, existingOptions, excludedSights }: AlternativeData): boolean {
  const usedTitles = [
    ...currentPlan.items.map(({ title }) => title),
    ...existingOptions.flatMap(({ itemTitles }) => itemTitles),
    ...excludedSights,
  ];
  return !usedTitles.some((title) => normalizeName(title).includes(normalizeName(name)));
}

/** Returns the city's venues near the current plan, nearest first, and then generic ones. */
function listNearbyVenues({ trip, currentPlan, previousItem, nextItem }: AlternativeData): Venue[] {
  const { areas, dayTripVenues = [] } = findCity(trip.destination);
  const cityVenues = [...areas.flatMap(({ venues }) => venues), ...dayTripVenues].filter(hasCoordinates);
  const origin = [...currentPlan.items.filter(isStop), previousItem, nextItem]
    .filter((item) => item !== null)
    .find(hasCoordinates);
  const nearbyVenues = origin
    ? cityVenues
        .filter((venue) => getDistanceKm(origin, venue) <= MAX_DISTANCE_KM)
        .sort((first, second) => getDistanceKm(origin, first) - getDistanceKm(origin, second))
    : cityVenues;
  return [...nearbyVenues, ...['Neighbourhood', 'Local', 'Town'].flatMap(createGenericVenues)];
}

function listSightReplacements(data: AlternativeData): Replacement[] {
  const { isSuitable, sightReasons } = ruleByType[data.type];
  return listNearbyVenues(data)
    .filter((venue) => isSuitable(venue) && isUnused(venue.name, data))
    .map((venue, index) => ({
      ...buildSightActivity(venue, data.trip),
      isIndoor: venue.tags.includes('indoor'),
      reason: sightReasons[index % sightReasons.length] ?? sightReasons[0],
    }));
}

/** Returns the cheapest meals first for a cheaper plan, and otherwise those closest to `currentCost`. */
function listMealReplacements(data: AlternativeData, currentCost: number): Replacement[] {
  const { mealSuffix, mealReason } = ruleByType[data.type];
  const idealCost = data.type === 'cheaper' ? 0 : currentCost;
  const getDeviation = ({ cost }: Replacement): number => Math.abs((cost ?? 0) - idealCost);
  return listMeals(data.trip)
    .filter(({ name }) => isUnused(name, data))
    .map((meal) => ({
      ...buildMealActivity(`${meal.name} ${mealSuffix}`, meal, data.trip),
      isIndoor: true,
      reason: mealReason,
    }))
    .sort((first, second) => getDeviation(first) - getDeviation(second));
}

/** For a meal that is already the cheapest on the city's list. */
function buildGroceryMeal(currentCost: number): Replacement {
  return {
    kind: 'meal',
    title: 'Picnic from a grocery shop',
    placeName: null,
    lat: null,
    lon: null,
    cost: Math.floor(currentCost * 0.6),
    isIndoor: false,
    reason: 'Shop prices instead of menu prices.',
  };
}

/** Keeps the journey, except that a cheaper plan takes public transport in place of a taxi. */
export function replaceTransport(item: Omit<ItemData, 'time'>, { type, trip }: AlternativeData): Replacement {
  const journey = { ...item, kind: 'transport', cost: item.cost ?? 0, isIndoor: false } as const;
  if (type !== 'cheaper' || !item.title.startsWith('Taxi')) {
    return { ...journey, reason: 'The same journey as before.' };
  }

  const { transitName, fare } = findCity(trip.destination);
  const title = item.title.replace('Taxi', transitName);
  return { ...journey, title, cost: getPartyCost(fare, trip), reason: 'In place of the taxi.' };
}

/** Replaces each meal with a meal and each other stop with a sight, while unused ones remain. */
export function replaceStops(stops: Pick<ItemData, 'kind' | 'cost'>[], data: AlternativeData): Replacement[] {
  const replacements: Replacement[] = [];
  const isAvailable = ({ title }: Replacement): boolean => !replacements.some((used) => used.title === title);

  for (const stop of stops) {
    const currentCost = stop.cost ?? 0;
    const candidates =
      stop.kind === 'meal' ? listMealReplacements(data, currentCost) : listSightReplacements(data);
    const replacement = candidates.find(isAvailable);
    const needsCheaperMeal =
      data.type === 'cheaper' && stop.kind === 'meal' && (replacement?.cost ?? Infinity) >= currentCost;
    if (needsCheaperMeal) replacements.push(buildGroceryMeal(currentCost));
    else if (replacement) replacements.push(replacement);
  }
  return replacements;
}

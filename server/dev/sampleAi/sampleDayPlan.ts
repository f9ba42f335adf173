import type { Choice, DayPlan, DayPlanData, Slot } from '../../src/modules/ai/draft/prompts.js';
import { listFirstChoices } from '../../src/modules/ai/draft/rules.js';
import type { Pace } from '../../src/modules/ai/schemas.js';
import { buildMealActivity, buildSightActivity, getPartyCost, listMeals } from './activities.js';
import type { Meal, Venue } from './catalog.js';
import { findCity } from './cities/findCity.js';
import { buildClockSpan } from './clock.js';
import { listAreas, rankVenues } from './sampleOutline.js';

type SlotLabel = 'Morning' | 'Lunch' | 'Afternoon' | 'Dinner';
type SlotTemplate = [label: SlotLabel, startHour: number, durationMinutes: number];

const templatesByPace: Record<Pace, [SlotTemplate, ...SlotTemplate[]]> = {
  relaxed: [
    ['Morning', 10, 120],
    ['Lunch', 12.5, 90],
    ['Afternoon', 15, 120],
    ['Dinner', 19, 90],
  ],
  normal: [
    ['Morning', 9.5, 135],
    ['Lunch', 12.5, 60],
    ['Afternoon', 14, 75],
    ['Afternoon', 15.5, 75],
    ['Dinner', 19, 90],
  ],
  packed: [
    ['Morning', 9, 90],
    ['Morning', 10.75, 90],
    ['Lunch', 12.5, 45],
    ['Afternoon', 13.5, 60],
    ['Afternoon', 14.75, 60],
    ['Afternoon', 16, 60],
    ['Dinner', 19, 90],
  ],
};

const TRANSIT_MINUTES = 30;

interface DaySelection {
  /** In the order of use. */
  venues: Venue[];
  /** Lunch, dinner, then the other choice for dinner. */
  meals: Meal[];
  /** Whether the first sight, as well as dinner, is a decision point. */
  hasSightDecision: boolean;
}

function buildSightChoice(venue: Venue, { trip, searchResults }: DayPlanData): Choice {
  return {
    ...buildSightActivity(venue, trip),
    shortName: venue.name,
    tip: venue.price > 0 ? 'Check the opening hours before you go.' : null,
    sourceUrl: searchResults.find(({ title }) => title === venue.name)?.url ?? null,
  };
}

function buildMealChoice(meal: Meal, { trip, day }: DayPlanData): Choice {
  const activity = buildMealActivity(`${meal.name} in ${day.area}`, meal, trip);
  return { ...activity, shortName: meal.name, tip: null, sourceUrl: null };
}

function buildTransitSlot(arrivalMinute: number, { trip, day }: DayPlanData): Slot {
  const { transitName, fare } = findCity(trip.destination);
  const choice: Choice = {
    kind: 'transport',
    title: `${transitName} to ${day.area}`,
    shortName: transitName,
    placeName: null,
    lat: null,
    lon: null,
    cost: getPartyCost(fare, trip),
    tip: null,
    sourceUrl: null,
  };
  return {
    ...buildClockSpan(arrivalMinute - TRANSIT_MINUTES, TRANSIT_MINUTES - 5),
    label: 'Morning',
    choices: [choice],
  };
}

function buildSlots({ venues, meals, hasSightDecision }: DaySelection, data: DayPlanData): Slot[] {
  const templates = templatesByPace[data.trip.pace];
  const delayMinutes = /no early|late start|sleep in/i.test(data.trip.notes) ? 60 : 0;
  const sightChoices = venues.map((venue) => buildSightChoice(venue, data));
  const mealChoices = meals.map((meal) => buildMealChoice(meal, data));

  const slots = templates.map(([label, startHour, durationMinutes], index) => {
    const unusedChoices = label === 'Lunch' || label === 'Dinner' ? mealChoices : sightChoices;
    const isDecisionPoint = label === 'Dinner' || (index === 0 && hasSightDecision);
    const choices = unusedChoices.splice(0, isDecisionPoint ? 2 : 1);
    return { ...buildClockSpan(startHour * 60 + delayMinutes, durationMinutes), label, choices };
  });
  const [[, firstStartHour]] = templates;
  return [buildTransitSlot(firstStartHour * 60 + delayMinutes, data), ...slots];
}

/** Returns a cheaper lunch and two dearer dinners from `meals`, which vary with `dayIndex`. */
function selectMeals(meals: Meal[], dayIndex: number): Meal[] {
  const lunches = meals.slice(0, Math.floor(meals.length / 2));
  const dinners = meals.slice(lunches.length);
  const selection = [
    lunches[dayIndex % lunches.length],
    dinners[dayIndex % dinners.length],
    dinners[(dayIndex + 1) % dinners.length],
  ];
  return selection.filter((meal) => meal !== undefined);
}

/** Tries ever cheaper meals, then the cheapest sights too, and returns the first plan within the budget. */
export function buildSampleDayPlan(data: DayPlanData): DayPlan {
  const { trip, day, excludedSights } = data;
  const areas = listAreas(trip.destination);
  const dayIndex = areas.findIndex(({ name }) => name === day.area);
  const area = areas[dayIndex];
  if (!area) throw new RangeError(`day.area (${day.area}) is not a sample area of ${trip.destination}`);

  const rankedVenues = rankVenues(area, trip).filter(({ name }) => !excludedSights.includes(name));
  const cheapestVenues = rankedVenues.toSorted((first, second) => first.price - second.price);
  const allMeals = listMeals(trip);

  let slots: Slot[] = [];
  for (const venues of [rankedVenues, cheapestVenues]) {
    for (let mealCount = allMeals.length; mealCount >= 3; mealCount -= 1) {
      const meals = selectMeals(allMeals.slice(0, mealCount), dayIndex);
      slots = buildSlots({ venues, meals, hasSightDecision: dayIndex % 2 === 1 }, data);
      const dayCost = listFirstChoices(slots).reduce((sum, { cost }) => sum + (cost ?? 0), 0);
      if (dayCost <= (trip.dailyBudget ?? Infinity)) return { slots };
    }
  }
  return { slots };
}

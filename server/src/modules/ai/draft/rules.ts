import { convertToMajorUnits, findAmountViolations, sumCostsMinor } from '../generation/activity.js';
import { findDurationViolations, findOverlapViolations, resolveClockSpan } from '../generation/times.js';
import { createRepeatViolation, isStop, SightRegistry, type Visit } from '../generation/venues.js';
import type { Violation } from '../generation/violations.js';
import type { DraftInput, Pace } from '../schemas.js';
import type { Choice, DayPlan, Outline, OutlineDay, Slot } from './prompts.js';

/** Stops per day, meals included. */
export const stopCountByPace: Record<Pace, { min: number; max: number }> = {
  relaxed: { min: 3, max: 4 },
  normal: { min: 4, max: 6 },
  packed: { min: 6, max: 9 },
};

/** Keeps the longest draft under `limits.branchesPerTrip`. */
const MAX_DECISION_POINTS_PER_DAY = 8;

export function listChoices(slots: Slot[]): Choice[] {
  return slots.flatMap(({ choices }) => choices);
}

/** Returns the recommended plan: the first choice of each slot. */
export function listFirstChoices(slots: Slot[]): Choice[] {
  return slots.flatMap(({ choices }) => choices.slice(0, 1));
}

export function listOutlineSights(day: OutlineDay): Visit[] {
  return day.sights.map((title) => ({ kind: 'sight', title, placeName: null }));
}

export function getOverBudgetMinor(slots: Slot[], { dailyBudgetMinor, currency }: DraftInput): number {
  if (dailyBudgetMinor === null) return 0;
  return Math.max(0, sumCostsMinor(listFirstChoices(slots), currency) - dailyBudgetMinor);
}

export function findOutlineViolations(outline: Outline, dates: string[]): Violation[] {
  if (outline.days.map(({ date }) => date).join() !== dates.join()) {
    const message = `days must have ${dates.length} entries: each date from ${dates[0]} to ${dates.at(-1)}, in order.`;
    return [{ rule: 'dates', message }];
  }
  const sights = outline.days.flatMap(listOutlineSights);
  return new SightRegistry().registerSights('outline', sights).map(createRepeatViolation);
}

function findPaceViolations(slots: Slot[], pace: Pace): Violation[] {
  const { min, max } = stopCountByPace[pace];
  const stopCount = listFirstChoices(slots).filter(isStop).length;
  if (stopCount >= min && stopCount <= max) return [];
  return [{ rule: 'pace', message: `The day has ${stopCount} stops; a ${pace} day has ${min} to ${max}.` }];
}

function findBudgetViolations(slots: Slot[], input: DraftInput): Violation[] {
  const excess = convertToMajorUnits(getOverBudgetMinor(slots, input), input.currency);
  if (excess === 0) return [];
  const message = `The day is ${excess} ${input.currency} over trip.dailyBudget. Use cheaper places, at their real prices.`;
  return [{ rule: 'budget', message }];
}

function findDecisionPointViolations(slots: Slot[]): Violation[] {
  const decisionPointCount = slots.filter(({ choices }) => choices.length > 1).length;
  if (decisionPointCount > MAX_DECISION_POINTS_PER_DAY) {
    return [
      {
        rule: 'schema',
        message: `${decisionPointCount} slots have several choices. Keep one or two such slots.`,
      },
    ];
  }
  if (decisionPointCount === 0) {
    return [{ rule: 'decision_point', message: 'Give one meal or sight 2 or 3 choices.' }];
  }
  return [];
}

/** Checks the rules that do not depend on other days. */
export function findDayViolations({ slots }: DayPlan, date: string, input: DraftInput): Violation[] {
  const spans = slots.map((slot) => ({
    ...slot,
    ...resolveClockSpan(slot, { date, timeZone: input.timeZone }),
  }));
  return [
    ...findDurationViolations(spans),
    ...findOverlapViolations(spans),
    ...findAmountViolations(listChoices(slots), input.currency),
    ...findPaceViolations(slots, input.pace),
    ...findBudgetViolations(slots, input),
    ...findDecisionPointViolations(slots),
  ];
}

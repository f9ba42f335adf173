import { sortChronologically } from './chronology';
import { isUndecided, listCountedItems, toItemNode } from './nodes';
import type { Timeline, TimelineDay, TimelineNode } from './types';

/** Replaces each decided branch with its chosen option's items. Undecided branches remain. */
export function resolveChoices(nodes: TimelineNode[]): TimelineNode[] {
  return nodes.flatMap((node) => (isUndecided(node) ? [node] : listCountedItems(node).map(toItemNode)));
}

export function resolveFinalDay(day: TimelineDay): TimelineDay {
  // An option's items can start on either side of a main-line item.
  return { ...day, nodes: sortChronologically(resolveChoices(day.nodes)) };
}

/** Returns the days as they will happen. Every branch node in the result is undecided. */
export function resolveFinalPlan(timeline: Timeline): TimelineDay[] {
  return timeline.days.map(resolveFinalDay);
}

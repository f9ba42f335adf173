import { sumBy, windowed } from 'es-toolkit';

import type { Item } from '@/api/types';
import { replaceSummand, type CostRange } from '@/domain/budget/costRange';
import { getDistanceMeters, hasCoordinates } from '@/domain/places/coordinates';
import { getTimeSpan, type TimeSpan } from '@/domain/timeline/timeSpans';
import { findDay, listCountedItems } from '@/domain/timeline/nodes';
import { listOverlappingItems } from '@/domain/timeline/overlaps';
import type { BranchNode, Timeline, TimelineOption } from '@/domain/timeline/types';

import { findMostVotedOption, hasCheapestBadge } from './optionRanking';

/** What a branch card shows for one option. */
export interface OptionSummary extends TimelineOption {
  isChosen: boolean;
  isEmpty: boolean;
  isCheapest: boolean;
  isMostVoted: boolean;
  /** This option's cost minus the chosen option's. Null for the chosen option and in an undecided branch. */
  differenceMinor: number | null;
  timeSpan: TimeSpan | null;
}

/** An option's summary, and its effect on the rest of the trip. */
export interface OptionComparison extends OptionSummary {
  /** In an undecided branch, this is measured from the cheapest option. */
  differenceMinor: number | null;
  /** The straight-line distance along the option's items. Null unless two or more have coordinates. */
  distanceMeters: number | null;
  /** The day's cost with this option chosen. */
  dayCostRange: CostRange;
  /** The counted items outside the branch that this option overlaps. */
  overlappingItems: Item[];
}

export function summarizeOptions(node: BranchNode): OptionSummary[] {
  const { chosenOption } = node;
  const mostVotedOption = findMostVotedOption(node);
  return node.options.map((option) => {
    const isChosen = option === chosenOption;
    return {
      ...option,
      isChosen,
      isEmpty: option.items.length === 0,
      isCheapest: hasCheapestBadge(node, option),
      isMostVoted: option === mostVotedOption,
      differenceMinor: chosenOption && !isChosen ? option.costMinor - chosenOption.costMinor : null,
      timeSpan: getTimeSpan(option.items),
    };
  });
}

function getRouteDistanceMeters(items: Item[]): number | null {
  const points = items.filter(hasCoordinates);
  if (points.length < 2) return null;
  return sumBy(windowed(points, 2), ([from, to]) => (from && to ? getDistanceMeters(from, to) : 0));
}

export function compareOptions(timeline: Timeline, node: BranchNode): OptionComparison[] {
  const currentDayRange = findDay(timeline, node.branch.day)?.costRange ?? node.costRange;
  const otherNodes = timeline.days.flatMap((day) => day.nodes).filter(({ id }) => id !== node.id);
  const otherItems = otherNodes.flatMap(listCountedItems);
  const summaries = summarizeOptions(node);
  const baseline =
    summaries.find(({ isChosen }) => isChosen) ?? summaries.find(({ isCheapest }) => isCheapest);
  return summaries.map((summary) => ({
    ...summary,
    differenceMinor: baseline && summary !== baseline ? summary.costMinor - baseline.costMinor : null,
    distanceMeters: getRouteDistanceMeters(summary.items),
    dayCostRange: replaceSummand(currentDayRange, node.costRange, summary.costMinor),
    overlappingItems: listOverlappingItems(summary.items, otherItems),
  }));
}

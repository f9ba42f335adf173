import { sumBy, union } from 'es-toolkit';

import type { Item, TripSnapshot } from '@/api/types';
import { sumCostRanges, toCostRange } from '@/domain/budget/costRange';
import { getDayNumber, listDates } from '@/domain/time/calendarDates';

import { groupArrivalsByDate } from './arrivals';
import { buildNodesByDate } from './buildNodes';
import { findDay, getNodeCostRange, isBranchNode, isUndecided, listCountedItems } from './nodes';
import { findOverlaps } from './overlaps';
import { reuseUnchangedParts } from './reuseUnchangedParts';
import { listStays, listStayContinuations } from './stays';
import type { Timeline, TimelineDay, TimelineNode } from './types';

function pickOverlaps(overlaps: Map<string, Item>, nodes: TimelineNode[]): Record<string, Item> {
  const overlapByItemId: Record<string, Item> = {};
  for (const { id } of nodes.flatMap(listCountedItems)) {
    const otherItem = overlaps.get(id);
    if (otherItem) overlapByItemId[id] = otherItem;
  }
  return overlapByItemId;
}

function buildDays(snapshot: TripSnapshot): TimelineDay[] {
  const nodesByDate = buildNodesByDate(snapshot);
  const dates = union(listDates(snapshot.trip), [...nodesByDate.keys()]).sort();

  const countedItems = dates.flatMap((date) => nodesByDate.get(date) ?? []).flatMap(listCountedItems);
  const stays = listStays(countedItems);
  const arrivalsByDate = groupArrivalsByDate(countedItems);
  const overlaps = findOverlaps(countedItems);

  return dates.map((date) => {
    const nodes = nodesByDate.get(date) ?? [];
    return {
      date,
      dayNumber: getDayNumber(date, snapshot.trip),
      stays: listStayContinuations(stays, date),
      arrivals: arrivalsByDate[date] ?? [],
      nodes,
      costRange: sumCostRanges(nodes.map(getNodeCostRange)),
      undecidedCount: nodes.filter(isUndecided).length,
      overlapByItemId: pickOverlaps(overlaps, nodes),
    };
  });
}

/**
 * Derives the ordered days and the total from a snapshot's records.
 *
 * @param previousTimeline its unchanged days and nodes keep their identity, so that they are not rendered again
 */
export function buildTimeline(snapshot: TripSnapshot, previousTimeline?: Timeline): Timeline {
  const days = buildDays(snapshot).map((day) => {
    const previousDay = previousTimeline && findDay(previousTimeline, day.date);
    return previousDay ? reuseUnchangedParts(day, previousDay) : day;
  });
  const costLinesMinor = sumBy(snapshot.costLines, (costLine) => costLine.amountMinor ?? 0);
  return {
    snapshot,
    days,
    branches: days.flatMap((day) => day.nodes.filter(isBranchNode)),
    totalRange: sumCostRanges([...days.map((day) => day.costRange), toCostRange(costLinesMinor)]),
    undecidedCount: sumBy(days, (day) => day.undecidedCount),
  };
}

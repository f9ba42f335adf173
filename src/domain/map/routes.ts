import type { Item } from '@/api/types';
import { getDistanceMeters, hasCoordinates, type Coordinates } from '@/domain/places/coordinates';
import { resolveFinalDay } from '@/domain/timeline/finalPlan';
import { isBranchNode, listAllItems, listCountedItems, type BranchOption } from '@/domain/timeline/nodes';
import type { TimelineDay, TimelineNode } from '@/domain/timeline/types';

export type PinnedItem = Item & Coordinates;

export interface RouteStop {
  item: PinnedItem;
  /** The stop's number in its day, or the letter of its unchosen option. */
  symbol: string;
  /** Null for an item on the main line or in a chosen option. */
  unchosenOption: BranchOption | null;
  /** The straight-line distance from the previous stop. Null for the first. */
  distanceMeters: number | null;
}

export interface DayRoute {
  day: TimelineDay;
  /** The numbered stops in order, then those of the unchosen options. */
  stops: RouteStop[];
  plannedPath: PinnedItem[];
  /** One per unchosen option. It leaves `plannedPath` before the branch and rejoins it afterwards. */
  alternativePaths: PinnedItem[][];
  /** The items that name a place without coordinates. */
  unpinnedItems: Item[];
}

interface Alternative {
  stops: RouteStop[];
  path: PinnedItem[];
}

function listPlannedItems(nodes: TimelineNode[]): PinnedItem[] {
  return nodes.flatMap(listCountedItems).filter(hasCoordinates);
}

function getDistanceFromPrevious(path: PinnedItem[], item: PinnedItem): number | null {
  const previousItem = path[path.indexOf(item) - 1];
  return previousItem ? getDistanceMeters(previousItem, item) : null;
}

function listAlternatives(node: TimelineNode, index: number, nodes: TimelineNode[]): Alternative[] {
  if (!isBranchNode(node)) return [];
  const pathStart = listPlannedItems(nodes.slice(0, index)).slice(-1);
  const pathEnd = listPlannedItems(nodes.slice(index + 1)).slice(0, 1);

  return node.options
    .filter((option) => option.id !== node.chosenOption?.id && option.items.some(hasCoordinates))
    .map((option) => {
      const items = option.items.filter(hasCoordinates);
      const path = [...pathStart, ...items, ...pathEnd];
      const stops = items.map((item) => ({
        item,
        symbol: option.letter,
        unchosenOption: { node, option },
        distanceMeters: getDistanceFromPrevious(path, item),
      }));
      return { stops, path };
    });
}

function buildDayRoute(day: TimelineDay): DayRoute {
  const plannedPath = listPlannedItems(resolveFinalDay(day).nodes);
  const plannedStops = plannedPath.map((item, index) => ({
    item,
    symbol: String(index + 1),
    unchosenOption: null,
    distanceMeters: getDistanceFromPrevious(plannedPath, item),
  }));
  const alternatives = day.nodes.flatMap(listAlternatives);
  return {
    day,
    stops: [...plannedStops, ...alternatives.flatMap(({ stops }) => stops)],
    plannedPath,
    alternativePaths: alternatives.map(({ path }) => path),
    unpinnedItems: day.nodes.flatMap(listAllItems).filter((item) => item.placeName && !hasCoordinates(item)),
  };
}

/** Returns the route of each day that has a place. */
export function listDayRoutes(days: TimelineDay[]): DayRoute[] {
  return days.map(buildDayRoute).filter((route) => route.stops.length + route.unpinnedItems.length > 0);
}

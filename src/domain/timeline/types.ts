import type { Branch, Item, Member, Option, TripSnapshot } from '@/api/types';
import type { CostRange } from '@/domain/budget/costRange';

export interface ItemNode {
  type: 'item';
  id: string;
  item: Item;
}

export interface TimelineOption {
  id: string;
  option: Option;
  /** "A" to "Z", unique within the branch. */
  letter: string;
  items: Item[];
  /** The sum over `items`, in which a missing amount counts as 0. */
  costMinor: number;
  /** The number of `items` without an amount. */
  missingCount: number;
  voters: Member[];
}

export interface BranchNode {
  type: 'branch';
  id: string;
  branch: Branch;
  /** Never empty. */
  options: TimelineOption[];
  /** Null if the branch is undecided. */
  chosenOption: TimelineOption | null;
  /** The chosen option's cost, or the range over all options if the branch is undecided. */
  costRange: CostRange;
}

/** One slot in a day's sequence. */
export type TimelineNode = ItemNode | BranchNode;

/** A stay on one of the days after its first. */
export interface StayContinuation {
  item: Item;
  /** Counts from 1 on the stay's first day. Null on the check-out day. */
  nightNumber: number | null;
  nightCount: number;
}

export interface TimelineDay {
  date: string;
  /** Counts from 1. Null if `date` is outside the trip's dates. */
  dayNumber: number | null;
  stays: StayContinuation[];
  /** The transport items of earlier days that end on `date`. */
  arrivals: Item[];
  nodes: TimelineNode[];
  /** The cost of `nodes`. Free cost lines are not included. */
  costRange: CostRange;
  undecidedCount: number;
  /** For each item that overlaps others under the current choices, one of those others. */
  overlapByItemId: Record<string, Item>;
}

export interface Timeline {
  snapshot: TripSnapshot;
  /** Every date of the trip, and every other date that has a node, in date order. */
  days: TimelineDay[];
  /** Every branch, in timeline order. */
  branches: BranchNode[];
  /** The trip's total: every day plus the free cost lines. */
  totalRange: CostRange;
  undecidedCount: number;
}

export type CreateId = () => string;

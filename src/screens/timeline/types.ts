import type { Item, Trip } from '@/api/types';
import type { BranchOption } from '@/domain/timeline/nodes';
import type { BranchNode } from '@/domain/timeline/types';

/** The trip fields that a row needs. A whole `Trip` changes with every edit and would render every day again. */
export type TripFormat = Pick<Trip, 'id' | 'currency' | 'timeZone'>;

export interface TimelineTrip extends TripFormat, Pick<Trip, 'createdByAi'> {
  isShared: boolean;
}

/** The node to bring into view, and the option to show if it is a branch. */
export interface FocusTarget {
  date: string;
  nodeId?: string;
  optionId?: string;
  /** Plays the transition from the selected rows to the branch `nodeId`. */
  isNewBranch?: boolean;
}

/** The items that are selected for "Make branch", on the one day that is in selection mode. */
export interface ItemSelection {
  date: string;
  itemIds: string[];
}

export type TimelineSheet =
  | { type: 'tripMenu' | 'add' | 'addDecision' | 'switchPlan' | 'addAlternatives'; date: string }
  | { type: 'itemMenu'; itemId: string }
  | { type: 'branchMenu'; branchId: string };

/** What a row asks the screen to do. */
export type TimelineCommand =
  | { type: 'openSheet'; sheet: TimelineSheet }
  | { type: 'addItem'; date: string; optionId?: string }
  | { type: 'editItem' | 'toggleDone' | 'toggleSelected'; item: Item }
  | { type: 'startSelection'; date: string }
  | { type: 'editBranch' | 'compareOptions' | 'decideLater'; node: BranchNode }
  | { type: 'chooseOption'; choice: BranchOption };

export type DispatchCommand = (command: TimelineCommand) => void;

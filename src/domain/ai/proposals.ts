import { compact, sumBy } from 'es-toolkit';

import type { AlternativeProposal, Item, TripSnapshot } from '@/api/types';
import { getFirstUnusedLetter } from '@/domain/branches/optionLetters';
import { sumCostsMinor } from '@/domain/budget/costRange';
import { buildDeleteChange, buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';
import { getDurationMinutes } from '@/domain/time/localTimes';
import { findBranch, findOption } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';

/** A proposal with the parts of the timeline that its preview shows. */
export interface ResolvedProposal extends AlternativeProposal {
  letter: string;
  currentLetter: string;
  currentItems: Item[];
  isUndecided: boolean;
  nextItem: Item | undefined;
}

/** New minus current. */
interface PlanDifference {
  /** A missing amount counts as 0. */
  costMinor: number;
  missingAmountCount: number;
  stopCount: number;
  /** Null unless every item has a start and an end. */
  durationMinutes: number | null;
}

export function resolveProposal(timeline: Timeline, proposal: AlternativeProposal): ResolvedProposal {
  const findItem = (itemId: string | null): Item | undefined =>
    timeline.snapshot.items.find(({ id }) => id === itemId);
  const node = findBranch(timeline, proposal.option.branchId);
  const currentItems = compact(proposal.currentItemIds.map(findItem));
  const currentLetter = findOption(timeline, currentItems[0]?.optionId ?? null)?.option.letter ?? 'A';

  return {
    ...proposal,
    letter: getFirstUnusedLetter(node?.options.map(({ letter }) => letter) ?? [currentLetter]),
    currentLetter,
    currentItems,
    isUndecided: node?.chosenOption === null,
    nextItem: findItem(proposal.nextItemId),
  };
}

function countStops(items: Item[]): number {
  return items.filter(({ kind }) => kind !== 'transport').length;
}

function sumDurationsMinutes(items: Item[]): number {
  return sumBy(items, ({ startAt, endAt }) => (startAt && endAt ? getDurationMinutes(startAt, endAt) : 0));
}

export function getPlanDifference(newItems: Item[], currentItems: Item[]): PlanDifference {
  const allItems = [...newItems, ...currentItems];
  const hasAllTimes = allItems.every(({ startAt, endAt }) => startAt && endAt);
  return {
    costMinor: sumCostsMinor(newItems) - sumCostsMinor(currentItems),
    missingAmountCount: allItems.filter(({ costMinor }) => costMinor === null).length,
    stopCount: countStops(newItems) - countStops(currentItems),
    durationMinutes: hasAllTimes ? sumDurationsMinutes(newItems) - sumDurationsMinutes(currentItems) : null,
  };
}

/** Returns the changes that undo accepting `proposal`, given the snapshot that Accept returned. */
export function revertProposal(
  { items, options, branches }: TripSnapshot,
  { option, target }: AlternativeProposal,
): RecordChange[] {
  const isNewBranch = target.type === 'itemRange';
  const rangeItemIds = isNewBranch ? target.itemIds : [];
  return [
    ...items.filter(({ optionId }) => optionId === option.id).map((item) => buildDeleteChange('items', item)),
    // The range's items kept their sortIndex, so they return to their positions.
    ...items
      .filter(({ id }) => rangeItemIds.includes(id))
      .flatMap((item) => buildUpdateChanges('items', item, { optionId: null })),
    ...options
      .filter(({ id, branchId }) => (isNewBranch ? branchId === option.branchId : id === option.id))
      .map((newOption) => buildDeleteChange('options', newOption)),
    ...branches
      .filter(({ id }) => isNewBranch && id === option.branchId)
      .map((branch) => buildDeleteChange('branches', branch)),
  ];
}

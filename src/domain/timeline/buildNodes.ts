import { groupBy } from 'es-toolkit';

import type { Branch, Item, Member, Option, TripSnapshot } from '@/api/types';
import { getOptionLetter } from '@/domain/branches/optionLetters';
import { getEnclosingRange, sumCostsMinor } from '@/domain/budget/costRange';

import { toItemNode } from './nodes';
import { sortRecords } from './sortIndexes';
import type { BranchNode, TimelineNode, TimelineOption } from './types';

function groupVotersByOptionId({ votes, members }: TripSnapshot): Record<string, Member[]> {
  const votesByUserId = groupBy(votes, (vote) => vote.userId);
  const votersByOptionId: Record<string, Member[]> = {};
  for (const member of members) {
    for (const { optionId } of votesByUserId[member.userId] ?? []) {
      votersByOptionId[optionId] = [...(votersByOptionId[optionId] ?? []), member];
    }
  }
  return votersByOptionId;
}

function buildOptions(
  options: Option[],
  itemsByOptionId: Record<string, Item[]>,
  votersByOptionId: Record<string, Member[]>,
): TimelineOption[] {
  const names = options.map(({ name }) => name);
  const letters: string[] = [];
  return sortRecords(options).map((option) => {
    const letter = getOptionLetter(option.name, names, letters);
    letters.push(letter);
    const items = sortRecords(itemsByOptionId[option.id] ?? []);
    return {
      id: option.id,
      option,
      letter,
      items,
      costMinor: sumCostsMinor(items),
      missingCount: items.filter((item) => item.costMinor === null).length,
      voters: votersByOptionId[option.id] ?? [],
    };
  });
}

function buildBranchNode(branch: Branch, options: TimelineOption[]): BranchNode {
  const chosenOption = options.find(({ id }) => id === branch.chosenOptionId) ?? null;
  const possibleOptions = chosenOption ? [chosenOption] : options;
  const costRange = getEnclosingRange(possibleOptions.map(({ costMinor }) => costMinor));
  return { type: 'branch', id: branch.id, branch, options, chosenOption, costRange };
}

/**
 * Returns each date's ordered nodes. Pending edits can refer to records that another member has deleted, so
 * an item whose option is gone is listed on the main line, and a branch without options is omitted.
 */
export function buildNodesByDate(snapshot: TripSnapshot): Map<string, TimelineNode[]> {
  const optionsByBranchId = groupBy(snapshot.options, (option) => option.branchId);
  const listOptions = (branch: Branch): Option[] => optionsByBranchId[branch.id] ?? [];
  const branches = snapshot.branches.filter((branch) => listOptions(branch).length > 0);
  const optionIds = new Set<string | null>(branches.flatMap(listOptions).map(({ id }) => id));

  const mainLineItems = snapshot.items.filter((item) => !optionIds.has(item.optionId));
  const itemsByOptionId = groupBy(snapshot.items, (item) => item.optionId ?? '');
  const votersByOptionId = groupVotersByOptionId(snapshot);

  function buildNode(record: Item | Branch): TimelineNode {
    if ('kind' in record) return toItemNode(record);
    return buildBranchNode(record, buildOptions(listOptions(record), itemsByOptionId, votersByOptionId));
  }

  const recordsByDate = groupBy([...mainLineItems, ...branches], (record) => record.day);
  return new Map(
    Object.entries(recordsByDate).map(([date, records]) => [date, sortRecords(records).map(buildNode)]),
  );
}

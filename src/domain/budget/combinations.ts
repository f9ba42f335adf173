import { sumBy } from 'es-toolkit';

import { findMostVotedOption, hasCheapestBadge, listCheapestOptions } from '@/domain/branches/optionRanking';
import type { BranchOption } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';

import { findCheapestSelections } from './cheapestSelections';
import type { CostRange } from './costRange';

const MAX_LISTED_COMBINATIONS = 50;

export interface Combination {
  /** Unique within one list, and independent of the current choices. */
  key: string;
  /** The trip's total with `choices`. */
  totalMinor: number;
  /** `totalMinor` minus the trip's total now. */
  costDifference: CostRange;
  /** One option per branch, in timeline order. */
  choices: BranchOption[];
  /** Those of `choices` that are not chosen now. */
  differences: BranchOption[];
  /** The number of items without an amount in `choices`. */
  missingCount: number;
  /** The number of empty options in `choices`. */
  emptyCount: number;
  isCurrent: boolean;
  /** The cheapest of the fully priced combinations. */
  isCheapest: boolean;
  /** Follows the vote in every branch where one option leads. */
  isMostVoted: boolean;
}

export interface CombinationList {
  /** The product of the option counts, or 0 for a trip without branches. */
  count: bigint;
  /** True if `count` exceeds the length of `cheapest`. */
  isTruncated: boolean;
  /** At most `MAX_LISTED_COMBINATIONS`, in ascending order of cost. */
  cheapest: Combination[];
  /** The current choices, if every branch is decided and they are not among `cheapest`. */
  unlistedCurrent: Combination | null;
}

function createCombinationBuilder({
  branches,
  totalRange,
}: Timeline): (choices: BranchOption[]) => Combination {
  const fixedMinor = totalRange.minMinor - sumBy(branches, (node) => node.costRange.minMinor);
  const cheapestOptions = new Set(branches.flatMap(listCheapestOptions));
  const mostVotedOptions = branches.map(findMostVotedOption);
  const hasVoteLeader = mostVotedOptions.some(Boolean);

  return (choices) => {
    const differences = choices.filter(({ node, option }) => option !== node.chosenOption);
    const totalMinor = fixedMinor + sumBy(choices, ({ option }) => option.costMinor);
    return {
      key: choices.map(({ option }) => option.letter).join(''),
      totalMinor,
      costDifference: {
        minMinor: totalMinor - totalRange.maxMinor,
        maxMinor: totalMinor - totalRange.minMinor,
      },
      choices,
      differences,
      missingCount: sumBy(choices, ({ option }) => option.missingCount),
      emptyCount: choices.filter(({ option }) => option.items.length === 0).length,
      isCurrent: differences.length === 0,
      isCheapest:
        choices.every(({ option }) => cheapestOptions.has(option)) &&
        choices.some(({ node, option }) => hasCheapestBadge(node, option)),
      isMostVoted:
        hasVoteLeader &&
        mostVotedOptions.every((option, index) => !option || option === choices[index]?.option),
    };
  };
}

export function listCombinations(timeline: Timeline): CombinationList {
  const { branches } = timeline;
  if (branches.length === 0) return { count: 0n, isTruncated: false, cheapest: [], unlistedCurrent: null };

  const buildCombination = createCombinationBuilder(timeline);
  const count = branches.reduce((product, node) => product * BigInt(node.options.length), 1n);
  const cheapest = findCheapestSelections(branches, MAX_LISTED_COMBINATIONS).map(buildCombination);

  const currentChoices = branches.flatMap((node) =>
    node.chosenOption ? { node, option: node.chosenOption } : [],
  );
  const isCurrentUnlisted = timeline.undecidedCount === 0 && !cheapest.some(({ isCurrent }) => isCurrent);
  return {
    count,
    isTruncated: count > BigInt(cheapest.length),
    cheapest,
    unlistedCurrent: isCurrentUnlisted ? buildCombination(currentChoices) : null,
  };
}

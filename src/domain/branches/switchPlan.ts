import type { OptionTag } from '@/api/types';
import { replaceSummand, sumCostRanges, type CostRange } from '@/domain/budget/costRange';
import type { RecordChange } from '@/domain/changes/types';
import type { BranchOption } from '@/domain/timeline/nodes';
import type { BranchNode, Timeline, TimelineOption } from '@/domain/timeline/types';

import { chooseOptions } from './choices';
import { updateOption } from './editOptions';
import { findMostVotedOption, listCheapestOptions } from './optionRanking';

export type PlanName = OptionTag | 'cheapest' | 'mostVoted';

/** The preview of a switch, and the one edit that applies it. */
export interface PlanSwitch {
  /** The number of branches in scope that have an option for the plan, chosen already or not. */
  matchCount: number;
  /** The choices that differ from the current ones. */
  choices: BranchOption[];
  /** The new cost minus the current one. It is a range if the switch settles an undecided branch. */
  differenceRange: CostRange;
  /** The trip's total after the switch. */
  totalRange: CostRange;
  changes: RecordChange[];
}

/** In a decided branch that has no `main` option, the main plan is the chosen or the only untagged option. */
function listMainOptions({ options, chosenOption }: BranchNode): TimelineOption[] {
  const mainOptions = options.filter(({ option }) => option.tag === 'main');
  if (mainOptions.length > 0 || !chosenOption) return mainOptions;
  if (chosenOption.option.tag === null) return [chosenOption];
  const untaggedOptions = options.filter(({ option }) => option.tag === null);
  return untaggedOptions.length === 1 ? untaggedOptions : [];
}

function listMatchingOptions(node: BranchNode, planName: PlanName): TimelineOption[] {
  if (planName === 'main') return listMainOptions(node);
  if (planName === 'cheapest') return listCheapestOptions(node);
  if (planName !== 'mostVoted') return node.options.filter(({ option }) => option.tag === planName);
  const mostVotedOption = findMostVotedOption(node);
  return mostVotedOption ? [mostVotedOption] : [];
}

/** Makes an untagged chosen option the branch's only `main` option, so that the main plan leads back to it. */
function tagChosenOptionAsMain({ chosenOption, options }: BranchNode): RecordChange[] {
  if (!chosenOption || chosenOption.option.tag !== null) return [];
  const mainOptions = options.filter(({ option }) => option.tag === 'main');
  return [
    ...mainOptions.flatMap(({ option }) => updateOption(option, { tag: null })),
    ...updateOption(chosenOption.option, { tag: 'main' }),
  ];
}

function getDifferenceRange({ node, option }: BranchOption): CostRange {
  return {
    minMinor: option.costMinor - node.costRange.maxMinor,
    maxMinor: option.costMinor - node.costRange.minMinor,
  };
}

/**
 * Chooses each branch's first option for `planName`: a tag, the lowest cost or the most votes. A branch keeps
 * its choice if that already matches or if no option does.
 *
 * @param date the day to switch, or null for the whole trip
 */
export function selectOptionsByTag(timeline: Timeline, planName: PlanName, date: string | null): PlanSwitch {
  const matches = timeline.branches
    .filter((node) => date === null || node.branch.day === date)
    .flatMap((node) => {
      const options = listMatchingOptions(node, planName);
      const option = options.find((candidate) => candidate === node.chosenOption) ?? options[0];
      return option ? { node, option } : [];
    });
  const choices = matches.filter(({ node, option }) => option !== node.chosenOption);
  const tagChanges = planName === 'main' ? [] : choices.flatMap(({ node }) => tagChosenOptionAsMain(node));
  return {
    matchCount: matches.length,
    choices,
    differenceRange: sumCostRanges(choices.map(getDifferenceRange)),
    totalRange: choices.reduce(
      (total, { node, option }) => replaceSummand(total, node.costRange, option.costMinor),
      timeline.totalRange,
    ),
    changes: [...chooseOptions(choices), ...tagChanges],
  };
}

import type { BranchOption } from '@/domain/timeline/nodes';
import type { BranchNode } from '@/domain/timeline/types';

/** A selection, stored as its differences from the least expensive option of every branch. */
interface Candidate {
  extraMinor: number;
  overrides: { branchIndex: number; choice: BranchOption }[];
}

function listChoicesByCost(node: BranchNode): BranchOption[] {
  return node.options
    .map((option) => ({ node, option }))
    .sort((a, b) => a.option.costMinor - b.option.costMinor);
}

/** Returns the `limit` cheapest candidates once the branch at `branchIndex` may take any of its `choices`. */
function extendCandidates(
  candidates: Candidate[],
  choices: BranchOption[],
  branchIndex: number,
  limit: number,
): Candidate[] {
  const lowestMinor = Math.min(...choices.map(({ option }) => option.costMinor));
  const cutoffMinor = candidates[limit - 1]?.extraMinor ?? Infinity;
  const additions: Candidate[] = [];
  for (const choice of choices.slice(1)) {
    for (const candidate of candidates) {
      const extraMinor = candidate.extraMinor + choice.option.costMinor - lowestMinor;
      if (extraMinor >= cutoffMinor) break;
      additions.push({ extraMinor, overrides: [...candidate.overrides, { branchIndex, choice }] });
    }
  }
  return [...candidates, ...additions].sort((a, b) => a.extraMinor - b.extraMinor).slice(0, limit);
}

/**
 * Returns the `limit` cheapest ways to select one option per branch, cheapest first.
 *
 * Branches are added one at a time and only `limit` candidates are kept. That is exact, because a selection
 * whose prefix has `limit` cheaper alternatives has at least as many itself. The sorts are stable, so the order
 * of ties depends only on the order of branches and options, and not on the current choices.
 */
export function findCheapestSelections(branches: BranchNode[], limit: number): BranchOption[][] {
  const choicesByBranch = branches.map(listChoicesByCost);
  let candidates: Candidate[] = [{ extraMinor: 0, overrides: [] }];
  choicesByBranch.forEach((choices, branchIndex) => {
    candidates = extendCandidates(candidates, choices, branchIndex, limit);
  });

  const cheapestSelection = choicesByBranch.flatMap((choices) => choices.slice(0, 1));
  return candidates.map(({ overrides }) => {
    const selection = [...cheapestSelection];
    for (const { branchIndex, choice } of overrides) selection[branchIndex] = choice;
    return selection;
  });
}

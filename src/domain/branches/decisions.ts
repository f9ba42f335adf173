import { partition, sumBy } from 'es-toolkit';

import { getEnclosingRange } from '@/domain/budget/costRange';
import { isBranchNode, isUndecided } from '@/domain/timeline/nodes';
import type { BranchNode, Timeline, TimelineDay } from '@/domain/timeline/types';

export interface Decision {
  node: BranchNode;
  day: TimelineDay;
  /** The cost of the most expensive option minus that of the least expensive. */
  costSpreadMinor: number;
  voteCount: number;
}

function buildDecision(node: BranchNode, day: TimelineDay): Decision {
  const { minMinor, maxMinor } = getEnclosingRange(node.options.map(({ costMinor }) => costMinor));
  const voteCount = sumBy(node.options, ({ voters }) => voters.length);
  return { node, day, costSpreadMinor: maxMinor - minMinor, voteCount };
}

/** Returns the trip's branches in two lists, each in timeline order. */
export function listDecisions(timeline: Timeline): { undecided: Decision[]; decided: Decision[] } {
  const decisions = timeline.days.flatMap((day) =>
    day.nodes.filter(isBranchNode).map((node) => buildDecision(node, day)),
  );
  const [undecided, decided] = partition(decisions, ({ node }) => isUndecided(node));
  return { undecided, decided };
}

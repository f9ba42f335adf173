import type { Item } from '@/api/types';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';
import { listCountedItems, type BranchOption } from '@/domain/timeline/nodes';
import type { BranchNode, TimelineNode, TimelineOption } from '@/domain/timeline/types';

/** Applies one choice, or all the choices of a combination. */
export function chooseOptions(choices: BranchOption[]): RecordChange[] {
  return choices.flatMap(({ node, option }) =>
    buildUpdateChanges('branches', node.branch, { chosenOptionId: option.id }),
  );
}

export function clearChoice(node: BranchNode): RecordChange[] {
  return buildUpdateChanges('branches', node.branch, { chosenOptionId: null });
}

/** Returns the items with a reservation code among the item nodes and chosen options of `nodes`. */
export function listBookedItems(nodes: TimelineNode[]): Item[] {
  return nodes.flatMap(listCountedItems).filter((item) => item.reservationCode);
}

export function hasVoteFrom(option: TimelineOption, userId: string): boolean {
  return option.voters.some((voter) => voter.userId === userId);
}

/** Moves the vote of `userId` to `option`, or withdraws it if it is already there. */
export function toggleVote({ node, option }: BranchOption, userId: string): RecordChange[] {
  const previousOptionId = node.options.find((candidate) => hasVoteFrom(candidate, userId))?.id ?? null;
  const optionId = previousOptionId === option.id ? null : option.id;
  return [{ action: 'vote', resource: 'votes', branchId: node.id, optionId, previousOptionId }];
}

import type { Branch } from '@/api/types';
import { buildDeleteChange, buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';
import { sortChronologically } from '@/domain/timeline/chronology';
import { deleteItems } from '@/domain/timeline/editItems';
import { listAllItems, listSequence, toItemNode, type BranchOption } from '@/domain/timeline/nodes';
import { allocateSortIndexes } from '@/domain/timeline/sortIndexes';
import type { BranchNode, Timeline } from '@/domain/timeline/types';

/** @param branch the record as the user saw it */
export function renameBranch(branch: Branch, label: string): RecordChange[] {
  return buildUpdateChanges('branches', branch, { label });
}

function deleteEmptiedBranch(node: BranchNode): RecordChange[] {
  const optionChanges = node.options.map(({ option }) => buildDeleteChange('options', option));
  return [...optionChanges, buildDeleteChange('branches', node.branch)];
}

/** Deletes the branch with all its options and their items. */
export function deleteBranch(timeline: Timeline, node: BranchNode): RecordChange[] {
  return [...deleteItems(timeline, listAllItems(node)), ...deleteEmptiedBranch(node)];
}

/** Replaces the branch with the items of `option`, and deletes the items of its other options. */
export function flattenBranch(timeline: Timeline, { node, option }: BranchOption): RecordChange[] {
  const keptIds = new Set(option.items.map(({ id }) => id));
  const sequence = sortChronologically(
    listSequence(timeline, { day: node.branch.day, optionId: null }).flatMap((sibling) =>
      sibling.id === node.id ? option.items.map(toItemNode) : sibling,
    ),
  );
  const slots = sequence.map((sibling) => (keptIds.has(sibling.id) ? null : sibling));
  const { sortIndexes, siblingChanges } = allocateSortIndexes(slots);

  const keptItemChanges = option.items.flatMap((item) => {
    const sortIndex = sortIndexes[sequence.findIndex(({ id }) => id === item.id)];
    return buildUpdateChanges('items', item, { optionId: null, sortIndex });
  });
  const discardedItems = listAllItems(node).filter(({ id }) => !keptIds.has(id));
  return [
    ...keptItemChanges,
    ...siblingChanges,
    ...deleteItems(timeline, discardedItems),
    ...deleteEmptiedBranch(node),
  ];
}

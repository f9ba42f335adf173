import type { Comment, Item, Option } from '@/api/types';

import { buildDeleteChange, buildUpdateChanges } from './buildChanges';
import type { RecordChange } from './types';

interface ChildRecords {
  options?: Option[];
  items?: Item[];
  comments?: Comment[];
}

/**
 * Adds to `changes` what the server requires for the children of its deleted records: a branch's options and an
 * album entry's comments are deleted, and an option's items move to the main line.
 */
export function cascadeDeletes(
  changes: RecordChange[],
  { options = [], items = [], comments = [] }: ChildRecords,
): RecordChange[] {
  const changedIds = new Set(changes.filter((change) => change.action !== 'vote').map(({ id }) => id));
  const deletedIds = new Set(changes.filter((change) => change.action === 'delete').map(({ id }) => id));
  const isOrphan = (id: string, parentId: string | null): boolean =>
    parentId !== null && deletedIds.has(parentId) && !changedIds.has(id);

  const orphanedComments = comments.filter(({ id, entryId }) => isOrphan(id, entryId));
  const orphanedOptions = options.filter(({ id, branchId }) => isOrphan(id, branchId));
  for (const { id } of orphanedOptions) deletedIds.add(id);
  const orphanedItems = items.filter(({ id, optionId }) => isOrphan(id, optionId));

  return [
    ...changes,
    ...orphanedComments.map((comment) => buildDeleteChange('comments', comment)),
    ...orphanedOptions.map((option) => buildDeleteChange('options', option)),
    ...orphanedItems.flatMap((item) => buildUpdateChanges('items', item, { optionId: null })),
  ];
}

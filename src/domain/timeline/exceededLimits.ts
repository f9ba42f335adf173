import { countBy, sumBy } from 'es-toolkit';

import type { TripSnapshot } from '@/api/types';
import type { RecordChange } from '@/domain/changes/types';
import { limits } from '@/domain/limits';

const LIMITED_RESOURCES = ['items', 'branches', 'costLines', 'todos', 'phrases'] as const;

interface ExceededLimit {
  name: `${(typeof LIMITED_RESOURCES)[number]}PerTrip` | 'optionsPerBranch';
  maxCount: number;
}

function getCountDifference(change: RecordChange): number {
  if (change.action === 'create') return 1;
  return change.action === 'delete' ? -1 : 0;
}

function exceedsOptionLimit(snapshot: TripSnapshot, changes: RecordChange[]): boolean {
  const optionChanges = changes.filter((change) => change.resource === 'options');
  const deletedIds = optionChanges.flatMap((change) => (change.action === 'delete' ? change.id : []));
  const createdOptions = optionChanges.flatMap((change) => (change.action === 'create' ? change.fields : []));
  const keptOptions = snapshot.options.filter(({ id }) => !deletedIds.includes(id));
  const countByBranchId = countBy([...keptOptions, ...createdOptions], (option) => option.branchId);
  return createdOptions.some(({ branchId }) => (countByBranchId[branchId] ?? 0) > limits.optionsPerBranch);
}

/** Returns the record limit for which the server would refuse `changes`, or null. */
export function findExceededLimit(snapshot: TripSnapshot, changes: RecordChange[]): ExceededLimit | null {
  for (const resource of LIMITED_RESOURCES) {
    const name = `${resource}PerTrip` as const;
    const addedCount = sumBy(changes, (change) =>
      change.resource === resource ? getCountDifference(change) : 0,
    );
    if (addedCount > 0 && snapshot[resource].length + addedCount > limits[name])
      return { name, maxCount: limits[name] };
  }
  return exceedsOptionLimit(snapshot, changes)
    ? { name: 'optionsPerBranch', maxCount: limits.optionsPerBranch }
    : null;
}

import { isDeepStrictEqual } from 'node:util';
import type { AppliedChange } from '../records/changes.js';
import type { Activity } from './delivery.js';

const verbByAction = { create: 'added', update: 'changed', delete: 'removed' };
const priorityByAction = { create: 10, update: 0, delete: 10 };
const priorityByResource: Partial<Record<AppliedChange['resource'], number>> = { branches: 2, options: 1 };

function describePlanChange(
  change: AppliedChange,
  name: string,
  targetType: Activity['targetType'],
): Activity {
  return {
    type: 'plan_changed',
    targetType,
    targetId: change.id,
    summary: `${verbByAction[change.action]} “${name}”`,
  };
}

function describeBranchChange(change: AppliedChange & { resource: 'branches' }): Activity {
  const { id, label, chosenOptionId } = change.record ?? change.previous;
  const isChoice = change.action === 'update' && change.previous.chosenOptionId !== chosenOptionId;
  if (!isChoice) return describePlanChange(change, label, 'branch');

  const summary = chosenOptionId ? `made a choice for “${label}”` : `left “${label}” undecided`;
  return { type: 'option_chosen', targetType: 'branch', targetId: id, summary };
}

/** Returns null for a change that is too small to report, such as ticking an item or editing a caption. */
function describeChange(change: AppliedChange): Activity | null {
  switch (change.resource) {
    case 'items':
      if (change.action === 'update' && change.previous.done !== change.record.done) return null;
      return describePlanChange(change, (change.record ?? change.previous).title, 'item');
    case 'branches':
      return describeBranchChange(change);
    case 'options': {
      const { name, branchId } = change.record ?? change.previous;
      return {
        type: 'plan_changed',
        targetType: 'branch',
        targetId: branchId,
        summary: `${verbByAction[change.action]} the option “${name}”`,
      };
    }
    case 'costLines':
      return describePlanChange(change, (change.record ?? change.previous).label, 'costLine');
    case 'albumEntries':
      if (change.action !== 'create' || change.record.type !== 'photo') return null;
      return { type: 'photo_added', targetType: 'albumEntry', targetId: change.id, summary: 'added a photo' };
    case 'comments':
      if (change.action !== 'create') return null;
      return {
        type: 'comment_added',
        targetType: 'albumEntry',
        targetId: change.record.entryId,
        summary: 'commented in the album',
      };
    default:
      return null;
  }
}

function isReorderOnly({ previous, record }: AppliedChange): boolean {
  if (!previous || !record || !('sortIndex' in record)) return false;
  const { sortIndex, updatedAt, updatedBy } = record;
  return isDeepStrictEqual({ ...previous, sortIndex, updatedAt, updatedBy }, record);
}

/** The change with the highest priority names an edit. Making a branch also adds options and moves items. */
function getPriority(change: AppliedChange): number {
  if (isReorderOnly(change)) return -1;
  return priorityByAction[change.action] + (priorityByResource[change.resource] ?? 0);
}

/** Returns at most one activity per type for the changes of one write. */
export function describeChanges(changes: AppliedChange[]): Activity[] {
  const rankedChanges = changes.toSorted((first, second) => getPriority(second) - getPriority(first));

  const activityByType = new Map<Activity['type'], Required<Activity>>();
  for (const activity of rankedChanges.flatMap((change) => describeChange(change) ?? [])) {
    const firstActivity = activityByType.get(activity.type);
    if (!firstActivity) activityByType.set(activity.type, { ...activity, eventCount: 1 });
    // One edit of the plan counts once, however many records it touches.
    else if (activity.type !== 'plan_changed') firstActivity.eventCount += 1;
  }
  return [...activityByType.values()];
}

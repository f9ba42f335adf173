import type { Todo, TripSnapshot, Vote } from '@/api/types';

import {
  UNSYNCED_UPDATED_AT,
  type ChangeSet,
  type RecordByResource,
  type RecordChange,
  type Resource,
  type ResourceChange,
  type VoteChange,
} from './types';

/**
 * Returns `records` with `change` applied; other records keep their identity. A create of an existing ID
 * updates that record, so applying a change twice has no further effect.
 *
 * @param serverFields the values that the server will give a created record
 */
export function applyResourceChange<R extends Resource>(
  records: RecordByResource[R][],
  change: ResourceChange<R>,
  serverFields: Partial<RecordByResource[R]>,
): RecordByResource[R][] {
  if (change.action === 'delete') return records.filter((record) => record.id !== change.id);
  if (change.action === 'create' && !records.some((record) => record.id === change.id)) {
    const createdRecord = {
      ...serverFields,
      ...change.fields,
      id: change.id,
      updatedAt: UNSYNCED_UPDATED_AT,
    };
    return [...records, createdRecord as RecordByResource[R]];
  }
  return records.map((record) => (record.id === change.id ? { ...record, ...change.fields } : record));
}

function applyVoteChange(
  { trip, votes }: TripSnapshot,
  { branchId, optionId }: VoteChange,
  userId: string,
): Vote[] {
  const otherVotes = votes.filter((vote) => vote.branchId !== branchId || vote.userId !== userId);
  return optionId === null ? otherVotes : [...otherVotes, { tripId: trip.id, branchId, userId, optionId }];
}

function unlinkTodos(todos: Todo[], deletedItemId: string): Todo[] {
  if (!todos.some((todo) => todo.itemId === deletedItemId)) return todos;
  return todos.map((todo) => (todo.itemId === deletedItemId ? { ...todo, itemId: null } : todo));
}

function applyChange(snapshot: TripSnapshot, change: RecordChange, userId: string): TripSnapshot {
  const serverFields = { tripId: snapshot.trip.id, updatedBy: userId };
  switch (change.resource) {
    case 'trips':
      return change.action === 'delete'
        ? snapshot
        : { ...snapshot, trip: { ...snapshot.trip, ...change.fields } };
    case 'items':
      return {
        ...snapshot,
        items: applyResourceChange(snapshot.items, change, serverFields),
        todos: change.action === 'delete' ? unlinkTodos(snapshot.todos, change.id) : snapshot.todos,
      };
    case 'branches':
      return { ...snapshot, branches: applyResourceChange(snapshot.branches, change, serverFields) };
    case 'options':
      return { ...snapshot, options: applyResourceChange(snapshot.options, change, serverFields) };
    case 'costLines':
      return { ...snapshot, costLines: applyResourceChange(snapshot.costLines, change, serverFields) };
    case 'todos':
      return { ...snapshot, todos: applyResourceChange(snapshot.todos, change, serverFields) };
    case 'phrases':
      return {
        ...snapshot,
        phrases: applyResourceChange(snapshot.phrases, change, { ...serverFields, userId }),
      };
    case 'votes':
      return { ...snapshot, votes: applyVoteChange(snapshot, change, userId) };
    case 'albumEntries':
    case 'comments':
      // These are paged separately from the snapshot.
      return snapshot;
  }
}

/** Returns `snapshot` as it will be once the server has stored `changes` from the user `userId`. */
export function applyChanges(snapshot: TripSnapshot, changes: RecordChange[], userId: string): TripSnapshot {
  return changes.reduce((result, change) => applyChange(result, change, userId), snapshot);
}

/** Like the server, this hides the votes for a deleted option last, so that a later undo brings them back. */
export function applyChangeSets(
  snapshot: TripSnapshot,
  changeSets: ChangeSet[],
  userId: string,
): TripSnapshot {
  const result = applyChanges(
    snapshot,
    changeSets.flatMap(({ changes }) => changes),
    userId,
  );
  const optionIds = new Set(result.options.map((option) => option.id));
  const votes = result.votes.filter((vote) => optionIds.has(vote.optionId));
  return votes.length === result.votes.length ? result : { ...result, votes };
}

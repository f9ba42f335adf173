import type { AxiosResponse } from 'axios';
import { isEqual, sortBy, uniqBy } from 'es-toolkit';

import type { ChangeSet, FieldValues, VersionedChange } from '@/domain/changes/types';
import type { ReviewEntry } from '@/state/engine/queueTypes';

/** One successful answer of the server to an edit, as seen on the wire. */
export interface LoggedWrite {
  editId: string;
  revision: number;
  results: { id: string; record: FieldValues | null }[];
}

export function parseWrite({ config, headers, data }: AxiosResponse): LoggedWrite | undefined {
  const editId = config.headers['Idempotency-Key'];
  if (!editId) return undefined;
  const body = data ? JSON.parse(data) : null;
  const results = body?.results ?? [{ id: body?.id ?? config.url!.split('/').at(-1), record: body }];
  return { editId, revision: Number(headers['trip-revision']), results };
}

function isListedAsReplaced(reviews: ReviewEntry[], editId: string, name: string, value: unknown) {
  return reviews
    .filter(({ id }) => id.startsWith(editId))
    .flatMap(({ changes }) => changes)
    .some((change) => change.action === 'update' && isEqual((change.fields as FieldValues)[name], value));
}

/** Returns the names of the fields whose value `change` destroyed without its author having seen that value. */
function listOverwrittenFields(change: VersionedChange, before: FieldValues, after: FieldValues | null) {
  const seenFields: FieldValues = change.action === 'update' ? change.baseFields : change.previousFields;
  return Object.keys(seenFields).filter(
    (name) =>
      name !== 'sortIndex' &&
      name in before &&
      !isEqual(before[name], seenFields[name]) &&
      !isEqual(before[name], after?.[name]),
  );
}

/**
 * Replays `writes` in the server's order, without the app's merge code. Describes each value that a stored
 * edit failed to write, and each value that it overwrote unseen and `reviews` does not hold.
 */
export function listLostValues(writes: LoggedWrite[], edits: ChangeSet[], reviews: ReviewEntry[]) {
  const editById = new Map(edits.map((edit) => [edit.id, edit]));
  const recordById = new Map<string, FieldValues | null>();
  const lostValues: string[] = [];

  const distinctWrites = uniqBy(writes, (write) => write.revision);
  for (const { editId, revision, results } of sortBy(distinctWrites, ['revision'])) {
    for (const change of editById.get(editId)!.changes) {
      if (change.action === 'vote') continue;
      const before = recordById.get(change.id);
      const after = results.find(({ id }) => id === change.id)?.record ?? null;
      for (const [name, value] of Object.entries(change.action === 'delete' ? {} : change.fields)) {
        if (name !== 'sortIndex' && !isEqual(after?.[name], value)) {
          lostValues.push(`Revision ${revision} did not write ${name} of ${change.id}`);
        }
      }
      if (change.action === 'create' || !before) continue;
      for (const name of listOverwrittenFields(change, before, after)) {
        if (!isListedAsReplaced(reviews, editId, name, before[name])) {
          lostValues.push(`Revision ${revision} overwrote ${name} of ${change.id}`);
        }
      }
    }
    storeResults(recordById, results);
  }
  return lostValues;
}

function storeResults(recordById: Map<string, FieldValues | null>, results: LoggedWrite['results']) {
  for (const { id, record } of results) {
    // The server clears the choice of a deleted option itself, so no member's value is left to lose.
    const branch = recordById.get(String(recordById.get(id)?.branchId));
    if (!record && branch?.chosenOptionId === id) delete branch.chosenOptionId;
    recordById.set(id, record);
  }
}

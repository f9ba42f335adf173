import { pick } from 'es-toolkit';

import { buildUpdateChanges, getRecordFields } from './buildChanges';
import { isReorder, isTodoUnlink, isVersionedChange } from './inspectChanges';
import { hasSameValues, mergeFields } from './mergeFields';
import {
  UNSYNCED_UPDATED_AT,
  type AnyRecord,
  type FieldValues,
  type RecordChange,
  type Resource,
  type VersionedChange,
} from './types';

type AnyUpdateChange = Extract<VersionedChange, { action: 'update' }>;

/** Values that someone else set and the user's edit overwrote. */
export interface Replacement {
  /** The update that brings the overwritten values back. */
  restoreChange: RecordChange;
  /** The member who last wrote the record. */
  updatedBy: string | null;
}

interface Rebase {
  changes: RecordChange[];
  replacements: Replacement[];
  /** The current records that differ from what the user saw, in more than their order. */
  conflictingRecords: AnyRecord[];
}

/** Returns whether `record` differs from what the user saw when making `change`, in more than `sortIndex`. */
function hasChangedSince(change: VersionedChange, record: AnyRecord): boolean {
  const seenFields: FieldValues = change.action === 'update' ? change.baseFields : change.previousFields;
  const fieldNames = Object.keys(seenFields).filter((name) => name !== 'sortIndex');
  return !hasSameValues(seenFields, getRecordFields<Resource>(record), fieldNames);
}

/**
 * Gives `change` the version of `record` if the user saw that record's values, and otherwise no version, which
 * forces a merge. Its own `updatedAt` cannot tell: earlier edits showed their values under that same version.
 */
export function adoptVersion(change: VersionedChange, record: AnyRecord | undefined): VersionedChange {
  if (!record) return change;
  return { ...change, updatedAt: hasChangedSince(change, record) ? UNSYNCED_UPDATED_AT : record.updatedAt };
}

function rebaseUpdate(
  change: AnyUpdateChange,
  record: AnyRecord,
): { change: RecordChange; replacements: Replacement[] } {
  const { resource } = change;
  const { updatedAt, updatedBy } = record;
  const baseFields: FieldValues = getRecordFields<Resource>(record);
  const { fields, replacedFields } = mergeFields(resource, change.baseFields, change.fields, baseFields);
  const previousFields = pick(baseFields, Object.keys(fields));
  const restoreChanges = buildUpdateChanges<Resource>(resource, { ...record, ...fields }, replacedFields);
  return {
    change: { ...change, updatedAt, fields, previousFields, baseFields } as RecordChange,
    replacements: (restoreChanges as RecordChange[]).map((restoreChange) => ({ restoreChange, updatedBy })),
  };
}

/**
 * Returns `changes` as edits of `currentRecords`, the versions with which the server refused them.
 * Returns null if a delete would discard unseen work: a changed record, or a child that `changes` does not name.
 */
export function rebaseChanges(changes: RecordChange[], currentRecords: AnyRecord[]): Rebase | null {
  const changedIds = new Set(changes.filter(isVersionedChange).map(({ id }) => id));
  if (currentRecords.some(({ id }) => !changedIds.has(id))) return null;

  const currentRecordById = new Map(currentRecords.map((record) => [record.id, record]));
  const rebase: Rebase = { changes: [], replacements: [], conflictingRecords: [] };

  for (const change of changes) {
    const record = isVersionedChange(change) && currentRecordById.get(change.id);
    if (!record) {
      rebase.changes.push(change);
    } else if (change.action === 'delete') {
      if (hasChangedSince(change, record)) return null;
      rebase.changes.push(adoptVersion(change, record));
    } else {
      const rebasedUpdate = rebaseUpdate(change, record);
      rebase.changes.push(rebasedUpdate.change);
      rebase.replacements.push(...rebasedUpdate.replacements);
      if (!isReorder(change) && hasChangedSince(change, record)) rebase.conflictingRecords.push(record);
    }
  }
  return rebase;
}

/** Returns whether nothing that the user entered is lost if the record of `change` no longer exists. */
export function isObsoleteWithoutRecord(change: RecordChange): boolean {
  return change.action === 'delete' || isReorder(change) || isTodoUnlink(change);
}

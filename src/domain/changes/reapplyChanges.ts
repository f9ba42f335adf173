import { mapValues, omit, pick } from 'es-toolkit';

import { buildCreateChange, buildDeleteChange } from './buildChanges';
import { AMOUNT_FIELD_NAMES } from './inspectChanges';
import { isObsoleteWithoutRecord } from './rebaseChanges';
import type {
  AnyRecord,
  AnyResourceChange,
  FieldValues,
  RecordChange,
  Resource,
  ResourceChange,
} from './types';

type FindRecord = (reference: { resource: Resource; id: string }) => AnyRecord | undefined;

interface Reference {
  fieldName: string;
  resource: Resource;
  /** Whether the record still makes sense with null in place of a deleted target. */
  isOptional: boolean;
}

const REFERENCE_BY_RESOURCE: Partial<Record<Resource, Reference>> = {
  items: { fieldName: 'optionId', resource: 'options', isOptional: true },
  todos: { fieldName: 'itemId', resource: 'items', isOptional: true },
  branches: { fieldName: 'chosenOptionId', resource: 'options', isOptional: false },
  options: { fieldName: 'branchId', resource: 'branches', isOptional: false },
  comments: { fieldName: 'entryId', resource: 'albumEntries', isOptional: false },
};

function retargetChange(
  change: AnyResourceChange,
  record: AnyRecord | undefined,
): ResourceChange<Resource>[] {
  const { resource, id } = change;
  if (!record && isObsoleteWithoutRecord(change)) return [];
  if (!record && change.action === 'update') {
    return [buildCreateChange<Resource>(resource, id, { ...change.baseFields, ...change.fields })];
  }
  // The existing record is newer than the create, as after the undo of a refused delete.
  if (record && change.action === 'create') return [];
  if (record && change.action === 'delete') return [buildDeleteChange<Resource>(resource, record)];
  return [change];
}

/** Returns `change` with no reference to a missing record, or null if it depends on that record. */
function resolveReference(
  change: RecordChange,
  hasRecord: (resource: Resource, id: string) => boolean,
): RecordChange | null {
  if (change.action === 'delete') return change;
  if (change.action === 'vote')
    return change.optionId === null || hasRecord('options', change.optionId) ? change : null;
  const reference = REFERENCE_BY_RESOURCE[change.resource];
  const targetId = reference && (change.fields as FieldValues)[reference.fieldName];
  if (!reference || typeof targetId !== 'string' || hasRecord(reference.resource, targetId)) return change;
  if (!reference.isOptional) return null;
  return { ...change, fields: { ...change.fields, [reference.fieldName]: null } } as RecordChange;
}

function createsBranchWithoutOption(changes: RecordChange[]): boolean {
  const creates = changes.filter((change) => change.action === 'create');
  const branchIdsWithOption = creates.flatMap((change) =>
    change.resource === 'options' ? change.fields.branchId : [],
  );
  return creates.some(({ resource, id }) => resource === 'branches' && !branchIdsWithOption.includes(id));
}

/**
 * Rebuilds rejected `changes` for the records that exist now: an update of a deleted record creates it
 * again, and an item of a deleted option goes to the main line. Returns none if they cannot apply whole.
 */
export function reapplyChanges(changes: RecordChange[], findRecord: FindRecord): RecordChange[] {
  const retargetedChanges = changes.flatMap((change) =>
    change.action === 'vote' ? [change] : (retargetChange(change, findRecord(change)) as RecordChange[]),
  );
  const hasRecord = (resource: Resource, id: string): boolean =>
    findRecord({ resource, id }) !== undefined ||
    retargetedChanges.some((change) => change.action === 'create' && change.id === id);
  const resolvedChanges = retargetedChanges.map((change) => resolveReference(change, hasRecord));
  const isResolved = resolvedChanges.every((change) => change !== null);
  return isResolved && !createsBranchWithoutOption(resolvedChanges) ? resolvedChanges : [];
}

/** Returns `changes` without their amounts, which were entered in a currency that the trip no longer has. */
export function omitAmounts(changes: RecordChange[]): RecordChange[] {
  const clearAmounts = (fields: FieldValues): FieldValues => ({
    ...fields,
    ...mapValues(pick(fields, AMOUNT_FIELD_NAMES), () => null),
  });
  return changes.flatMap((change) => {
    if (change.action === 'create') return { ...change, fields: clearAmounts(change.fields) } as RecordChange;
    if (change.action !== 'update') return change;
    const fields = omit(change.fields as FieldValues, AMOUNT_FIELD_NAMES);
    const previousFields = omit(change.previousFields as FieldValues, AMOUNT_FIELD_NAMES);
    return Object.keys(fields).length > 0 ? ({ ...change, fields, previousFields } as RecordChange) : [];
  });
}

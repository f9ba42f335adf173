import { isEqual } from 'es-toolkit';

import {
  SERVER_FIELD_NAMES,
  type CreateChange,
  type DeleteChange,
  type RecordByResource,
  type RecordFields,
  type Resource,
  type UpdateChange,
} from './types';

const serverFieldNames = new Set<string>(SERVER_FIELD_NAMES);

/** Returns the fields of `record` that a user can edit. */
export function getRecordFields<R extends Resource>(record: RecordByResource[R]): RecordFields<R> {
  const entries = Object.entries(record).filter(([name]) => !serverFieldNames.has(name));
  return Object.fromEntries(entries) as RecordFields<R>;
}

export function buildCreateChange<R extends Resource>(
  resource: R,
  id: string,
  fields: RecordFields<R>,
): CreateChange<R> {
  return { action: 'create', resource, id, fields };
}

/** Returns one update with the entries of `nextFields` that differ from `record`, or none if all are equal. */
export function buildUpdateChanges<R extends Resource>(
  resource: R,
  record: RecordByResource[R],
  nextFields: Partial<RecordFields<R>>,
): UpdateChange<R>[] {
  const currentFields: RecordFields<R> = record;
  const fields: Partial<RecordFields<R>> = {};
  const previousFields: Partial<RecordFields<R>> = {};
  for (const name in nextFields) {
    const fieldName = name as keyof RecordFields<R>;
    if (nextFields[fieldName] === undefined || isEqual(nextFields[fieldName], currentFields[fieldName]))
      continue;
    fields[fieldName] = nextFields[fieldName];
    previousFields[fieldName] = currentFields[fieldName];
  }
  if (Object.keys(fields).length === 0) return [];
  const { id, updatedAt } = record;
  const baseFields = getRecordFields<R>(record);
  return [{ action: 'update', resource, id, updatedAt, fields, previousFields, baseFields }];
}

export function buildDeleteChange<R extends Resource>(
  resource: R,
  record: RecordByResource[R],
): DeleteChange<R> {
  const previousFields = getRecordFields<R>(record);
  return { action: 'delete', resource, id: record.id, updatedAt: record.updatedAt, previousFields };
}

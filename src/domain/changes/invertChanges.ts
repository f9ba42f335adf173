import { UNSYNCED_UPDATED_AT, type RecordChange, type Resource, type ResourceChange } from './types';

function invertResourceChange<R extends Resource>(change: ResourceChange<R>): ResourceChange<R> {
  const { resource, id } = change;
  switch (change.action) {
    case 'create':
      return {
        action: 'delete',
        resource,
        id,
        updatedAt: UNSYNCED_UPDATED_AT,
        previousFields: change.fields,
      };
    case 'update':
      return {
        ...change,
        fields: change.previousFields,
        previousFields: change.fields,
        baseFields: { ...change.baseFields, ...change.fields },
      };
    case 'delete':
      return { action: 'create', resource, id, fields: change.previousFields };
  }
}

function invertChange(change: RecordChange): RecordChange {
  if (change.action === 'vote') {
    return { ...change, optionId: change.previousOptionId, previousOptionId: change.optionId };
  }
  return invertResourceChange<Resource>(change) as RecordChange;
}

/** Returns the changes that undo `changes`. The edit queue supplies the versions that they produced. */
export function invertChanges(changes: RecordChange[]): RecordChange[] {
  return changes.map(invertChange).reverse();
}

import { isEqual } from 'es-toolkit';

import type { FieldValues, RecordChange, VersionedChange } from './types';

export const AMOUNT_FIELD_NAMES = ['costMinor', 'amountMinor', 'budgetMinor'];

export function isVersionedChange(change: RecordChange): change is VersionedChange {
  return change.action === 'update' || change.action === 'delete';
}

export function isTripCreate(change: RecordChange): boolean {
  return change.resource === 'trips' && change.action === 'create';
}

export function isTripDelete(change: RecordChange): boolean {
  return change.resource === 'trips' && change.action === 'delete';
}

export function isAlbumChange({ resource }: RecordChange): boolean {
  return resource === 'albumEntries' || resource === 'comments';
}

/** Returns whether `change` updates `sortIndex` and nothing else. */
export function isReorder(change: RecordChange): boolean {
  return change.action === 'update' && Object.keys(change.fields).every((name) => name === 'sortIndex');
}

/** Returns whether `change` only removes a to-do's link to an item, as the delete of that item does. */
export function isTodoUnlink(change: RecordChange): boolean {
  return (
    change.resource === 'todos' && change.action === 'update' && isEqual(change.fields, { itemId: null })
  );
}

/** Returns whether the meaning of `change` depends on the currency of an existing trip. */
export function hasAmount(change: RecordChange): boolean {
  if (change.action === 'update') return AMOUNT_FIELD_NAMES.some((name) => name in change.fields);
  if (change.action !== 'create' || change.resource === 'trips') return false;
  const fields: FieldValues = change.fields;
  return AMOUNT_FIELD_NAMES.some((name) => typeof fields[name] === 'number');
}

/** Returns whether the batch route accepts `change`. */
export function isBatchable(change: RecordChange): boolean {
  return change.resource !== 'trips' && change.resource !== 'votes';
}

/** Returns the IDs of the photos that a trip, item or album entry with these `fields` shows. */
export function getPhotoIds(fields: object): string[] {
  const { photoIds, photoId, coverPhotoId } = fields as FieldValues;
  return [photoIds, photoId, coverPhotoId].flat().filter((id) => typeof id === 'string');
}

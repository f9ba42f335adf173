import { difference, isEqual, pick, union } from 'es-toolkit';

import type { FieldValues, Resource } from './types';

const PLACE_UNIT = ['placeName', 'lat', 'lon'];

/** Fields that are only valid together, so a merge takes all of them from the same member. */
const UNITS_BY_RESOURCE: Partial<Record<Resource, string[][]>> = {
  trips: [
    ['destination', 'destLat', 'destLon'],
    ['startDate', 'endDate'],
  ],
  items: [['day', 'optionId', 'startAt', 'endAt', 'timeZone', 'endTimeZone'], PLACE_UNIT],
  albumEntries: [PLACE_UNIT],
};

const SET_FIELD_NAMES = ['links', 'photoIds'];

/** The fields that name the list in which `sortIndex` is a position. */
const PARENT_FIELD_NAMES = ['day', 'optionId'];

interface FieldMerge {
  /** The values to write over the current record. */
  fields: FieldValues;
  /** The values that someone else set and `fields` overwrites. */
  replacedFields: FieldValues;
}

/** The server trims titles and labels, which is not a change by another member. */
function isSameValue(left: unknown, right: unknown): boolean {
  if (typeof left === 'string' && typeof right === 'string') return left.trim() === right.trim();
  return isEqual(left, right);
}

export function hasSameValues(left: FieldValues, right: FieldValues, fieldNames: string[]): boolean {
  return fieldNames.every((name) => isSameValue(left[name], right[name]));
}

/** Returns the names of the fields that merge together with `fieldName`, itself included. */
function getMergeUnit(resource: Resource, fieldName: string): string[] {
  return UNITS_BY_RESOURCE[resource]?.find((unit) => unit.includes(fieldName)) ?? [fieldName];
}

function mergeSet(base: string[], local: string[], current: string[]): string[] {
  const removedByOthers = difference(base, current);
  const addedByOthers = difference(current, base);
  return union(difference(local, removedByOthers), addedByOthers);
}

/** Merges the user's `changedFields` with what others changed between `base` and `current`. The user wins. */
export function mergeFields(
  resource: Resource,
  base: FieldValues,
  changedFields: FieldValues,
  current: FieldValues,
): FieldMerge {
  const local = { ...base, ...changedFields };
  const fields = { ...changedFields };
  const replacedFields: FieldValues = {};

  for (const name of Object.keys(changedFields)) {
    const unit = getMergeUnit(resource, name);
    if (name === 'sortIndex' || hasSameValues(base, current, unit)) continue;
    if (SET_FIELD_NAMES.includes(name)) {
      fields[name] = mergeSet(base[name] as string[], local[name] as string[], current[name] as string[]);
    } else if (!hasSameValues(local, current, unit)) {
      Object.assign(fields, pick(local, unit));
      Object.assign(replacedFields, pick(current, unit));
    }
  }

  const wasMovedByOthers = !hasSameValues(local, { ...current, ...fields }, PARENT_FIELD_NAMES);
  if ('sortIndex' in fields && wasMovedByOthers) fields.sortIndex = current.sortIndex;
  return { fields, replacedFields };
}

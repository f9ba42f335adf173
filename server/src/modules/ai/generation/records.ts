import { randomUUID } from 'node:crypto';
import type { RecordChange } from '../../records/changes.js';
import type { Branch, Item, Option } from '../../records/schemas.js';
import { convertToMinorUnits, type Activity } from './activity.js';
import { dropImplausibleCoordinates, type PlausibleArea } from './coordinates.js';
import { resolveClockSpan, type ClockSpan, type LocalDay } from './times.js';

export const SORT_INDEX_STEP = 1024;

export interface ItemContext extends LocalDay {
  tripId: string;
  currency: string;
  plausibleArea: PlausibleArea;
}

export function buildRecordBase(tripId: string): Pick<Item, 'id' | 'tripId' | 'updatedAt' | 'updatedBy'> {
  return { id: randomUUID(), tripId, updatedAt: new Date().toISOString(), updatedBy: null };
}

export function buildCreateChange(
  resource: 'items' | 'branches' | 'options',
  { id, tripId, updatedAt, updatedBy, ...fields }: Item | Branch | Option,
): RecordChange {
  return { resource, action: 'create', id, fields };
}

/** Converts local clock times to UTC and major units to minor units. */
export function buildItem(
  activity: Activity & ClockSpan,
  fields: Pick<Item, 'optionId' | 'sortIndex' | 'notes' | 'links'>,
  context: ItemContext,
): Item {
  const { startMs, endMs } = resolveClockSpan(activity, context);
  return {
    ...buildRecordBase(context.tripId),
    ...fields,
    ...dropImplausibleCoordinates(activity, context.plausibleArea),
    day: context.date,
    kind: activity.kind,
    title: activity.title,
    placeName: activity.placeName,
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(endMs).toISOString(),
    timeZone: context.timeZone,
    endTimeZone: null,
    costMinor: activity.cost === null ? null : convertToMinorUnits(activity.cost, context.currency),
    reservationCode: null,
    photoIds: [],
    done: false,
  };
}

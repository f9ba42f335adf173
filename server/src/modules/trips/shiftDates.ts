import { DateTime } from 'luxon';
import { countDaysBetween } from '../../calendarDates.js';
import { ValidationError } from '../../errors.js';
import { hasSupportedYear } from '../../schemas/fields.js';
import { updateRecords, type RecordPatch } from '../records/repository.js';
import type { Item } from '../records/schemas.js';
import type { TripWrite } from '../writes/types.js';
import type { ShiftDatesInput, Trip } from './schemas.js';
import { setTripFields } from './service.js';
import { loadSnapshot } from './snapshot.js';

/** Keeps the local clock time. A time that a clock change skips moves forward by the gap. */
function shiftInstant(instant: string, zone: string, dayCount: number): string {
  const shiftedInstant = DateTime.fromISO(instant, { zone })
    .plus({ days: dayCount })
    .toJSDate()
    .toISOString();
  // A record can lie far outside the trip's dates, so a valid start date can still move it out of range.
  if (!hasSupportedYear(shiftedInstant)) {
    throw new ValidationError('startDate', `startDate moves ${instant} to an unsupported year`);
  }
  return shiftedInstant;
}

function shiftDate(date: string, dayCount: number): string {
  return shiftInstant(date, 'utc', dayCount).slice(0, date.length);
}

function shiftItem(item: Item, dayCount: number): Pick<Item, 'day' | 'startAt' | 'endAt'> {
  const day = shiftDate(item.day, dayCount);
  const startAt = item.startAt && shiftInstant(item.startAt, item.timeZone, dayCount);
  const endAt = item.endAt && shiftInstant(item.endAt, item.endTimeZone ?? item.timeZone, dayCount);

  // A clock change can put the shifted end before the shifted start; the item then keeps its duration.
  if (item.startAt && item.endAt && startAt && endAt && endAt <= startAt) {
    const durationMs = Date.parse(item.endAt) - Date.parse(item.startAt);
    return { day, startAt, endAt: new Date(Date.parse(startAt) + durationMs).toISOString() };
  }
  return { day, startAt, endAt };
}

async function shiftRecords(write: TripWrite, dayCount: number): Promise<void> {
  const { items, branches, costLines } = await loadSnapshot(write.transaction, write.trip.id);

  const patches: RecordPatch[] = [];
  for (const item of items) {
    patches.push({ resource: 'items', id: item.id, fields: shiftItem(item, dayCount) });
  }
  for (const { id, day } of branches) {
    patches.push({ resource: 'branches', id, fields: { day: shiftDate(day, dayCount) } });
  }
  for (const { id, date } of costLines) {
    if (date) patches.push({ resource: 'costLines', id, fields: { date: shiftDate(date, dayCount) } });
  }
  await updateRecords(write, patches);
}

/** Moves the trip with its items, branches and cost lines. Album entries keep the dates they happened on. */
export async function shiftTripDates(
  write: TripWrite,
  { startDate, endDate }: ShiftDatesInput,
): Promise<Trip> {
  const dayCount = countDaysBetween(write.trip.startDate, startDate);

  if (dayCount !== 0) await shiftRecords(write, dayCount);
  return setTripFields(write, { startDate, endDate: endDate ?? shiftDate(write.trip.endDate, dayCount) });
}

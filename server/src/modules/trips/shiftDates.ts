import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { branches, costLines, items } from '../../db/schema/records.js';
import { trips } from '../../db/schema/trips.js';
import { ValidationError } from '../../errors.js';
import { hasSupportedYear } from '../../schemas/fields.js';
import type { Item } from '../records/schemas.js';
import type { TripWrite } from '../writes/types.js';
import { getNextVersion } from '../writes/versions.js';
import type { ShiftDatesInput, Trip } from './schemas.js';
import { setTripFields } from './service.js';
import { loadSnapshot } from './snapshot.js';

type ItemTimes = Pick<Item, 'id' | 'startAt' | 'endAt' | 'timeZone' | 'endTimeZone'>;

/** Keeps the local clock time. A time that a clock change skips moves forward by the gap. */
function shiftInstant(instant: string, zone: string, dayCount: number): Date {
  return DateTime.fromISO(instant, { zone }).plus({ days: dayCount }).toJSDate();
}

function shiftItemTimes(item: ItemTimes, dayCount: number): { startAt: Date | null; endAt: Date | null } {
  const startAt = item.startAt ? shiftInstant(item.startAt, item.timeZone, dayCount) : null;
  const endAt = item.endAt ? shiftInstant(item.endAt, item.endTimeZone ?? item.timeZone, dayCount) : null;

  // A clock change can put the shifted end before the shifted start; the item then keeps its duration.
  if (item.startAt && item.endAt && startAt && endAt && endAt <= startAt) {
    const durationMs = Date.parse(item.endAt) - Date.parse(item.startAt);
    return { startAt, endAt: new Date(startAt.getTime() + durationMs) };
  }
  return { startAt, endAt };
}

async function shiftItems({ transaction, userId, trip }: TripWrite, dayCount: number): Promise<void> {
  const { id, startAt, endAt, timeZone, endTimeZone } = items;
  const storedItems = await transaction
    .select({ id, startAt, endAt, timeZone, endTimeZone })
    .from(items)
    .where(eq(items.tripId, trip.id));
  const shiftedJson = JSON.stringify(
    storedItems.map((item) => ({ id: item.id, ...shiftItemTimes(item, dayCount) })),
  );

  await transaction
    .update(items)
    .set({
      day: sql`${items.day} + ${dayCount}::integer`,
      startAt: sql`shifted."startAt"`,
      endAt: sql`shifted."endAt"`,
      ...getNextVersion(items, userId),
    })
    .from(
      sql`json_to_recordset(${shiftedJson}) as shifted(id uuid, "startAt" timestamptz, "endAt" timestamptz)`,
    )
    .where(eq(items.id, sql`shifted.id`));
}

/** Records can lie far outside the trip's dates, so a valid start date can still move one out of range. */
async function assertSupportedYears({ transaction, trip }: TripWrite): Promise<void> {
  const snapshot = await loadSnapshot(transaction, trip.id);
  const unsupportedDate = [
    snapshot.trip.endDate,
    ...snapshot.items.flatMap((item) => [item.day, item.startAt, item.endAt]),
    ...snapshot.branches.map((branch) => branch.day),
    ...snapshot.costLines.map((costLine) => costLine.date),
  ].find((date) => date && !hasSupportedYear(date));

  if (unsupportedDate) {
    throw new ValidationError(
      'startDate',
      `startDate moves a record to an unsupported year (${unsupportedDate})`,
    );
  }
}

/** Moves the trip with its items, branches and cost lines. Album entries keep the dates they happened on. */
export async function shiftTripDates(
  write: TripWrite,
  { startDate, endDate }: ShiftDatesInput,
): Promise<Trip> {
  const { transaction, userId, trip } = write;
  const { days: dayCount } = DateTime.fromISO(startDate, { zone: 'utc' }).diff(
    DateTime.fromISO(trip.startDate, { zone: 'utc' }),
    'days',
  );

  const shiftedTrip = await setTripFields(write, {
    startDate,
    endDate: endDate ?? sql`${trips.endDate} + ${dayCount}::integer`,
  });
  if (dayCount === 0) return shiftedTrip;

  await shiftItems(write, dayCount);
  await transaction
    .update(branches)
    .set({ day: sql`${branches.day} + ${dayCount}::integer`, ...getNextVersion(branches, userId) })
    .where(eq(branches.tripId, trip.id));
  await transaction
    .update(costLines)
    .set({ date: sql`${costLines.date} + ${dayCount}::integer`, ...getNextVersion(costLines, userId) })
    .where(and(eq(costLines.tripId, trip.id), isNotNull(costLines.date)));

  await assertSupportedYears(write);
  return shiftedTrip;
}

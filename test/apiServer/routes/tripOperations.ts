import type { Trip } from '@/api/types';
import type { Resource } from '@/domain/changes/types';
import { rescaleAmount } from '@/domain/money/currencies';
import { addDays, getDayDifference } from '@/domain/time/calendarDates';
import { moveTimesToDay } from '@/domain/time/itemTimes';

import { readSnapshot } from '../database';
import { defineRoute } from '../defineRoute';
import { writeRecords, type RecordWrite } from '../writeRecords';

function buildUpdates<Row extends { id: string }>(
  resource: Resource,
  rows: Row[],
  getFields: (row: Row) => object,
): RecordWrite[] {
  return rows.map((row) => ({ resource, action: 'update', id: row.id, fields: getFields(row) }));
}

export const tripOperationRoutes = [
  defineRoute('post', '/trips/{tripId}/shift-dates', (context) => {
    const { trip, items, branches, costLines } = readSnapshot(context.database, context.params.tripId);
    const shiftDate = (date: string) =>
      addDays(date, getDayDifference(trip.startDate, context.body.startDate));
    return writeRecords(context, trip.id, [
      ...buildUpdates('trips', [trip], () => ({ endDate: shiftDate(trip.endDate), ...context.body })),
      ...buildUpdates('items', items, (item) => moveTimesToDay(item, shiftDate(item.day))),
      ...buildUpdates('branches', branches, ({ day }) => ({ day: shiftDate(day) })),
      ...buildUpdates('costLines', costLines, ({ date }) => ({ date: date && shiftDate(date) })),
    ])[0]?.record as Trip;
  }),

  defineRoute('post', '/trips/{tripId}/change-currency', (context) => {
    const { trip, items, costLines } = readSnapshot(context.database, context.params.tripId);
    const { currency } = context.body;
    const toNewUnits = (amountMinor: number | null) =>
      amountMinor && rescaleAmount(amountMinor, trip.currency, currency);
    return writeRecords(context, trip.id, [
      ...buildUpdates('trips', [trip], () => ({ currency, budgetMinor: toNewUnits(trip.budgetMinor) })),
      ...buildUpdates('items', items, ({ costMinor }) => ({ costMinor: toNewUnits(costMinor) })),
      ...buildUpdates('costLines', costLines, ({ amountMinor }) => ({
        amountMinor: toNewUnits(amountMinor),
      })),
    ])[0]?.record as Trip;
  }),
];

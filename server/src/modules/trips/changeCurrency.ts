import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { getMinorUnitDigits } from '../../currencies.js';
import { costLines, items } from '../../db/schema/records.js';
import { trips } from '../../db/schema/trips.js';
import type { TripWrite } from '../writes/types.js';
import { getNextVersion } from '../writes/versions.js';
import type { Trip } from './schemas.js';
import { setTripFields } from './service.js';

/** Multiplies by 10^exponent in exact decimal arithmetic, and rounds half up. */
function scaleAmount(amountMinor: PgColumn, exponent: number): SQL {
  return sql`round(${amountMinor} * power(10::numeric, ${exponent}::integer))`;
}

/** Converts nothing: every amount keeps its value in major units, so 40.00 EUR becomes 40 JPY. */
export async function changeTripCurrency(write: TripWrite, currency: string): Promise<Trip> {
  const { transaction, userId, trip } = write;
  const exponent = getMinorUnitDigits(currency) - getMinorUnitDigits(trip.currency);

  if (exponent !== 0) {
    await transaction
      .update(items)
      .set({ costMinor: scaleAmount(items.costMinor, exponent), ...getNextVersion(items, userId) })
      .where(and(eq(items.tripId, trip.id), gt(items.costMinor, 0)));
    await transaction
      .update(costLines)
      .set({
        amountMinor: scaleAmount(costLines.amountMinor, exponent),
        ...getNextVersion(costLines, userId),
      })
      .where(and(eq(costLines.tripId, trip.id), gt(costLines.amountMinor, 0)));
  }
  return setTripFields(write, { currency, budgetMinor: scaleAmount(trips.budgetMinor, exponent) });
}

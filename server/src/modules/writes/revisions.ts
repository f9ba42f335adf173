import { eq, inArray, sql } from 'drizzle-orm';
import { memoizeStatement, type Transaction } from '../../db/database.js';
import { memberships, trips } from '../../db/schema/trips.js';
import { createTripNotFoundError } from '../trips/membership.js';
import type { Trip } from '../trips/schemas.js';

const nextRevision = sql`${trips.revision} + 1`;

const getIncrementStatement = memoizeStatement((executor) =>
  executor
    .update(trips)
    .set({ revision: nextRevision })
    .where(eq(trips.id, sql.placeholder('tripId')))
    .returning()
    .prepare('increment_trip_revision'),
);

/** Returns the trip at its new revision. Other writers wait on its row lock until the transaction ends. */
export async function incrementTripRevision(transaction: Transaction, tripId: string): Promise<Trip> {
  const [trip] = await getIncrementStatement(transaction).execute({ tripId });
  if (!trip) throw createTripNotFoundError(tripId);
  return trip;
}

/** Increments the revision of every trip of a user. Locking in ID order prevents deadlocks. */
export async function incrementUserTripRevisions(transaction: Transaction, userId: string): Promise<Trip[]> {
  const lockedTripIds = transaction
    .select({ id: trips.id })
    .from(trips)
    .innerJoin(memberships, eq(memberships.tripId, trips.id))
    .where(eq(memberships.userId, userId))
    .orderBy(trips.id)
    .for('no key update', { of: trips });

  return transaction
    .update(trips)
    .set({ revision: nextRevision })
    .where(inArray(trips.id, lockedTripIds))
    .returning();
}

import { eq, exists, getTableColumns, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import { memoizeStatement, type Transaction } from '../../db/database.js';
import { memberships, trips } from '../../db/schema/trips.js';
import { createTripNotFoundError, isRequestedMembership } from '../trips/membership.js';
import type { Trip } from '../trips/schemas.js';

const nextRevision = sql`${trips.revision} + 1`;

const getIncrementStatement = memoizeStatement((executor) => {
  // RETURNING is evaluated once the trip is locked. FOR KEY SHARE makes it skip a membership that was
  // deleted during the wait, which the statement's snapshot still shows.
  const membership = executor.select().from(memberships).where(isRequestedMembership).for('key share');

  return executor
    .update(trips)
    .set({ revision: nextRevision })
    .where(eq(trips.id, sql.placeholder('tripId')))
    .returning({ ...getTableColumns(trips), isMember: exists(membership).mapWith(Boolean) })
    .prepare('increment_trip_revision');
});

/** Returns the trip at its new revision. Other writers wait on its row lock until the transaction ends. */
export async function incrementTripRevision(transaction: Transaction, tripId: string): Promise<Trip> {
  const [trip] = await getIncrementStatement(transaction).execute({ tripId, userId: null });
  if (!trip) throw createTripNotFoundError(tripId);
  return trip;
}

/** Also checks the membership, under the lock, so a member who is being removed cannot write afterwards. */
export async function incrementMemberTripRevision(
  transaction: Transaction,
  tripId: string,
  userId: string,
): Promise<Trip> {
  const [trip] = await getIncrementStatement(transaction).execute({ tripId, userId });
  if (!trip?.isMember) throw createTripNotFoundError(tripId);
  return trip;
}

/** Increments the revision of every trip in the subquery `tripIds`. Locking in ID order prevents deadlocks. */
export async function incrementTripRevisions(transaction: Transaction, tripIds: SQLWrapper): Promise<Trip[]> {
  const lockedTripIds = transaction
    .select({ id: trips.id })
    .from(trips)
    .where(inArray(trips.id, tripIds))
    .orderBy(trips.id)
    .for('no key update');

  return transaction
    .update(trips)
    .set({ revision: nextRevision })
    .where(inArray(trips.id, lockedTripIds))
    .returning();
}

export function incrementUserTripRevisions(transaction: Transaction, userId: string): Promise<Trip[]> {
  const tripIds = transaction
    .select({ tripId: memberships.tripId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return incrementTripRevisions(transaction, tripIds);
}

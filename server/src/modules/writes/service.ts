import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { users } from '../../db/schema/users.js';
import { ApiError } from '../../errors.js';
import { runIdempotentTransaction } from './idempotency.js';
import { incrementMemberTripRevision } from './revisions.js';
import { runInTripQueue } from './tripQueue.js';
import type { TripWrite, WriteOrigin, WriteOutcome } from './types.js';

/** Wraps every write to a trip: one transaction that holds the trip's row lock and adds one revision. */
export function runTripWrite<Result>(
  database: Database,
  tripId: string,
  origin: WriteOrigin,
  performWrite: (write: TripWrite) => Promise<Result>,
): Promise<WriteOutcome<Result>> {
  const { userId, expectedCurrency } = origin;

  async function lockTripAndWrite(transaction: Transaction): Promise<WriteOutcome<Result>> {
    const trip = await incrementMemberTripRevision(transaction, tripId, userId);
    if (expectedCurrency && expectedCurrency !== trip.currency) {
      throw new ApiError(
        'currency_changed',
        `Trip-Currency (${expectedCurrency}) differs from the trip's currency (${trip.currency})`,
      );
    }

    const result = await performWrite({ transaction, userId, trip });
    return { result, tripId, revision: trip.revision };
  }

  return runInTripQueue(tripId, () => runIdempotentTransaction(database, origin, lockTripAndWrite));
}

/** Orders the user's writes that lock no trip, and refuses those that waited for the account's deletion. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw new ApiError('unauthorized', `User ${userId} was deleted`);
}

/** Wraps a write that has no trip to lock: creating a trip, or changing a private phrase. */
export function runUserWrite<Result>(
  database: Database,
  origin: WriteOrigin,
  performWrite: (transaction: Transaction) => Promise<WriteOutcome<Result>>,
): Promise<WriteOutcome<Result>> {
  return runIdempotentTransaction(database, origin, async (transaction) => {
    await lockUser(transaction, origin.userId);
    return performWrite(transaction);
  });
}

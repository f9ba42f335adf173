import { and, eq, sql } from 'drizzle-orm';
import {
  acquireAdvisoryLock,
  memoizeStatement,
  runTransaction,
  type Database,
  type Transaction,
} from '../../db/database.js';
import { writeResults } from '../../db/schema/trips.js';
import { ApiError } from '../../errors.js';
import type { WriteOrigin, WriteOutcome } from './types.js';

const getSelectStatement = memoizeStatement((executor) =>
  executor
    .select()
    .from(writeResults)
    .where(
      and(
        eq(writeResults.userId, sql.placeholder('userId')),
        eq(writeResults.idempotencyKey, sql.placeholder('key')),
      ),
    )
    .prepare('select_write_result'),
);

const getInsertStatement = memoizeStatement((executor) =>
  executor
    .insert(writeResults)
    .values({
      userId: sql.placeholder('userId'),
      idempotencyKey: sql.placeholder('key'),
      operation: sql.placeholder('operation'),
      tripId: sql.placeholder('tripId'),
      revision: sql.placeholder('revision'),
      result: sql.placeholder('result'),
    })
    .prepare('insert_write_result'),
);

/** Runs `performWrite` in a transaction, unless an outcome is stored under the origin's idempotency key. */
export function runIdempotentTransaction<Result>(
  database: Database,
  { userId, idempotency }: WriteOrigin,
  performWrite: (transaction: Transaction) => Promise<WriteOutcome<Result>>,
): Promise<WriteOutcome<Result>> {
  if (!idempotency) return runTransaction(database, performWrite);
  const { key, operation } = idempotency;

  return runTransaction(database, async (transaction) => {
    // A duplicate that arrives while the first request is running waits here for its outcome.
    await acquireAdvisoryLock(transaction, `write:${userId}:${key}`);
    const [stored] = await getSelectStatement(transaction).execute({ userId, key });

    if (!stored) {
      const outcome = await performWrite(transaction);
      await getInsertStatement(transaction).execute({ ...outcome, userId, key, operation });
      return outcome;
    }
    if (stored.operation !== operation) {
      throw new ApiError(
        'idempotency_key_reused',
        `Idempotency-Key (${key}) was used for ${stored.operation}`,
      );
    }
    // The same operation produced the stored result, so it has the same type.
    return { result: stored.result as Result, tripId: stored.tripId, revision: stored.revision };
  });
}

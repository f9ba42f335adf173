import pLimit, { type LimitFunction } from 'p-limit';

/** One write holds the trip's row lock while the next one begins its transaction. */
const CONCURRENT_WRITES_PER_TRIP = 2;

const queueByTripId = new Map<string, { runWrite: LimitFunction; writeCount: number }>();

/**
 * Lets a burst of writes to one trip wait in this process. Waiting for the row lock instead would
 * occupy every pooled connection, and so delay the requests for all other trips.
 */
export async function runInTripQueue<Result>(
  tripId: string,
  performWrite: () => Promise<Result>,
): Promise<Result> {
  const queue = queueByTripId.get(tripId) ?? { runWrite: pLimit(CONCURRENT_WRITES_PER_TRIP), writeCount: 0 };
  queueByTripId.set(tripId, queue);
  queue.writeCount += 1;
  try {
    return await queue.runWrite(performWrite);
  } finally {
    queue.writeCount -= 1;
    if (queue.writeCount === 0) queueByTripId.delete(tripId);
  }
}

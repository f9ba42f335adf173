import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { phrases } from '../../db/schema/records.js';
import { memberships } from '../../db/schema/trips.js';
import { isPrivatePhraseOf } from '../records/resources.js';
import type { Phrase } from '../records/schemas.js';
import { runTripWrite, runUserWrite } from '../writes/service.js';
import type { Write, WriteOrigin, WriteOutcome } from '../writes/types.js';

export function listPrivatePhrases(database: Database, userId: string): Promise<Phrase[]> {
  return database
    .select()
    .from(phrases)
    .where(isPrivatePhraseOf(userId))
    .orderBy(phrases.createdAt, phrases.id);
}

/** Returns null unless the phrase belongs to one of the user's trips. */
export async function findPhraseTripId(
  database: Database,
  phraseId: string,
  userId: string,
): Promise<string | null> {
  const [phrase] = await database
    .select({ tripId: phrases.tripId })
    .from(phrases)
    .innerJoin(memberships, eq(memberships.tripId, phrases.tripId))
    .where(and(eq(phrases.id, phraseId), eq(memberships.userId, userId)));
  return phrase?.tripId ?? null;
}

/** Runs a write to the trip's phrases or, if `tripId` is null, to the user's private ones. */
export function runPhraseWrite<Result>(
  database: Database,
  tripId: string | null,
  origin: WriteOrigin,
  performWrite: (write: Write) => Promise<Result>,
): Promise<WriteOutcome<Result>> {
  if (tripId) return runTripWrite(database, tripId, origin, performWrite);

  return runUserWrite(database, origin, async (transaction) => {
    const result = await performWrite({ transaction, userId: origin.userId, trip: null });
    return { result, tripId: null, revision: null };
  });
}

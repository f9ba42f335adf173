import { eq } from 'drizzle-orm';
import { runTransaction, type Database } from '../../db/database.js';
import { draftPreferences } from '../../db/schema/aiJobs.js';
import { requireMembership } from '../trips/membership.js';
import type { TripSnapshot } from '../trips/schemas.js';
import { loadSnapshot } from '../trips/snapshot.js';
import type { DraftPreferences } from './schemas.js';

export function loadMemberSnapshot(
  database: Database,
  tripId: string,
  userId: string,
): Promise<TripSnapshot> {
  return runTransaction(
    database,
    async (transaction) => {
      await requireMembership(transaction, tripId, userId);
      return loadSnapshot(transaction, tripId);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

export async function loadDraftPreferences(database: Database, tripId: string): Promise<DraftPreferences> {
  const [preferences] = await database
    .select()
    .from(draftPreferences)
    .where(eq(draftPreferences.tripId, tripId));
  return preferences ?? { interests: [], pace: 'normal', notes: '' };
}

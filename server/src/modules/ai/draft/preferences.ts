import { eq } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { draftPreferences } from '../../../db/schema/aiJobs.js';
import type { DraftPreferences } from '../schemas.js';

export async function loadDraftPreferences(database: Database, tripId: string): Promise<DraftPreferences> {
  const [preferences] = await database
    .select()
    .from(draftPreferences)
    .where(eq(draftPreferences.tripId, tripId));
  return preferences ?? { interests: [], pace: 'normal', notes: '' };
}

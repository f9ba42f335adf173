import { eq } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { aiJobs, draftPreferences } from '../../../db/schema/aiJobs.js';
import { limits } from '../../../limits.js';
import { applyChanges } from '../../records/service.js';
import { insertTrip } from '../../trips/service.js';
import { runUserWrite } from '../../writes/service.js';
import { buildCreateChange } from '../generation/records.js';
import { markJobAccepted } from '../jobs/repository.js';
import type { DraftJob, DraftResult } from '../schemas.js';

/** Creates the trip with all of the draft's records in one transaction, unless the job is already accepted. */
export async function acceptDraft(database: Database, job: DraftJob, result: DraftResult): Promise<void> {
  const { userId } = job;
  const { interests, pace, notes, dailyBudgetMinor, ...tripFields } = job.input;
  const budgetMinor =
    dailyBudgetMinor === null ? null : Math.min(dailyBudgetMinor * result.days.length, limits.amountMinor);

  await runUserWrite(database, { userId }, async (transaction) => {
    if (!(await markJobAccepted(transaction, job.id))) return { result: null, tripId: null, revision: null };

    const trip = await insertTrip(transaction, userId, {
      ...tripFields,
      id: result.tripId,
      title: result.title,
      budgetMinor,
      createdByAi: true,
    });
    await applyChanges({ transaction, userId, trip }, [
      ...result.branches.map((branch) => buildCreateChange('branches', branch)),
      ...result.options.map((option) => buildCreateChange('options', option)),
      ...result.items.map((item) => buildCreateChange('items', item)),
    ]);
    await transaction.insert(draftPreferences).values({ tripId: trip.id, interests, pace, notes });
    await transaction.update(aiJobs).set({ tripId: trip.id }).where(eq(aiJobs.id, job.id));
    return { result: null, tripId: trip.id, revision: trip.revision };
  });
}

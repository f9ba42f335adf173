import { sql } from 'drizzle-orm';
import { acquireAdvisoryLock, runTransaction, type Database } from '../../../db/database.js';
import { aiJobs } from '../../../db/schema/aiJobs.js';
import { ApiError } from '../../../errors.js';
import { enqueueJob } from '../../../jobs/queue.js';
import type { AiJob } from '../schemas.js';
import { failOverdueJobs } from './finishJob.js';
import { consumeQuota } from './quota.js';
import { findJob, narrowJob } from './repository.js';

export const timeoutMsByMode: Record<AiJob['mode'], number> = {
  fast: 30_000,
  alternative: 60_000,
  quality: 15 * 60_000,
};

/** A quality draft starts again if its worker shuts down. */
const QUALITY_DRAFT_ATTEMPTS = 3;
const DEADLINE_CHECK_DELAY_MS = 1_000;

type NewJob = Pick<AiJob, 'id' | 'userId' | 'tripId' | 'mode' | 'input'>;

/** Stores a job within the user's limits. Returns undefined if the user already has a job with its ID. */
export async function createJob(database: Database, newJob: NewJob): Promise<AiJob | undefined> {
  const { id, userId, mode } = newJob;
  const timeoutMs = timeoutMsByMode[mode];
  await failOverdueJobs(database, userId);

  return runTransaction(database, async (transaction) => {
    await acquireAdvisoryLock(transaction, `ai-jobs:${userId}`);
    if (await findJob(transaction, userId, id)) return undefined;
    await consumeQuota(transaction, userId);

    const [row] = await transaction
      .insert(aiJobs)
      .values({
        ...newJob,
        status: mode === 'quality' ? 'queued' : 'running',
        deadlineAt: sql`now() + ${timeoutMs} * interval '1 millisecond'`,
      })
      .onConflictDoNothing()
      .returning();
    if (!row) throw new ApiError('id_in_use', `id (${id}) already names a job`);

    if (mode === 'quality') {
      await enqueueJob(
        transaction,
        'runQualityDraft',
        { jobId: id },
        { maxAttempts: QUALITY_DRAFT_ATTEMPTS },
      );
      await enqueueJob(
        transaction,
        'failOverdueAiJobs',
        { userId },
        { delayMs: timeoutMs + DEADLINE_CHECK_DELAY_MS },
      );
    }
    return narrowJob(row);
  });
}

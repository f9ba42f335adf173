import { and, eq, lte, sql } from 'drizzle-orm';
import { runTransaction, type Database } from '../../../db/database.js';
import { aiJobs } from '../../../db/schema/aiJobs.js';
import { notifyUser } from '../../notifications/delivery.js';
import type { AiJobError, AlternativeResult, DraftResult } from '../schemas.js';
import { isUnfinished, updateUnfinishedJob } from './repository.js';

export type JobResult = DraftResult | AlternativeResult;
type JobOutcome = { status: 'done'; result: JobResult } | { status: 'failed'; error: AiJobError };

/** Stores the outcome and, for a quality draft, notifies its user. A job ends only once. */
export async function finishJob(database: Database, jobId: string, outcome: JobOutcome): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const job = await updateUnfinishedJob(transaction, jobId, outcome);
    if (job?.mode !== 'quality') return;

    const isDone = outcome.status === 'done';
    await notifyUser(transaction, {
      userId: job.userId,
      type: isDone ? 'draft_ready' : 'draft_failed',
      targetType: 'aiJob',
      targetId: job.id,
      summary: `Your draft for ${job.input.destination} ${isDone ? 'is ready' : 'failed – try again'}`,
    });
  });
}

/** Fails the user's jobs that are past their deadline, which happens when the process running one dies. */
export async function failOverdueJobs(database: Database, userId: string): Promise<void> {
  const overdueJobs = await database
    .select({ id: aiJobs.id })
    .from(aiJobs)
    .where(and(eq(aiJobs.userId, userId), isUnfinished, lte(aiJobs.deadlineAt, sql`now()`)));
  for (const { id } of overdueJobs) await finishJob(database, id, { status: 'failed', error: 'timeout' });
}

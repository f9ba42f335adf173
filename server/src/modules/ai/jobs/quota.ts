import { and, eq, gt, sql } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../../db/database.js';
import { aiJobs, aiRequests } from '../../../db/schema/aiJobs.js';
import { ApiError } from '../../../errors.js';
import { limits } from '../../../limits.js';
import { isUnfinished } from './repository.js';

export const isInQuotaPeriod = gt(aiRequests.createdAt, sql`now() - interval '24 hours'`);

export async function getRemainingRequestCount(executor: QueryExecutor, userId: string): Promise<number> {
  const requestCount = await executor.$count(aiRequests, and(eq(aiRequests.userId, userId), isInQuotaPeriod));
  return Math.max(0, limits.dailyAiRequestsPerUser - requestCount);
}

/** Counts one request, or throws if a limit is reached. The caller serializes a user's requests. */
export async function consumeQuota(transaction: Transaction, userId: string): Promise<void> {
  if ((await getRemainingRequestCount(transaction, userId)) === 0) {
    throw new ApiError(
      'ai_daily_limit',
      `A user can make ${limits.dailyAiRequestsPerUser} AI requests in 24 hours`,
    );
  }
  const runningJobCount = await transaction.$count(aiJobs, and(eq(aiJobs.userId, userId), isUnfinished));
  if (runningJobCount >= limits.runningAiJobsPerUser) {
    throw new ApiError('too_many_ai_jobs', `A user can run ${limits.runningAiJobsPerUser} AI jobs at once`);
  }
  await transaction.insert(aiRequests).values({ userId });
}

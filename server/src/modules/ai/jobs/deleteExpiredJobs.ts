import { lt, not, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { aiJobs, aiRequests } from '../../../db/schema/aiJobs.js';
import { isInQuotaPeriod } from './quota.js';

export async function deleteExpiredAiJobs(database: Database): Promise<void> {
  await database.delete(aiJobs).where(lt(aiJobs.createdAt, sql`now() - interval '30 days'`));
  await database.delete(aiRequests).where(not(isInQuotaPeriod));
}

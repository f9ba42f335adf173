import { sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';

/** Far longer than any job runs, except a quality draft. Drafts have a worker and a deadline of their own. */
const MAX_LOCK_DURATION = '10 minutes';

/**
 * Frees the jobs whose outcome was not stored because of a crash or a PostgreSQL outage, which
 * graphile-worker does only after 4 hours. It can unlock only all jobs of a worker, so a worker
 * that also holds a recent lock is left for the next run.
 */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_by is not null and task_identifier <> 'runQualityDraft'
      group by locked_by
      having max(locked_at) < now() - ${MAX_LOCK_DURATION}::interval
    ))`);
}

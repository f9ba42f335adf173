import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import type { AppDependencies } from '../../src/app.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';

/** Runs every queued job once, without waiting for its delay or back-off. */
export async function runQueuedJobs(dependencies: AppDependencies): Promise<void> {
  await dependencies.database.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())`,
  );
  await runOnce(createWorkerOptions(dependencies));
}

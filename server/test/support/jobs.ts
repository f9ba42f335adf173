import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { vi } from 'vitest';
import type { AppDependencies } from '../../src/app.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';

async function areJobsUnlocked({ database }: AppDependencies): Promise<boolean> {
  const { rows } = await database.execute(
    sql`select 1 from graphile_worker.jobs where locked_at is not null`,
  );
  return rows.length === 0;
}

/** Runs every queued job once, without waiting for its delay or back-off. */
export async function runQueuedJobs(dependencies: AppDependencies): Promise<void> {
  await dependencies.database.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())`,
  );
  await runOnce(createWorkerOptions(dependencies));
  // runOnce can resolve before a job's outcome is stored, and a locked job cannot be rescheduled.
  await vi.waitUntil(() => areJobsUnlocked(dependencies), { timeout: 10_000 });
}

import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.js';

/** The payload of every background job, by job name. Payloads hold IDs, never users' text. */
export interface JobPayloads {
  deleteExpiredData: object;
  runQualityDraft: { jobId: string };
  failOverdueAiJobs: { userId: string };
  sendPush: { notificationId: string };
  deletePhotoFiles: { photos: { tripId: string; id: string; uploadId: string }[] };
}

interface JobOptions {
  delayMs?: number;
  /** A job whose handler throws is retried with exponential back-off. */
  maxAttempts?: number;
}

/** Adds a job. Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  executor: QueryExecutor,
  name: Name,
  payload: JobPayloads[Name],
  { delayMs = 0, maxAttempts = 25 }: JobOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)},
      run_at := now() + ${delayMs} * interval '1 millisecond',
      max_attempts := ${maxAttempts}
    )`);
}

import { and, desc, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import { currentInstant } from '../../../db/columns.js';
import type { QueryExecutor, Transaction } from '../../../db/database.js';
import { aiJobs } from '../../../db/schema/aiJobs.js';
import { ApiError } from '../../../errors.js';
import type { AiJob, AiJobSummary } from '../schemas.js';

type JobRow = typeof aiJobs.$inferSelect;

export const isUnfinished = inArray(aiJobs.status, ['queued', 'running']);

/** The column types cannot express that `mode` determines the types of `input` and `result`. */
export function narrowJob(row: JobRow): AiJob {
  return row as AiJob;
}

export function isJobFinished({ status }: AiJobSummary): boolean {
  return status === 'done' || status === 'failed';
}

function createJobNotFoundError(jobId: string): ApiError {
  return new ApiError('ai_job_not_found', `jobId (${jobId}) names no job of this user`);
}

export async function findJob(
  executor: QueryExecutor,
  userId: string,
  jobId: string,
): Promise<AiJob | undefined> {
  const [row] = await executor
    .select()
    .from(aiJobs)
    .where(and(eq(aiJobs.id, jobId), eq(aiJobs.userId, userId)));
  return row && narrowJob(row);
}

export async function requireJob(executor: QueryExecutor, userId: string, jobId: string): Promise<AiJob> {
  const job = await findJob(executor, userId, jobId);
  if (!job) throw createJobNotFoundError(jobId);
  return job;
}

export async function selectUnacceptedJobs(executor: QueryExecutor, userId: string): Promise<AiJobSummary[]> {
  const { result, ...summaryColumns } = getTableColumns(aiJobs);
  const rows = await executor
    .select(summaryColumns)
    .from(aiJobs)
    .where(and(eq(aiJobs.userId, userId), isNull(aiJobs.acceptedAt)))
    .orderBy(desc(aiJobs.createdAt));
  return rows.map((row) => narrowJob({ ...row, result: null }));
}

/** Returns undefined, and changes nothing, if the job has ended or was cancelled. */
export async function updateUnfinishedJob(
  executor: QueryExecutor,
  jobId: string,
  fields: Partial<Pick<JobRow, 'status' | 'progress' | 'result' | 'error'>>,
): Promise<AiJob | undefined> {
  const [row] = await executor
    .update(aiJobs)
    .set(fields)
    .where(and(eq(aiJobs.id, jobId), isUnfinished))
    .returning();
  return row && narrowJob(row);
}

/** Returns false if the job was accepted or discarded first. Its row lock orders concurrent accepts. */
export async function markJobAccepted(transaction: Transaction, jobId: string): Promise<boolean> {
  const { rowCount } = await transaction
    .update(aiJobs)
    .set({ acceptedAt: currentInstant })
    .where(and(eq(aiJobs.id, jobId), isNull(aiJobs.acceptedAt)));
  return rowCount === 1;
}

/** Cancels or discards a job. Whichever process runs it stops when it finds the row gone. */
export async function deleteJob(executor: QueryExecutor, userId: string, jobId: string): Promise<void> {
  const { rowCount } = await executor
    .delete(aiJobs)
    .where(and(eq(aiJobs.id, jobId), eq(aiJobs.userId, userId)));
  if (rowCount === 0) throw createJobNotFoundError(jobId);
}

import { setTimeout as sleep } from 'node:timers/promises';
import { ModelError } from '../../../adapters/itineraryModel.js';
import { WebSearchError } from '../../../adapters/webSearch.js';
import { requireModel, type AiDependencies } from '../dependencies.js';
import { DeadlineError, runGeneration, type GenerationContext } from '../generation/context.js';
import { InvalidReplyError } from '../generation/violations.js';
import type { AiJob, AiJobError, AiJobProgress } from '../schemas.js';
import { finishJob, type JobResult } from './finishJob.js';
import { updateUnfinishedJob } from './repository.js';

const PROGRESS_INTERVAL_MS = 400;

function getJobError(error: unknown): AiJobError {
  if (error instanceof DeadlineError) return 'timeout';
  if (error instanceof ModelError) return error.code;
  if (error instanceof WebSearchError) return 'search_unavailable';
  if (error instanceof InvalidReplyError) {
    const missesGoal = error.rules.includes('alternative_type') || error.rules.includes('duplicate_option');
    return missesGoal ? 'no_alternative_found' : 'invalid_reply';
  }
  return 'internal_error';
}

/**
 * Stores the latest progress at intervals until `controller` aborts. The same statement detects that
 * any process has cancelled or failed the job, and then aborts `controller`.
 */
async function syncProgress(
  { database, logger }: AiDependencies,
  jobId: string,
  getProgress: () => AiJobProgress | null,
  controller: AbortController,
): Promise<void> {
  await sleep(PROGRESS_INTERVAL_MS);
  while (!controller.signal.aborted) {
    try {
      if (!(await updateUnfinishedJob(database, jobId, { progress: getProgress() }))) controller.abort();
    } catch (error) {
      logger.warn({ err: error, jobId }, 'AI job progress was not stored');
    }
    await sleep(PROGRESS_INTERVAL_MS);
  }
}

/**
 * Runs `generate` until the job's deadline, and stores its result or failure. If `shutdownSignal` aborts,
 * it rejects and leaves the job unfinished, for another worker to run.
 */
export async function runJob(
  dependencies: AiDependencies,
  job: AiJob,
  generate: (context: GenerationContext) => Promise<JobResult>,
  shutdownSignal?: AbortSignal,
): Promise<void> {
  const { database, logger } = dependencies;
  const controller = new AbortController();
  let latestProgress: AiJobProgress | null = null;
  void syncProgress(dependencies, job.id, () => latestProgress, controller);

  try {
    const result = await runGeneration(
      {
        model: requireModel(dependencies),
        tier: job.mode === 'quality' ? 'quality' : 'fast',
        signal: shutdownSignal ? AbortSignal.any([controller.signal, shutdownSignal]) : controller.signal,
        reportProgress: (progress) => (latestProgress = progress),
        reportAttempt: ({ violations, ...attempt }) =>
          logger.debug(
            { jobId: job.id, ...attempt, rules: violations.map(({ rule }) => rule) },
            'AI reply validated',
          ),
      },
      Date.parse(job.deadlineAt) - Date.now(),
      generate,
    );
    await finishJob(database, job.id, { status: 'done', result });
  } catch (error) {
    if (controller.signal.aborted) return;
    if (shutdownSignal?.aborted) throw error;
    logger.error({ err: error, jobId: job.id }, 'AI job failed');
    await finishJob(database, job.id, { status: 'failed', error: getJobError(error) });
  } finally {
    controller.abort();
  }
}

import { run, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { AppDependencies } from '../app.js';
import { createJobHandlers } from './handlers.js';
import { unlockAbandonedJobs } from './unlockAbandonedJobs.js';
import { createWorkerLogger } from './workerLogger.js';

const CONCURRENT_DRAFTS = 10;
const CONCURRENT_OTHER_JOBS = 4;
// Daily at 03:00 UTC, in one process. `fill` makes up for a run that was missed while all were stopped.
const CRONTAB = '0 3 * * * deleteExpiredData ?fill=1d&max=3';
const UNLOCK_INTERVAL_MS = 60_000;

export interface Worker {
  stop(): Promise<void>;
}

export function createWorkerOptions(dependencies: AppDependencies): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    // enqueueJob guarantees the payload types, which graphile-worker declares as unknown.
    taskList: createJobHandlers(dependencies) as TaskList,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
  };
}

/** Runs jobs in this process until `stop` is called. Any number of processes can share the queue. */
export async function startWorker(dependencies: AppDependencies): Promise<Worker> {
  const { database, logger } = dependencies;
  const { taskList = {}, ...options } = createWorkerOptions(dependencies);
  const { runQualityDraft, ...otherTasks } = taskList;

  // A draft occupies its slot for minutes, so drafts have a runner of their own and cannot delay other jobs.
  const runners = [
    await run({
      ...options,
      taskList: { runQualityDraft },
      concurrency: CONCURRENT_DRAFTS,
      parsedCronItems: [],
    }),
    await run({ ...options, taskList: otherTasks, concurrency: CONCURRENT_OTHER_JOBS, crontab: CRONTAB }),
  ];

  // Not a cron job, because its own lock would make its worker look busy.
  const unlockTimer = setInterval(() => {
    unlockAbandonedJobs(database).catch((error) => logger.warn({ err: error }, 'Jobs were not unlocked'));
  }, UNLOCK_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(unlockTimer);
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}

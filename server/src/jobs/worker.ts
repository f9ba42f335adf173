import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { AppDependencies } from '../app.js';
import { createJobHandlers } from './handlers.js';
import { createWorkerLogger } from './workerLogger.js';

const CONCURRENT_JOBS = 10;
// Daily at 03:00 UTC, in one process. `fill` makes up for a run that was missed while all were stopped.
const CRONTAB = '0 3 * * * deleteExpiredData ?fill=1d&max=3';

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
export function startWorker(dependencies: AppDependencies): Promise<Runner> {
  return run({ ...createWorkerOptions(dependencies), concurrency: CONCURRENT_JOBS, crontab: CRONTAB });
}

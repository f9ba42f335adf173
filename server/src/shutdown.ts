import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { Database } from './db/database.js';
import type { Worker } from './jobs/worker.js';
import { timeoutMsByMode } from './modules/ai/jobs/createJob.js';

// The slowest request is an AI alternative.
const SHUTDOWN_TIMEOUT_MS = timeoutMsByMode.alternative + 10_000;

/** On a signal or an uncaught exception, lets running requests and jobs finish and then exits. */
export function registerShutdown(app: FastifyInstance, worker: Worker, database: Database): void {
  // graphile-worker does not await the query that records a job's result, so a PostgreSQL outage during
  // a job causes an unhandled rejection. The server must outlive the outage.
  process.on('unhandledRejection', (error) => app.log.error({ err: error }, 'Unhandled rejection'));

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: app.log, skip: ['unhandledRejection'] },
    async ({ signal, err }) => {
      app.log[err ? 'error' : 'info']({ signal, err }, 'Shutting down');
      // Otherwise a connection that is busy now stays open after its response, and blocks the exit.
      app.server.keepAliveTimeout = 1;
      await Promise.all([app.close(), worker.stop()]);
      await database.$client.end();
    },
  );
}

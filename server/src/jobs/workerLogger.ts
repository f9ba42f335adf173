import type { FastifyBaseLogger } from 'fastify';
import { Logger } from 'graphile-worker';

/** Forwards only errors, and omits graphile-worker's own text, which quotes unsanitized error messages. */
export function createWorkerLogger(logger?: FastifyBaseLogger): Logger {
  return new Logger(() => (level, _message, meta) => {
    if (level !== 'error') return;
    const job = meta?.job as { task_identifier: string } | undefined;
    logger?.error({ err: meta?.error, jobName: job?.task_identifier }, 'Background job failed');
  });
}

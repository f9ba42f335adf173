import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  message?: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

const EMAIL_PATTERN = /[^\s<>@]+@[^\s<>@]+/g;

/**
 * Logs an allowlist of properties, because errors carry user data: Drizzle's message lists the query's
 * parameters, PostgreSQL's `detail` holds the row, and an SMTP reply quotes the recipient.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };

  const message = error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message;
  return {
    type: error.constructor.name,
    message: message.slice(0, 1000).replace(EMAIL_PATTERN, '[email]'),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route pattern, because a URL can hold an invite code or a search query. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

/** Creates a JSON logger that writes to `destination`, or to standard output. Log errors as `{ err }`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}

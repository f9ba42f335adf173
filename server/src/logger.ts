import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { APIError } from 'openai';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  message?: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

const EMAIL_PATTERN = /[^\s<>@]+@[^\s<>@]+/g;
const MAX_MESSAGE_LENGTH = 1_000;
const DATA_EXCEPTION_SQLSTATE_CLASS = '22';

/** Removes the user data that libraries and other servers quote in their error messages. */
function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS)) {
    return 'Data exception';
  }
  if (error instanceof APIError && error.status) {
    return `The model server responded with status ${error.status}`;
  }
  return error.message.replace(EMAIL_PATTERN, '[email]');
}

/** Logs an allowlist of properties, because others hold user data: PostgreSQL's `detail` is the whole row. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };

  return {
    type: error.constructor.name,
    message: getSafeMessage(error).slice(0, MAX_MESSAGE_LENGTH),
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

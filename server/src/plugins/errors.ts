import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { fastifyPlugin } from 'fastify-plugin';
import { translateQueryError } from '../db/errors.js';
import { ApiError, ValidationError, type ErrorCode } from '../errors.js';

const errorCodeByFrameworkStatus: Record<number, ErrorCode> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function translateError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof DrizzleQueryError) return translateQueryError(error);

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return new ValidationError(field, `${field}: ${issue.message}`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(errorCodeByFrameworkStatus[error.statusCode] ?? 'bad_request', error.message);
  }
  return undefined;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } =
    translateError(error) ?? new ApiError('internal_error', `Request ${request.id} failed unexpectedly`);

  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  // Fastify would close the connection, and a client that is still sending would see only a network error.
  if (code === 'payload_too_large') reply.removeHeader('connection');
  reply
    .status(statusCode)
    .type('application/json')
    .send({ code, message, ...details });
}

/** Answers every failure as `{ code, message }`. */
export const errorsPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('route_not_found', `No route matches ${request.method} ${request.url}`);
  });
});

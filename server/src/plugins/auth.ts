import type { FastifyRequest } from 'fastify';
import { fastifyPlugin } from 'fastify-plugin';
import type { Database } from '../db/database.js';
import { ApiError } from '../errors.js';
import { authenticateToken, type SessionUser } from '../modules/auth/sessions.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Routes require a bearer token unless this is true. */
    isPublic?: boolean;
  }

  interface FastifyRequest {
    optionalUser: SessionUser | null;
    /** The signed-in user. Reading it without a valid token throws `unauthorized`. */
    readonly user: SessionUser;
  }
}

function requireUser(request: FastifyRequest): SessionUser {
  if (!request.optionalUser) {
    throw new ApiError('unauthorized', 'The Authorization header must hold a valid bearer token');
  }
  return request.optionalUser;
}

export const authPlugin = fastifyPlugin<{ database: Database }>(async (app, { database }) => {
  app.decorateRequest('optionalUser', null);
  app.decorateRequest('user', {
    getter() {
      return requireUser(this);
    },
  });

  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) request.optionalUser = await authenticateToken(database, token);
  });

  // A later hook than the rate limiter's, so that requests with a bad token are counted too.
  app.addHook('preParsing', async (request) => {
    if (!request.routeOptions.config.isPublic && !request.is404) requireUser(request);
  });
});

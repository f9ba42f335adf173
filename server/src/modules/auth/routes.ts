import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Mailer } from '../../adapters/mailer.js';
import type { Database } from '../../db/database.js';
import { noContentSchema } from '../../schemas/responseFields.js';
import { requestCodeSchema, sessionSchema, verifyCodeSchema } from './schemas.js';
import { sendSignInCode, verifySignInCode } from './service.js';
import { deleteSession } from './sessions.js';

interface AuthDependencies {
  database: Database;
  mailer: Mailer;
}

export const authRoutes: FastifyPluginAsyncZod<AuthDependencies> = async (app, { database, mailer }) => {
  app.post(
    '/auth/request-code',
    {
      config: { isPublic: true },
      schema: { operationId: 'requestCode', body: requestCodeSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await sendSignInCode(database, mailer, {
        email: request.body.email,
        ipAddress: normalizeIP(request.ip),
      });
      reply.status(204);
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { isPublic: true },
      schema: { operationId: 'verifyCode', body: verifyCodeSchema, response: { 200: sessionSchema } },
    },
    (request) => verifySignInCode(database, request.body),
  );

  app.post(
    '/auth/sign-out',
    { schema: { operationId: 'signOut', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteSession(database, request.user.sessionId);
      reply.status(204);
    },
  );
};

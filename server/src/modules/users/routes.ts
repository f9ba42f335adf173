import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../../db/database.js';
import { noContentSchema } from '../../schemas/responseFields.js';
import { deleteAccount } from './deleteAccount.js';
import { updateUserSchema, userSchema } from './schemas.js';
import { updateUser } from './service.js';

export const userRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (app, { database }) => {
  app.get(
    '/me',
    { schema: { operationId: 'getUser', response: { 200: userSchema } } },
    (request) => request.user,
  );

  app.patch(
    '/me',
    { schema: { operationId: 'updateUser', body: updateUserSchema, response: { 200: userSchema } } },
    (request) => updateUser(database, request.user, request.body),
  );

  app.delete(
    '/me',
    { schema: { operationId: 'deleteAccount', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteAccount(database, request.user);
      reply.status(204);
    },
  );
};

import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../../db/database.js';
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
};

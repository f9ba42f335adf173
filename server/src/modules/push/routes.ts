import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { noContentSchema } from '../../schemas/responseFields.js';
import { setPushToken } from './service.js';

const pushTokenSchema = z.object({
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'must be an APNs device token or an FCM registration token'),
});

export const pushRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (app, { database }) => {
  app.put(
    '/me/push-token',
    { schema: { operationId: 'setPushToken', body: pushTokenSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await setPushToken(database, request.user, request.body.token);
      reply.status(204);
    },
  );
};

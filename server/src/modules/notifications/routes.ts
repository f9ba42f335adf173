import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../../db/database.js';
import { pageQuerySchema } from '../../schemas/pagination.js';
import { noContentSchema } from '../../schemas/responseFields.js';
import { notificationPageSchema, notificationParamsSchema } from './schemas.js';
import { listNotifications, markNotificationsRead } from './service.js';

export const notificationRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (
  app,
  { database },
) => {
  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    (request) => listNotifications(database, request.user.id, request.query),
  );

  app.post(
    '/notifications/read',
    { schema: { operationId: 'markAllNotificationsRead', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await markNotificationsRead(database, request.user.id);
      reply.status(204);
    },
  );

  app.post(
    '/notifications/:notificationId/read',
    {
      schema: {
        operationId: 'markNotificationRead',
        params: notificationParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await markNotificationsRead(database, request.user.id, request.params.notificationId);
      reply.status(204);
    },
  );
};

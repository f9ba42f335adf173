import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../../db/database.js';
import { idSchema } from '../../schemas/fields.js';
import { noContentSchema } from '../../schemas/responseFields.js';
import { tripParamsSchema } from '../trips/schemas.js';
import { handleTripWrite, writeHeadersSchema } from '../writes/http.js';
import { leaveTrip, removeMember } from './service.js';

const memberParamsSchema = tripParamsSchema.extend({
  userId: idSchema.describe('The caller’s own ID leaves the trip.'),
});

export const memberRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (app, { database }) => {
  app.delete(
    '/trips/:tripId/members/:userId',
    {
      schema: {
        operationId: 'removeMember',
        params: memberParamsSchema,
        headers: writeHeadersSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const memberId = request.params.userId;
      await handleTripWrite(database, request, reply, (write) =>
        memberId === write.userId ? leaveTrip(write) : removeMember(write, memberId),
      );
      reply.status(204);
    },
  );
};

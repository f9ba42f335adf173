import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../../db/database.js';
import { noContentSchema } from '../../schemas/responseFields.js';
import { handleTripWrite, writeHeadersSchema } from '../writes/http.js';
import { setVoteSchema, voteParamsSchema, voteSchema } from './schemas.js';
import { deleteVote, setVote } from './service.js';

export const voteRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (app, { database }) => {
  app.put(
    '/trips/:tripId/branches/:branchId/vote',
    {
      schema: {
        operationId: 'setVote',
        params: voteParamsSchema,
        headers: writeHeadersSchema,
        body: setVoteSchema,
        response: { 200: voteSchema },
      },
    },
    (request, reply) =>
      handleTripWrite(database, request, reply, (write) =>
        setVote(write, request.params.branchId, request.body.optionId),
      ),
  );

  app.delete(
    '/trips/:tripId/branches/:branchId/vote',
    {
      schema: {
        operationId: 'deleteVote',
        params: voteParamsSchema,
        headers: writeHeadersSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await handleTripWrite(database, request, reply, (write) => deleteVote(write, request.params.branchId));
      reply.status(204);
    },
  );
};

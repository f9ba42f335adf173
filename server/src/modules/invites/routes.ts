import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Config } from '../../config.js';
import type { Database } from '../../db/database.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { tripParamsSchema, tripSchema } from '../trips/schemas.js';
import { handleTripWrite, setRevisionHeader, writeHeadersSchema } from '../writes/http.js';
import { acceptInvite } from './acceptInvite.js';
import { inviteParamsSchema, inviteSchema, type Invite, type StoredInvite } from './schemas.js';
import { createInvite, listOwnInvites } from './service.js';

interface InviteDependencies {
  config: Pick<Config, 'publicUrl'>;
  database: Database;
}

export const inviteRoutes: FastifyPluginAsyncZod<InviteDependencies> = async (app, { config, database }) => {
  function addUrl(invite: StoredInvite): Invite {
    return { ...invite, url: `${config.publicUrl}/join/${invite.code}` };
  }

  app.get(
    '/trips/:tripId/invites',
    {
      schema: {
        operationId: 'listOwnInvites',
        params: tripParamsSchema,
        response: { 200: createPageSchema(inviteSchema) },
      },
    },
    async (request) => {
      const ownInvites = await listOwnInvites(database, request.params.tripId, request.user);
      return { data: ownInvites.map(addUrl), nextCursor: null };
    },
  );

  app.post(
    '/trips/:tripId/invites',
    {
      schema: {
        operationId: 'createInvite',
        params: tripParamsSchema,
        headers: writeHeadersSchema,
        response: { 201: inviteSchema },
      },
    },
    async (request, reply) => {
      const invite = await handleTripWrite(database, request, reply.status(201), (write) =>
        createInvite(write, request.user.platform),
      );
      return addUrl(invite);
    },
  );

  app.post(
    '/invites/:code/accept',
    { schema: { operationId: 'acceptInvite', params: inviteParamsSchema, response: { 200: tripSchema } } },
    async (request, reply) => {
      const trip = await acceptInvite(database, request.user, request.params.code);
      setRevisionHeader(reply, trip);
      return trip;
    },
  );
};

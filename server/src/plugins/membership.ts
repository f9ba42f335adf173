import { fastifyPlugin } from 'fastify-plugin';
import type { Database } from '../db/database.js';
import { requireMembership, type Membership } from '../modules/trips/membership.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route with a `:tripId` parameter. */
    membership: Membership;
  }
}

/** Refuses non-members on every route with a `:tripId` parameter, before the body is read. */
export const membershipPlugin = fastifyPlugin<{ database: Database }>(async (app, { database }) => {
  app.decorateRequest('membership');

  app.addHook<{ Params: { tripId?: string } }>('preParsing', async (request) => {
    const { tripId } = request.params;
    if (tripId !== undefined) request.membership = await requireMembership(database, tripId, request.user.id);
  });
});

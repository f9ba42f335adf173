import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { noContentSchema } from '../../schemas/responseFields.js';
import { getWriteOrigin, handleTripWrite, setRevisionHeader, writeHeadersSchema } from '../writes/http.js';
import { runTripWrite } from '../writes/service.js';
import { changeTripCurrency } from './changeCurrency.js';
import {
  changeCurrencySchema,
  createTripSchema,
  shiftDatesSchema,
  tripParamsSchema,
  tripSchema,
  tripSnapshotSchema,
  tripSummarySchema,
  updateTripSchema,
} from './schemas.js';
import { createTrip, deleteTrip, listTrips, updateTrip } from './service.js';
import { shiftTripDates } from './shiftDates.js';
import { createSnapshotCache } from './snapshotCache.js';

const tripUpdateRouteSchema = {
  params: tripParamsSchema,
  headers: writeHeadersSchema,
  response: { 200: tripSchema },
};

function formatEtag(revision: number): string {
  return `"${revision}"`;
}

export const tripRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (app, { database }) => {
  const snapshotCache = createSnapshotCache(database);

  app.get(
    '/trips',
    { schema: { operationId: 'listTrips', response: { 200: createPageSchema(tripSummarySchema) } } },
    async (request) => ({ data: await listTrips(database, request.user.id), nextCursor: null }),
  );

  app.post(
    '/trips',
    {
      schema: {
        operationId: 'createTrip',
        headers: writeHeadersSchema,
        body: createTripSchema,
        response: { 201: tripSchema },
      },
    },
    async (request, reply) => {
      const outcome = await createTrip(database, getWriteOrigin(request), request.body);
      setRevisionHeader(reply, outcome);
      return reply.status(201).send(outcome.result);
    },
  );

  app.get<{ Reply: Buffer | undefined }>(
    '/trips/:tripId',
    {
      schema: {
        operationId: 'getTripSnapshot',
        params: tripParamsSchema,
        response: {
          200: tripSnapshotSchema,
          304: z.undefined().describe('If-None-Match names the current revision'),
        },
      },
    },
    async (request, reply) => {
      const currentEtag = formatEtag(request.membership.tripRevision);
      if (request.headers['if-none-match']?.includes(currentEtag)) {
        return reply.status(304).header('ETag', currentEtag).send(undefined);
      }

      const { revision, json } = await snapshotCache.getSnapshot(request.membership);
      return reply.header('ETag', formatEtag(revision)).type('application/json; charset=utf-8').send(json);
    },
  );

  app.patch(
    '/trips/:tripId',
    { schema: { ...tripUpdateRouteSchema, operationId: 'updateTrip', body: updateTripSchema } },
    (request, reply) => handleTripWrite(database, request, reply, (write) => updateTrip(write, request.body)),
  );

  app.post(
    '/trips/:tripId/shift-dates',
    { schema: { ...tripUpdateRouteSchema, operationId: 'shiftTripDates', body: shiftDatesSchema } },
    (request, reply) =>
      handleTripWrite(database, request, reply, (write) => shiftTripDates(write, request.body)),
  );

  app.post(
    '/trips/:tripId/change-currency',
    { schema: { ...tripUpdateRouteSchema, operationId: 'changeTripCurrency', body: changeCurrencySchema } },
    (request, reply) =>
      handleTripWrite(database, request, reply, (write) => changeTripCurrency(write, request.body.currency)),
  );

  app.delete(
    '/trips/:tripId',
    { schema: { operationId: 'deleteTrip', params: tripParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      // No idempotency key: stored outcomes are deleted with the trip, so a repeat gets trip_not_found.
      const outcome = await runTripWrite(
        database,
        request.params.tripId,
        { userId: request.user.id },
        deleteTrip,
      );
      setRevisionHeader(reply, outcome);
      reply.status(204);
    },
  );
};

import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { idSchema } from '../../schemas/fields.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { noContentSchema } from '../../schemas/responseFields.js';
import { baseVersionSchema } from '../records/inputSchemas.js';
import { resources } from '../records/resources.js';
import { applyBatch, saveRecord } from '../records/service.js';
import { getWriteOrigin, setRevisionHeader, writeHeadersSchema } from '../writes/http.js';
import { findPhraseTripId, listPrivatePhrases, runPhraseWrite } from './service.js';

const { recordSchema, createSchema, updateSchema } = resources.phrases;
const phraseParamsSchema = z.object({ id: idSchema });

export const phraseRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (app, { database }) => {
  app.get(
    '/phrases',
    { schema: { operationId: 'listPrivatePhrases', response: { 200: createPageSchema(recordSchema) } } },
    async (request) => ({ data: await listPrivatePhrases(database, request.user.id), nextCursor: null }),
  );

  app.post(
    '/phrases',
    {
      schema: {
        operationId: 'createPhrase',
        headers: writeHeadersSchema,
        body: createSchema.extend({ id: idSchema, tripId: idSchema.nullish() }),
        response: { 201: recordSchema },
      },
    },
    async (request, reply) => {
      const { id, tripId = null, ...fields } = request.body;
      const outcome = await runPhraseWrite(database, tripId, getWriteOrigin(request), (write) =>
        saveRecord(write, { resource: 'phrases', action: 'create', id, fields }),
      );
      setRevisionHeader(reply, outcome);
      return reply.status(201).send(outcome.result);
    },
  );

  app.patch(
    '/phrases/:id',
    {
      schema: {
        operationId: 'updatePhrase',
        params: phraseParamsSchema,
        headers: writeHeadersSchema,
        body: updateSchema.extend(baseVersionSchema.shape),
        response: { 200: recordSchema },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { updatedAt, ...fields } = request.body;
      const tripId = await findPhraseTripId(database, id, request.user.id);
      const outcome = await runPhraseWrite(database, tripId, getWriteOrigin(request), (write) =>
        saveRecord(write, { resource: 'phrases', action: 'update', id, updatedAt, fields }),
      );
      setRevisionHeader(reply, outcome);
      return outcome.result;
    },
  );

  app.delete(
    '/phrases/:id',
    {
      schema: {
        operationId: 'deletePhrase',
        params: phraseParamsSchema,
        headers: writeHeadersSchema,
        querystring: baseVersionSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { updatedAt } = request.query;
      const tripId = await findPhraseTripId(database, id, request.user.id);
      const outcome = await runPhraseWrite(database, tripId, getWriteOrigin(request), (write) =>
        applyBatch(write, [{ resource: 'phrases', action: 'delete', id, updatedAt }]),
      );
      setRevisionHeader(reply, outcome);
      reply.status(204);
    },
  );
};

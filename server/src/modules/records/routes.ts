import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../../db/database.js';
import { idSchema } from '../../schemas/fields.js';
import { noContentSchema } from '../../schemas/responseFields.js';
import { tripParamsSchema } from '../trips/schemas.js';
import { handleTripWrite, writeHeadersSchema } from '../writes/http.js';
import { batchResultSchema, batchSchema } from './changes.js';
import { baseVersionSchema } from './inputSchemas.js';
import { resources, type ResourceName } from './resources.js';
import { applyBatch, saveRecord } from './service.js';

interface ResourceRoute {
  resource: ResourceName;
  path: string;
}

// Phrases can be private, so they have routes of their own.
const routedResources: ResourceRoute[] = [
  { resource: 'items', path: '/trips/:tripId/items' },
  { resource: 'branches', path: '/trips/:tripId/branches' },
  { resource: 'options', path: '/trips/:tripId/options' },
  { resource: 'costLines', path: '/trips/:tripId/cost-lines' },
  { resource: 'todos', path: '/trips/:tripId/todos' },
  { resource: 'albumEntries', path: '/trips/:tripId/album-entries' },
  { resource: 'comments', path: '/trips/:tripId/comments' },
];

const recordParamsSchema = tripParamsSchema.extend({ recordId: idSchema });

/** Create, update and delete for one resource. Each is a batch of one change. */
const resourceRoutes: FastifyPluginAsyncZod<ResourceRoute & { database: Database }> = async (
  app,
  { database, resource, path },
) => {
  const { recordSchema, createSchema, updateSchema } = resources[resource];
  const recordName = recordSchema.meta()?.id;

  app.post(
    path,
    {
      schema: {
        operationId: `create${recordName}`,
        params: tripParamsSchema,
        headers: writeHeadersSchema,
        body: createSchema.extend({ id: idSchema }),
        response: { 201: recordSchema },
      },
    },
    (request, reply) => {
      const { id, ...fields } = request.body;
      return handleTripWrite(database, request, reply.status(201), (write) =>
        saveRecord(write, { resource, action: 'create', id, fields }),
      );
    },
  );

  app.patch(
    `${path}/:recordId`,
    {
      schema: {
        operationId: `update${recordName}`,
        params: recordParamsSchema,
        headers: writeHeadersSchema,
        body: updateSchema.extend(baseVersionSchema.shape),
        response: { 200: recordSchema },
      },
    },
    (request, reply) => {
      const { updatedAt, ...fields } = request.body;
      return handleTripWrite(database, request, reply, (write) =>
        saveRecord(write, { resource, action: 'update', id: request.params.recordId, updatedAt, fields }),
      );
    },
  );

  app.delete(
    `${path}/:recordId`,
    {
      schema: {
        operationId: `delete${recordName}`,
        params: recordParamsSchema,
        headers: writeHeadersSchema,
        querystring: baseVersionSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { updatedAt } = request.query;
      await handleTripWrite(database, request, reply, (write) =>
        applyBatch(write, [{ resource, action: 'delete', id: request.params.recordId, updatedAt }]),
      );
      reply.status(204);
    },
  );
};

export const recordRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (app, { database }) => {
  for (const route of routedResources) await app.register(resourceRoutes, { ...route, database });

  app.post(
    '/trips/:tripId/batch',
    {
      schema: {
        operationId: 'applyBatch',
        params: tripParamsSchema,
        headers: writeHeadersSchema,
        body: batchSchema,
        response: { 200: batchResultSchema },
      },
    },
    (request, reply) =>
      handleTripWrite(database, request, reply, (write) => applyBatch(write, request.body.changes)),
  );
};

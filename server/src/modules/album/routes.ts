import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../../db/database.js';
import { idSchema } from '../../schemas/fields.js';
import { createPageSchema, pageQuerySchema } from '../../schemas/pagination.js';
import { albumEntrySchema, commentSchema } from '../records/schemas.js';
import { tripParamsSchema } from '../trips/schemas.js';
import { listAlbumEntries, listComments } from './service.js';

/** Reads what the snapshot leaves out. The records module writes album entries and comments. */
export const albumRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (app, { database }) => {
  app.get(
    '/trips/:tripId/album-entries',
    {
      schema: {
        operationId: 'listAlbumEntries',
        params: tripParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(albumEntrySchema) },
      },
    },
    (request) => listAlbumEntries(database, request.params.tripId, request.query),
  );

  app.get(
    '/trips/:tripId/comments',
    {
      schema: {
        operationId: 'listComments',
        params: tripParamsSchema,
        querystring: pageQuerySchema.extend({ entryId: idSchema.optional() }),
        response: { 200: createPageSchema(commentSchema) },
      },
    },
    (request) => listComments(database, request.params.tripId, request.query),
  );
};

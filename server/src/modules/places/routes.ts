import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../schemas/pagination.js';
import type { PlaceSearch } from './placeSearch.js';
import { placeQuerySchema, placeSchema } from './schemas.js';

export const placeRoutes: FastifyPluginAsyncZod<{ placeSearch: PlaceSearch }> = async (
  app,
  { placeSearch },
) => {
  app.get(
    '/places',
    {
      schema: {
        operationId: 'searchPlaces',
        querystring: placeQuerySchema,
        response: { 200: createPageSchema(placeSchema) },
      },
    },
    async (request) => {
      const { query, lat, lon } = request.query;
      const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
      return { data: await placeSearch.searchPlaces(query, near), nextCursor: null };
    },
  );
};

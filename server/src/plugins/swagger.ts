import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { fastifyPlugin } from 'fastify-plugin';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { errorResponseSchema } from '../schemas/errorResponse.js';

/** Adds what all routes share: the error response and, on public routes, the absence of a token. */
const describeRoute: SwaggerTransform = (document) =>
  jsonSchemaTransform({
    ...document,
    schema: {
      ...document.schema,
      security: document.route.config?.isPublic ? [] : undefined,
      response: Object.assign({ default: errorResponseSchema }, document.schema?.response),
    },
  });

/** Collects the route schemas for `npm run generate:openapi`. */
export const swaggerPlugin = fastifyPlugin(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Branchline API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
});

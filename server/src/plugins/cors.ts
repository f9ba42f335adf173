import cors from '@fastify/cors';
import { fastifyPlugin } from 'fastify-plugin';

const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

/** Allows any origin, which is safe because the only credential is a bearer token, never a cookie. */
export const corsPlugin = fastifyPlugin(async (app) => {
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After', 'Trip-Revision', 'X-Request-Id'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
});

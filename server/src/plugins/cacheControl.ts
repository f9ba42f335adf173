import { fastifyPlugin } from 'fastify-plugin';

/** Keeps responses out of HTTP caches, which outlive a sign-out. A route can set its own header. */
export const cacheControlPlugin = fastifyPlugin(async (app) => {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
});

import { fastifyPlugin } from 'fastify-plugin';

/** Logs one line per request, under the ID that the response carries in X-Request-Id. */
export const requestLogPlugin = fastifyPlugin(async (app) => {
  app.addHook('onRequest', async (request, reply) => {
    reply.header('X-Request-Id', request.id);
  });

  app.addHook('onResponse', async (request, reply) => {
    request.log.info(
      { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
      'Request completed',
    );
  });
});

import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { fastifyPlugin } from 'fastify-plugin';

/** The general limit, counted per process. The sign-in limits are counted in PostgreSQL. */
export const rateLimitPlugin = fastifyPlugin<{ rateLimitPerMinute: number }>(
  async (app, { rateLimitPerMinute }) => {
    await app.register(rateLimit, {
      max: rateLimitPerMinute,
      timeWindow: '1 minute',
      keyGenerator: (request) => request.optionalUser?.id ?? normalizeIP(request.ip),
    });
  },
);

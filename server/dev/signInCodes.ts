import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Mailer } from '../src/adapters/mailer.js';
import { ApiError } from '../src/errors.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const lastCodeByEmail = new Map<string, string | undefined>();

/** Prints each code in place of sending it. */
export const consoleMailer: Mailer = {
  async sendMail({ to, text }) {
    const code = text.match(/\d{6}/)?.[0];
    lastCodeByEmail.set(to, code);
    console.log(`Sign-in code for ${to}: ${code}`);
  },
};

/** Lets the browser preview and the end-to-end tests sign in through the real routes. */
export const signInCodeRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/dev/sign-in-code',
    { config: { isPublic: true }, schema: { querystring: z.object({ email: z.string().toLowerCase() }) } },
    async (request) => {
      // A web page from elsewhere also connects from loopback, through the developer's browser.
      const origin = request.headers.origin ?? `http://${request.host}`;
      if (!LOOPBACK_ADDRESSES.includes(request.ip) || !LOOPBACK_ORIGIN_PATTERN.test(origin)) {
        throw new ApiError('forbidden', `Address (${request.ip}) and origin (${origin}) must be loopback`);
      }

      const code = lastCodeByEmail.get(request.query.email);
      if (!code) throw new ApiError('record_not_found', `No code was sent to ${request.query.email}`);
      return { code };
    },
  );
};

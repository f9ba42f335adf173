import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { AiPush } from './adapters/aiPush.js';
import type { ItineraryModel } from './adapters/itineraryModel.js';
import type { Mailer } from './adapters/mailer.js';
import type { PhotoStorage } from './adapters/photoStorage.js';
import type { WebSearch } from './adapters/webSearch.js';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import { limits } from './limits.js';
import { aiRoutes } from './modules/ai/routes.js';
import { albumRoutes } from './modules/album/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { inviteLinkRoutes } from './modules/invites/linkRoutes.js';
import { inviteRoutes } from './modules/invites/routes.js';
import { memberRoutes } from './modules/members/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { photoRoutes } from './modules/photos/routes.js';
import { phraseRoutes } from './modules/phrases/routes.js';
import type { PlaceSearch } from './modules/places/placeSearch.js';
import { placeRoutes } from './modules/places/routes.js';
import { pushRoutes } from './modules/push/routes.js';
import { recordRoutes } from './modules/records/routes.js';
import { tripRoutes } from './modules/trips/routes.js';
import { userRoutes } from './modules/users/routes.js';
import { voteRoutes } from './modules/votes/routes.js';
import { authPlugin } from './plugins/auth.js';
import { cacheControlPlugin } from './plugins/cacheControl.js';
import { corsPlugin } from './plugins/cors.js';
import { errorsPlugin, sendError } from './plugins/errors.js';
import { membershipPlugin } from './plugins/membership.js';
import { rateLimitPlugin } from './plugins/rateLimit.js';
import { requestLogPlugin } from './plugins/requestLog.js';
import { swaggerPlugin } from './plugins/swagger.js';
import { zodPlugin } from './plugins/zod.js';

/** How long a client may take to send a request. It ends a stalled upload, which holds memory. */
const REQUEST_TIMEOUT_MS = 180_000;

/** What the entry point constructs and owns. */
export interface AppDependencies {
  config: Pick<Config, 'publicUrl' | 'appLinks' | 'rateLimitPerMinute' | 'trustedProxies'>;
  logger: FastifyBaseLogger;
  database: Database;
  mailer: Mailer;
  itineraryModel: ItineraryModel | null;
  webSearch: WebSearch | null;
  photoStorage: PhotoStorage;
  /** Null leaves notifications in the in-app list only. */
  push: AiPush | null;
  placeSearch: PlaceSearch;
}

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { config, logger } = dependencies;
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: limits.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    frameworkErrors: sendError,
  });

  await app.register(zodPlugin);
  await app.register(errorsPlugin);
  await app.register(requestLogPlugin);
  await app.register(swaggerPlugin);
  await app.register(helmet);
  await app.register(corsPlugin);
  await app.register(cacheControlPlugin);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(authPlugin, dependencies);
  await app.register(rateLimitPlugin, config);
  await app.register(membershipPlugin, dependencies);

  await app.register(healthRoutes, dependencies);
  await app.register(authRoutes, dependencies);
  await app.register(userRoutes, dependencies);
  await app.register(tripRoutes, dependencies);
  await app.register(recordRoutes, dependencies);
  await app.register(voteRoutes, dependencies);
  await app.register(phraseRoutes, dependencies);
  await app.register(albumRoutes, dependencies);
  await app.register(aiRoutes, dependencies);
  await app.register(photoRoutes, dependencies);
  await app.register(memberRoutes, dependencies);
  await app.register(inviteRoutes, dependencies);
  await app.register(inviteLinkRoutes, dependencies);
  await app.register(notificationRoutes, dependencies);
  await app.register(pushRoutes, dependencies);
  await app.register(placeRoutes, dependencies);

  return app;
}

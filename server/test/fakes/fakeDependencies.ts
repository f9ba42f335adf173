import { createFakeAiPush } from '../../dev/fakeAiPush.js';
import type { AppDependencies } from '../../src/app.js';
import type { Database } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { createFakeItineraryModel } from './fakeItineraryModel.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakePhotoStorage } from './fakePhotoStorage.js';
import { createFakePlaceSearch } from './fakePlaceSearch.js';
import { createFakeWebSearch } from './fakeWebSearch.js';

export const testConfig: AppDependencies['config'] = {
  publicUrl: 'https://branchline.example',
  rateLimitPerMinute: 1_000_000,
  trustedProxies: [],
  appLinks: { appleTeamId: 'ABCDE12345', androidCertificateFingerprints: ['AB:CD'] },
};

/** Returns a fake for every dependency but the database. Set LOG_LEVEL to see the server's log. */
export function createFakeDependencies(database: Database) {
  return {
    config: testConfig,
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    database,
    mailer: createFakeMailer(),
    itineraryModel: createFakeItineraryModel(),
    webSearch: createFakeWebSearch(),
    photoStorage: createFakePhotoStorage(),
    push: createFakeAiPush(),
    placeSearch: createFakePlaceSearch(),
  } satisfies AppDependencies;
}

import { fileURLToPath } from 'node:url';
import { createPhotoStorage } from '../src/adapters/createPhotoStorage.js';
import { buildApp, type AppDependencies } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { connectDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { startWorker } from '../src/jobs/worker.js';
import { createLogger } from '../src/logger.js';
import { createDatabasePlaceSearch } from '../src/modules/places/databasePlaceSearch.js';
import { importPlaces } from '../src/modules/places/import/importPlaces.js';
import { registerShutdown } from '../src/shutdown.js';
import { createFakeAiPush } from './fakeAiPush.js';
import { ensureDevDatabase, recreateE2eDatabase } from './postgres.js';
import { createDevAi } from './sampleAi/createDevAi.js';
import { seedDatabase } from './sampleData/seedDatabase.js';
import { sampleUsers } from './sampleData/users.js';
import { consoleMailer, signInCodeRoutes } from './signInCodes.js';

const databaseUrl = process.argv.includes('--e2e') ? await recreateE2eDatabase() : await ensureDevDatabase();
const config = loadConfig({
  PUBLIC_URL: `http://localhost:${process.env.PORT || 3000}`,
  PHOTO_DIRECTORY: fileURLToPath(new URL('../.data/photos', import.meta.url)),
  LOG_LEVEL: 'warn',
  ...process.env,
  DATABASE_URL: databaseUrl,
});
const logger = createLogger(config.logLevel);

const database = connectDatabase(config.databaseUrl, logger);
await migrateDatabase(database);
await importPlaces(database);

const dependencies: AppDependencies = {
  config,
  logger,
  database,
  mailer: consoleMailer,
  placeSearch: createDatabasePlaceSearch(database),
  ...createDevAi(config),
  photoStorage: await createPhotoStorage(config.photoStorage),
  push: createFakeAiPush(({ title, body }) => console.log(`Push notification: ${title}: ${body}`)),
};
await seedDatabase(dependencies);

const worker = await startWorker(dependencies);
const app = await buildApp(dependencies);
await app.register(signInCodeRoutes);

registerShutdown(app, worker, database);

const address = await app.listen({ host: config.host, port: config.port });
const { Mia, Jonas, Sora, Noor } = sampleUsers;
console.log(`Branchline API: ${address}`);
console.log(
  `Test logins: ${Mia.email} (owner), ${Jonas.email} and ${Sora.email} (members), ${Noor.email} (no trips)`,
);
console.log('Sign-in codes are printed here.');

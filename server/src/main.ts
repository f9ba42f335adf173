import { createChatCompletionsModel } from './adapters/chatCompletionsModel.js';
import { createPhotoStorage } from './adapters/createPhotoStorage.js';
import { createGorushPush } from './adapters/gorushPush.js';
import { createSearxngSearch } from './adapters/searxngSearch.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { buildApp, type AppDependencies } from './app.js';
import { loadConfig, loadMailConfig } from './config.js';
import { connectDatabase } from './db/database.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';
import { createDatabasePlaceSearch } from './modules/places/databasePlaceSearch.js';
import { registerShutdown } from './shutdown.js';

const config = loadConfig(process.env);
const logger = createLogger(config.logLevel);
const database = connectDatabase(config.databaseUrl, logger);

const dependencies: AppDependencies = {
  config,
  logger,
  database,
  mailer: createSmtpMailer(loadMailConfig(process.env)),
  placeSearch: createDatabasePlaceSearch(database),
  itineraryModel: config.ai ? createChatCompletionsModel(config.ai) : null,
  webSearch: config.searchBaseUrl ? createSearxngSearch(config.searchBaseUrl) : null,
  photoStorage: await createPhotoStorage(config.photoStorage),
  push: config.pushGatewayUrl ? createGorushPush(config.pushGatewayUrl) : null,
};
const worker = await startWorker(dependencies);
const app = await buildApp(dependencies);

registerShutdown(app, worker, database);

await app.listen({ host: config.host, port: config.port });

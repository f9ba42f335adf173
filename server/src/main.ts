import closeWithGrace from 'close-with-grace';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { buildApp } from './app.js';
import { loadConfig, loadMailConfig } from './config.js';
import { connectDatabase } from './db/database.js';
import { createLogger } from './logger.js';

// Longer than the slowest request, a fast AI draft.
const SHUTDOWN_TIMEOUT_MS = 40_000;

const config = loadConfig(process.env);
const logger = createLogger(config.logLevel);
const database = connectDatabase(config.databaseUrl, logger);

const app = await buildApp({
  config,
  logger,
  database,
  mailer: createSmtpMailer(loadMailConfig(process.env)),
});

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
  logger[err ? 'error' : 'info']({ signal, err }, 'Shutting down');
  await app.close();
  await database.$client.end();
});

await app.listen({ host: config.host, port: config.port });

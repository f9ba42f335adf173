import { loadDatabaseUrl } from './config.js';
import { connectDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrations.js';
import { createLogger } from './logger.js';

const logger = createLogger('info');
const database = connectDatabase(loadDatabaseUrl(process.env), logger);

try {
  await migrateDatabase(database);
  logger.info('Database is up to date');
} finally {
  await database.$client.end();
}

import { loadDatabaseUrl } from './config.js';
import { connectDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrations.js';
import { createLogger } from './logger.js';
import { importPlaces } from './modules/places/import/importPlaces.js';

const logger = createLogger('info');
const database = connectDatabase(loadDatabaseUrl(process.env), logger);

try {
  await migrateDatabase(database);
  if (await importPlaces(database)) logger.info('Imported the place list');
  logger.info('Database is up to date');
} finally {
  await database.$client.end();
}

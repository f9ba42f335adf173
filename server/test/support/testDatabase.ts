import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { createDatabase, getDatabaseUrl } from '../../dev/postgres.js';

/** Returns the URL of a new, empty, migrated database. It is dropped when the test run ends. */
export async function createTestDatabase(): Promise<string> {
  const templateName = inject('templateDatabaseName');
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabase(name, templateName);
  return getDatabaseUrl(name);
}

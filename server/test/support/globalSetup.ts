import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase, getDatabaseUrl, listDatabaseNames } from '../../dev/postgres.js';
import { connectDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrations.js';

declare module 'vitest' {
  export interface ProvidedContext {
    /** The migrated database that test files clone. Its name is the prefix of every clone's name. */
    templateDatabaseName: string;
  }
}

export async function setup(project: TestProject) {
  const templateName = `branchline_test_${randomBytes(4).toString('hex')}`;
  project.provide('templateDatabaseName', templateName);

  await createDatabase(templateName);
  const database = connectDatabase(getDatabaseUrl(templateName));
  await migrateDatabase(database);
  await database.$client.end();

  return async () => {
    const names = await listDatabaseNames();
    await Promise.all(names.filter((name) => name.startsWith(templateName)).map(dropDatabase));
  };
}

import pg from 'pg';

export const devDatabaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/branchline_dev';

/** Returns the URL of another database on the server that `devDatabaseUrl` names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function queryMaintenanceDatabase<Row extends pg.QueryResultRow>(query: string): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(query)).rows;
  } finally {
    await client.end();
  }
}

export async function listDatabaseNames(): Promise<string[]> {
  const rows = await queryMaintenanceDatabase<{ name: string }>('select datname as name from pg_database');
  return rows.map(({ name }) => name);
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await queryMaintenanceDatabase(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await queryMaintenanceDatabase(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

/** Returns `devDatabaseUrl` after creating its database if that is missing, or exits with a one-line reason. */
export async function ensureDevDatabase(): Promise<string> {
  const { host, pathname } = new URL(devDatabaseUrl);
  const name = decodeURIComponent(pathname.slice(1));
  try {
    if (!(await listDatabaseNames()).includes(name)) await createDatabase(name);
    return devDatabaseUrl;
  } catch (error) {
    // When every address of a host name refuses, Node's AggregateError has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`Cannot use PostgreSQL at ${host} (${message || code}). Start it, or set DATABASE_URL.`);
    process.exit(1);
  }
}

/** Returns the URL of an empty database for the Playwright tests. */
export async function recreateE2eDatabase(): Promise<string> {
  const name = 'branchline_e2e';
  await dropDatabase(name);
  await createDatabase(name);
  return getDatabaseUrl(name);
}

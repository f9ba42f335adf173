import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { createUnavailableError } from './errors.js';

/** Runs each query on any pooled connection. */
export type Database = NodePgDatabase & { $client: pg.Pool };
/** Runs every query on one connection, inside the transaction that `runTransaction` opened. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
export type QueryExecutor = Database | Transaction;

const CASING = 'snake_case';

export function connectDatabase(databaseUrl: string, logger?: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    // Each of the two job runners holds one connection for LISTEN.
    max: 12,
    connectionTimeoutMillis: 10_000,
    // Releases the row locks of a process that stops responding inside a transaction.
    idle_in_transaction_session_timeout: 60_000,
    // Instants are read as UTC text. An `options` parameter in `databaseUrl` would replace startup options.
    onConnect: (client) => client.query("set time zone 'UTC'; set datestyle = 'ISO'"),
  });

  // A dropped connection emits 'error' on its client and, if it was idle, on the pool too. Either event
  // ends the process unless it has a listener. The pool opens a replacement on demand.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger?.warn({ err: error }, 'PostgreSQL connection lost'));
  });
  pool.on('error', () => undefined);

  return drizzle({ client: pool, casing: CASING });
}

const executorByClient = new WeakMap<pg.PoolClient, Transaction>();

/**
 * Commits if `callback` resolves and rolls back if it rejects. Use it in place of
 * `database.transaction`, which leaks its pooled connection when BEGIN fails.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw createUnavailableError(cause);
  });
  const executor = executorByClient.get(client) ?? drizzle({ client, casing: CASING });
  executorByClient.set(client, executor);
  try {
    return await executor.transaction(() => callback(executor), config);
  } finally {
    client.release();
  }
}

/** Runs `callback` in a read-only transaction whose queries all see the same committed state. */
export function runReadTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, callback, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}

const getLockStatement = memoizeStatement((executor) =>
  executor
    .select({ isLocked: sql`true` })
    .from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder('name')}, 0))`)
    .prepare('acquire_advisory_lock'),
);

/** Waits for an exclusive lock on `name`, and holds it until the transaction ends. */
export async function acquireAdvisoryLock(transaction: Transaction, name: string): Promise<void> {
  await getLockStatement(transaction).execute({ name });
}

/** Memoizes a prepared statement per executor. On hot paths, building SQL costs more than running it. */
export function memoizeStatement<Statement>(
  prepareStatement: (executor: QueryExecutor) => Statement,
): (executor: QueryExecutor) => Statement {
  const statementByExecutor = new WeakMap<QueryExecutor, Statement>();
  return (executor) => {
    const statement = statementByExecutor.get(executor) ?? prepareStatement(executor);
    statementByExecutor.set(executor, statement);
    return statement;
  };
}

/** Returns the row of a query that always yields one, such as INSERT … RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

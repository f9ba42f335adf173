import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Returns the version columns of an update. `updatedAt` increases even within one millisecond. */
export function getNextVersion(
  table: { updatedAt: PgColumn },
  userId: string | SQL,
): { updatedAt: SQL; updatedBy: string | SQL } {
  return {
    updatedAt: sql`greatest(clock_timestamp(), ${table.updatedAt} + interval '1 millisecond')`,
    updatedBy: userId,
  };
}

export function isStaleVersion(updatedAt: string, storedRecord: { updatedAt: string }): boolean {
  return Date.parse(updatedAt) !== Date.parse(storedRecord.updatedAt);
}

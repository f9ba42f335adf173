import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database.js';

export function sendConcurrently<Response>(count: number, sendRequest: (index: number) => Promise<Response>) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

/** Returns how many responses have each status, such as `{ 200: 1, 409: 3 }`. */
export function countStatuses(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Resolves once a query waits for a lock in `database`. */
export async function waitForBlockedQuery(database: Database) {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => database.$count(sql`pg_stat_activity`, isBlocked)).toBeGreaterThan(0);
}

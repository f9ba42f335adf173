import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../dev/postgres.js';
import { connectDatabase } from '../src/db/database.js';
import { trips } from '../src/db/schema/trips.js';

it('reads instants as UTC even if DATABASE_URL sets another time zone', async () => {
  const databaseUrl = new URL(getDatabaseUrl('postgres'));
  databaseUrl.searchParams.set('options', '-c TimeZone=Asia/Tokyo');
  const database = connectDatabase(databaseUrl.href);
  onTestFinished(() => database.$client.end());

  const rows = await database
    .select({ createdAt: sql`created_at`.mapWith(trips.createdAt) })
    .from(sql`(select timestamptz '2027-04-05T08:25:00Z' as created_at) as sample`);

  expect(rows).toEqual([{ createdAt: '2027-04-05T08:25:00.000Z' }]);
});

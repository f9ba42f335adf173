import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import {
  memoizeStatement,
  runReadTransaction,
  type Database,
  type QueryExecutor,
} from '../../db/database.js';
import { listFields, toJsonArray, toJsonObject } from '../../db/json.js';
import { branches, costLines, items, options, phrases, todos } from '../../db/schema/records.js';
import { memberships, trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { votes } from '../../db/schema/votes.js';
import { resources, type ResourceName } from '../records/resources.js';
import { voteSchema } from '../votes/schemas.js';
import { isVotedOption } from '../votes/service.js';
import { createTripNotFoundError, requireMembership } from './membership.js';
import { memberSchema, tripSchema, type TripSnapshot } from './schemas.js';

const tripIdPlaceholder = sql.placeholder('tripId');

const tripJson = toJsonObject(sql`select ${listFields(tripSchema, getTableColumns(trips))}`);

const membersJson = toJsonArray(sql`
  select ${listFields(memberSchema, { ...getTableColumns(memberships), displayName: users.displayName })}
  from ${memberships} join ${users} on ${users.id} = ${memberships.userId}
  where ${memberships.tripId} = ${tripIdPlaceholder}
  order by ${memberships.joinedAt}, ${memberships.userId}`);

// The join omits the votes for deleted options.
const votesJson = toJsonArray(sql`
  select ${listFields(voteSchema, getTableColumns(votes))}
  from ${votes} join ${options} on ${isVotedOption}
  where ${votes.tripId} = ${tripIdPlaceholder}
  order by ${votes.branchId}, ${votes.userId}`);

function buildRecordsJson(resource: ResourceName, ...sortColumns: PgColumn[]): SQL {
  const { table, recordSchema } = resources[resource];
  return toJsonArray(sql`
    select ${listFields(recordSchema, getTableColumns(table))}
    from ${table}
    where ${table.tripId} = ${tripIdPlaceholder}
    order by ${sql.join([...sortColumns, table.id], sql`, `)}`);
}

const snapshotJson = toJsonObject(sql`
  select
    ${tripJson} as "trip",
    ${membersJson} as "members",
    ${buildRecordsJson('items', items.day, items.sortIndex)} as "items",
    ${buildRecordsJson('branches', branches.day, branches.sortIndex)} as "branches",
    ${buildRecordsJson('options', options.sortIndex)} as "options",
    ${votesJson} as "votes",
    ${buildRecordsJson('costLines', costLines.createdAt)} as "costLines",
    ${buildRecordsJson('todos', todos.createdAt)} as "todos",
    ${buildRecordsJson('phrases', phrases.createdAt)} as "phrases"`);

// One statement sees one state of the trip. PostgreSQL builds the JSON, because mapping and serializing
// thousands of rows would block the event loop.
const getSnapshotStatement = memoizeStatement((executor) =>
  executor
    .select({ revision: trips.revision, json: sql<string>`${snapshotJson}::text` })
    .from(trips)
    .where(eq(trips.id, tripIdPlaceholder))
    .prepare('select_snapshot'),
);

/** `json` is a serialized `TripSnapshot`. */
export async function loadSnapshotJson(
  executor: QueryExecutor,
  tripId: string,
): Promise<{ revision: number; json: string }> {
  const [row] = await getSnapshotStatement(executor).execute({ tripId });
  if (!row) throw createTripNotFoundError(tripId);
  return row;
}

export async function loadSnapshot(executor: QueryExecutor, tripId: string): Promise<TripSnapshot> {
  return JSON.parse((await loadSnapshotJson(executor, tripId)).json);
}

export function loadMemberSnapshot(
  database: Database,
  tripId: string,
  userId: string,
): Promise<TripSnapshot> {
  return runReadTransaction(database, async (transaction) => {
    await requireMembership(transaction, tripId, userId);
    return loadSnapshot(transaction, tripId);
  });
}

import { eq, getTableColumns } from 'drizzle-orm';
import { runReadTransaction, type Database, type Transaction } from '../../db/database.js';
import { branches, costLines, items, options, phrases, todos } from '../../db/schema/records.js';
import { memberships, trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { listVotes } from '../votes/service.js';
import { createTripNotFoundError, requireMembership } from './membership.js';
import type { Member, TripSnapshot } from './schemas.js';

function listMembers(transaction: Transaction, tripId: string): Promise<Member[]> {
  return transaction
    .select({ ...getTableColumns(memberships), displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.tripId, tripId))
    .orderBy(memberships.joinedAt, memberships.userId);
}

/** The result is consistent if `transaction` is repeatable read or holds the trip's row lock. */
export async function loadSnapshot(transaction: Transaction, tripId: string): Promise<TripSnapshot> {
  const [trip] = await transaction.select().from(trips).where(eq(trips.id, tripId));
  if (!trip) throw createTripNotFoundError(tripId);

  return {
    trip,
    members: await listMembers(transaction, tripId),
    items: await transaction
      .select()
      .from(items)
      .where(eq(items.tripId, tripId))
      .orderBy(items.day, items.sortIndex, items.id),
    branches: await transaction
      .select()
      .from(branches)
      .where(eq(branches.tripId, tripId))
      .orderBy(branches.day, branches.sortIndex, branches.id),
    options: await transaction
      .select()
      .from(options)
      .where(eq(options.tripId, tripId))
      .orderBy(options.sortIndex, options.id),
    votes: await listVotes(transaction, tripId),
    costLines: await transaction
      .select()
      .from(costLines)
      .where(eq(costLines.tripId, tripId))
      .orderBy(costLines.createdAt, costLines.id),
    todos: await transaction
      .select()
      .from(todos)
      .where(eq(todos.tripId, tripId))
      .orderBy(todos.createdAt, todos.id),
    phrases: await transaction
      .select()
      .from(phrases)
      .where(eq(phrases.tripId, tripId))
      .orderBy(phrases.createdAt, phrases.id),
  };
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

import { eq } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database } from '../../db/database.js';
import { users } from '../../db/schema/users.js';
import { incrementUserTripRevisions } from '../writes/revisions.js';
import { lockUser } from '../writes/service.js';
import type { UpdateUserInput, User } from './schemas.js';

export async function updateUser(database: Database, user: User, fields: UpdateUserInput): Promise<User> {
  if (Object.keys(fields).length === 0) return user;

  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, user.id);
    const rows = await transaction.update(users).set(fields).where(eq(users.id, user.id)).returning();
    // Snapshots hold the members' names.
    if (fields.displayName !== undefined) await incrementUserTripRevisions(transaction, user.id);
    return getOnlyRow(rows);
  });
}

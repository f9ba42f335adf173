import { and, eq, ne, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { runTransaction, type Database, type Transaction } from '../../db/database.js';
import { photos } from '../../db/schema/photos.js';
import { albumEntries, comments, phrases } from '../../db/schema/records.js';
import { memberships, trips } from '../../db/schema/trips.js';
import { signInCodes, users } from '../../db/schema/users.js';
import { deleteAuthorPhotos } from '../photos/deletion.js';
import { isPrivatePhraseOf, resources } from '../records/resources.js';
import type { Trip } from '../trips/schemas.js';
import { deleteTrip } from '../trips/service.js';
import { incrementTripRevisions } from '../writes/revisions.js';
import { lockUser } from '../writes/service.js';
import type { TripWrite } from '../writes/types.js';
import type { User } from './schemas.js';

/** The trip column and the user column of every row that deleting a user deletes or changes. */
const userReferences: [tripId: PgColumn, userId: PgColumn][] = [
  [trips.id, trips.updatedBy],
  [memberships.tripId, memberships.userId],
  [phrases.tripId, phrases.userId],
  [photos.tripId, photos.authorId],
  [albumEntries.tripId, albumEntries.authorId],
  [comments.tripId, comments.authorId],
  ...Object.values(resources).map(({ table }): [PgColumn, PgColumn] => [table.tripId, table.updatedBy]),
];

/** Includes the trips that the user has left but contributed to. */
function lockAffectedTrips(transaction: Transaction, userId: string): Promise<Trip[]> {
  const tripIdQueries = userReferences.map(
    ([tripColumn, userColumn]) =>
      sql`select ${tripColumn} from ${tripColumn.table} where ${eq(userColumn, userId)}`,
  );
  return incrementTripRevisions(transaction, sql`(${sql.join(tripIdQueries, sql` union `)})`);
}

/** Passes the trip to its longest-standing other member, or deletes it if there is none. */
async function transferOrDeleteTrip(write: TripWrite): Promise<void> {
  const { transaction, userId, trip } = write;
  const isInTrip = eq(memberships.tripId, trip.id);

  const [successor] = await transaction
    .select()
    .from(memberships)
    .where(and(isInTrip, ne(memberships.userId, userId)))
    .orderBy(memberships.joinedAt, memberships.userId)
    .limit(1);
  if (!successor) return deleteTrip(write);

  await transaction
    .update(memberships)
    .set({ role: 'owner' })
    .where(and(isInTrip, eq(memberships.userId, successor.userId)));
  await transaction.update(trips).set({ ownerId: successor.userId }).where(eq(trips.id, trip.id));
}

export async function deleteAccount(database: Database, user: User): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await lockUser(transaction, user.id);
    for (const trip of await lockAffectedTrips(transaction, user.id)) {
      if (trip.ownerId === user.id) await transferOrDeleteTrip({ transaction, userId: user.id, trip });
    }

    await deleteAuthorPhotos(transaction, user.id);
    await transaction.delete(phrases).where(isPrivatePhraseOf(user.id));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    // Cascades to sessions, push tokens, memberships, votes, album entries, comments, invites and AI jobs.
    await transaction.delete(users).where(eq(users.id, user.id));
  });
}

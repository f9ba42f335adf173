import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias, type PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { getOnlyRow, memoizeStatement, type Database, type Transaction } from '../../db/database.js';
import { photos } from '../../db/schema/photos.js';
import { memberships, trips } from '../../db/schema/trips.js';
import { ApiError, ValidationError } from '../../errors.js';
import { limits } from '../../limits.js';
import { notifyMembers } from '../notifications/delivery.js';
import { deletePhotos } from '../photos/deletion.js';
import { assertNoForeignPhotos } from '../photos/references.js';
import { runUserWrite } from '../writes/service.js';
import type { TripWrite, WriteOrigin, WriteOutcome } from '../writes/types.js';
import { getNextVersion, isStaleVersion } from '../writes/versions.js';
import { assertTripOwner } from './membership.js';
import {
  tripSchema,
  type CreateTripInput,
  type Trip,
  type TripSummary,
  type UpdateTripInput,
} from './schemas.js';

const ownMemberships = alias(memberships, 'own_memberships');

const getListStatement = memoizeStatement((executor) =>
  executor
    .select({
      ...getTableColumns(trips),
      memberCount: executor.$count(memberships, eq(memberships.tripId, trips.id)),
    })
    .from(trips)
    .innerJoin(ownMemberships, eq(ownMemberships.tripId, trips.id))
    .where(eq(ownMemberships.userId, sql.placeholder('userId')))
    .orderBy(trips.startDate, trips.id)
    .prepare('list_trips'),
);

export function listTrips(database: Database, userId: string): Promise<TripSummary[]> {
  return getListStatement(database).execute({ userId });
}

/** Inserts a trip with its owner as the only member. */
export async function insertTrip(
  transaction: Transaction,
  ownerId: string,
  fields: CreateTripInput & { createdByAi?: boolean },
): Promise<Trip> {
  if ((await transaction.$count(trips, eq(trips.ownerId, ownerId))) >= limits.ownedTripsPerUser) {
    throw new ApiError('too_many_trips', `A user can own at most ${limits.ownedTripsPerUser} trips`);
  }
  if (fields.coverPhotoId) await assertNoForeignPhotos(transaction, fields.id, [fields.coverPhotoId]);

  const [trip] = await transaction
    .insert(trips)
    .values({ ...fields, ownerId, updatedBy: ownerId })
    .onConflictDoNothing()
    .returning();
  if (!trip) throw new ApiError('id_in_use', `id (${fields.id}) already names a trip`);

  await transaction.insert(memberships).values({ tripId: trip.id, userId: ownerId, role: 'owner' });
  return trip;
}

export function createTrip(
  database: Database,
  origin: WriteOrigin,
  input: CreateTripInput,
): Promise<WriteOutcome<Trip>> {
  return runUserWrite(database, origin, async (transaction) => {
    const trip = await insertTrip(transaction, origin.userId, input);
    return { result: trip, tripId: trip.id, revision: trip.revision };
  });
}

export async function setTripFields(
  write: TripWrite,
  fields: PgUpdateSetSource<typeof trips>,
): Promise<Trip> {
  const { transaction, userId, trip } = write;
  const rows = await transaction
    .update(trips)
    .set({ ...fields, ...getNextVersion(trips, userId) })
    .where(eq(trips.id, trip.id))
    .returning();
  await notifyMembers(write, {
    type: 'plan_changed',
    targetType: 'trip',
    targetId: trip.id,
    summary: 'changed the trip details',
  });
  return getOnlyRow(rows);
}

export async function updateTrip(write: TripWrite, { updatedAt, ...fields }: UpdateTripInput): Promise<Trip> {
  const { transaction, trip } = write;

  if (isStaleVersion(updatedAt, trip)) {
    // The error rolls back this write's revision.
    const currentRecord = tripSchema.parse({ ...trip, revision: trip.revision - 1 });
    throw new ApiError('stale_write', `updatedAt (${updatedAt}) differs from the stored ${trip.updatedAt}`, {
      details: { currentRecord },
    });
  }
  if (fields.currency && fields.currency !== trip.currency) {
    throw new ValidationError('currency', `currency (${fields.currency}) can be set only by change-currency`);
  }
  if (fields.coverPhotoId) await assertNoForeignPhotos(transaction, trip.id, [fields.coverPhotoId]);

  return setTripFields(write, fields);
}

export async function deleteTrip(write: TripWrite): Promise<void> {
  assertTripOwner(write);
  await deletePhotos(write.transaction, eq(photos.tripId, write.trip.id));
  await write.transaction.delete(trips).where(eq(trips.id, write.trip.id));
}

import { and, eq, sql } from 'drizzle-orm';
import { memoizeStatement, type QueryExecutor } from '../../db/database.js';
import { memberships, trips } from '../../db/schema/trips.js';
import { ApiError } from '../../errors.js';
import { idSchema } from '../../schemas/fields.js';
import type { TripWrite } from '../writes/types.js';

export interface Membership {
  tripId: string;
  tripRevision: number;
  tripCreatedAt: string;
}

/** Matches the membership that the placeholders `tripId` and `userId` name. */
export const isRequestedMembership = and(
  eq(memberships.tripId, sql.placeholder('tripId')),
  eq(memberships.userId, sql.placeholder('userId')),
);

const getMembershipStatement = memoizeStatement((executor) =>
  executor
    .select({ tripId: trips.id, tripRevision: trips.revision, tripCreatedAt: trips.createdAt })
    .from(memberships)
    .innerJoin(trips, eq(trips.id, memberships.tripId))
    .where(isRequestedMembership)
    .prepare('select_membership'),
);

export function createTripNotFoundError(tripId: string): ApiError {
  return new ApiError('trip_not_found', `tripId (${tripId}) names no trip of this user`);
}

/** A non-member cannot tell an existing trip from a missing one. */
export async function requireMembership(
  executor: QueryExecutor,
  tripId: string,
  userId: string,
): Promise<Membership> {
  if (!idSchema.safeParse(tripId).success) throw createTripNotFoundError(tripId);

  const [membership] = await getMembershipStatement(executor).execute({ tripId, userId });
  if (!membership) throw createTripNotFoundError(tripId);
  return membership;
}

export function assertTripOwner({ trip, userId }: TripWrite): void {
  if (trip.ownerId !== userId) {
    throw new ApiError('forbidden', `This operation is restricted to the owner of trip ${trip.id}`);
  }
}

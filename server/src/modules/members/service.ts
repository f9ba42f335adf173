import { and, eq } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.js';
import { memberships } from '../../db/schema/trips.js';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import { revokeInvites } from '../invites/service.js';
import { notifyMembers } from '../notifications/delivery.js';
import { assertTripOwner } from '../trips/membership.js';
import type { TripWrite } from '../writes/types.js';

/** Adds the writing user to the trip. */
export async function addMember(write: TripWrite): Promise<void> {
  const { transaction, userId, trip } = write;
  if ((await transaction.$count(memberships, eq(memberships.tripId, trip.id))) >= limits.membersPerTrip) {
    throw new ApiError(
      'too_many_members',
      `Trip ${trip.id} must not exceed ${limits.membersPerTrip} members`,
    );
  }

  await transaction.insert(memberships).values({ tripId: trip.id, userId, role: 'member' });
  await notifyMembers(write, {
    type: 'member_joined',
    targetType: 'member',
    targetId: userId,
    summary: 'joined the trip',
  });
}

/** Cascades to the member's votes. The records that they created are kept. */
async function deleteMembership({ transaction, trip }: TripWrite, memberId: string): Promise<void> {
  const [membership] = await transaction
    .delete(memberships)
    .where(and(eq(memberships.tripId, trip.id), eq(memberships.userId, memberId)))
    .returning();
  if (!membership) {
    throw new ApiError('record_not_found', `userId (${memberId}) names no member of this trip`);
  }

  await transaction
    .delete(notifications)
    .where(and(eq(notifications.tripId, trip.id), eq(notifications.userId, memberId)));
}

export async function leaveTrip(write: TripWrite): Promise<void> {
  const { transaction, userId, trip } = write;
  if (trip.ownerId === userId) throw new ApiError('forbidden', `The owner cannot leave trip ${trip.id}`);

  await deleteMembership(write, userId);
  await revokeInvites(transaction, trip.id, userId);
}

export async function removeMember(write: TripWrite, memberId: string): Promise<void> {
  assertTripOwner(write);
  await deleteMembership(write, memberId);
  // The removed member may know any open code.
  await revokeInvites(write.transaction, write.trip.id);
}

import { and, eq, gt, sql } from 'drizzle-orm';
import { currentInstant } from '../../db/columns.js';
import { acquireAdvisoryLock, runTransaction, type Database, type Transaction } from '../../db/database.js';
import { inviteFailures, invites } from '../../db/schema/invites.js';
import { memberships, trips } from '../../db/schema/trips.js';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import type { SessionUser } from '../auth/sessions.js';
import { addMember } from '../members/service.js';
import type { Trip } from '../trips/schemas.js';
import { incrementTripRevision } from '../writes/revisions.js';
import { isOpenInvite } from './service.js';

/** Matches the failures that count towards the hourly limit. */
export const isRecentFailure = gt(inviteFailures.createdAt, sql`now() - interval '1 hour'`);

async function assertBelowFailureLimit(transaction: Transaction, userId: string): Promise<void> {
  const failureCount = await transaction.$count(
    inviteFailures,
    and(eq(inviteFailures.userId, userId), isRecentFailure),
  );
  if (failureCount >= limits.hourlyInviteFailuresPerUser) {
    throw new ApiError(
      'rate_limited',
      `A user can try at most ${limits.hourlyInviteFailuresPerUser} invalid codes per hour`,
    );
  }
}

async function findJoinedTrip(
  transaction: Transaction,
  userId: string,
  code: string,
): Promise<Trip | undefined> {
  const [row] = await transaction
    .select({ trip: trips })
    .from(invites)
    .innerJoin(trips, eq(trips.id, invites.tripId))
    .innerJoin(memberships, eq(memberships.tripId, trips.id))
    .where(and(eq(invites.code, code), eq(memberships.userId, userId)));
  return row?.trip;
}

/** Returns the joined trip, or undefined if `code` names no open invite. */
async function redeemInvite(
  transaction: Transaction,
  user: SessionUser,
  code: string,
): Promise<Trip | undefined> {
  const isRedeemable = and(eq(invites.code, code), isOpenInvite);
  const [invite] = await transaction.select().from(invites).where(isRedeemable);
  if (!invite) return undefined;
  if (invite.platform !== user.platform) {
    throw new ApiError(
      'platform_mismatch',
      `The invite's platform (${invite.platform}) differs from the session's (${user.platform})`,
    );
  }

  const trip = await incrementTripRevision(transaction, invite.tripId);
  // Checked again under the trip's lock: another request may have used or revoked the invite.
  const [usedInvite] = await transaction
    .update(invites)
    .set({ usedAt: currentInstant })
    .where(isRedeemable)
    .returning();
  if (!usedInvite) return undefined;

  await addMember({ transaction, userId: user.id, trip });
  return trip;
}

/** Adds `user` to the invite's trip. For someone who is already a member it succeeds and changes nothing. */
export async function acceptInvite(database: Database, user: SessionUser, code: string): Promise<Trip> {
  const acceptedTrip = await runTransaction(database, async (transaction) => {
    // Serializes one user's attempts, so that parallel requests cannot exceed the failure limit.
    await acquireAdvisoryLock(transaction, `invite:${user.id}`);
    await assertBelowFailureLimit(transaction, user.id);

    const trip =
      (await findJoinedTrip(transaction, user.id, code)) ?? (await redeemInvite(transaction, user, code));
    if (!trip) await transaction.insert(inviteFailures).values({ userId: user.id });
    return trip;
  });

  // Thrown after the commit, which keeps the recorded failure.
  if (!acceptedTrip) throw new ApiError('invite_invalid', 'code is unknown, expired, used or revoked');
  return acceptedTrip;
}

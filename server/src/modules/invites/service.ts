import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { getOnlyRow, type Database, type Transaction } from '../../db/database.js';
import { invites } from '../../db/schema/invites.js';
import { limits } from '../../limits.js';
import type { Platform } from '../../schemas/fields.js';
import type { SessionUser } from '../auth/sessions.js';
import type { TripWrite } from '../writes/types.js';
import { generateInviteCode } from './codes.js';
import type { StoredInvite } from './schemas.js';

export const isOpenInvite = and(isNull(invites.usedAt), gt(invites.expiresAt, sql`now()`));

export async function createInvite(
  { transaction, userId, trip }: TripWrite,
  platform: Platform,
): Promise<StoredInvite> {
  const rows = await transaction
    .insert(invites)
    .values({
      code: generateInviteCode(),
      tripId: trip.id,
      createdBy: userId,
      platform,
      expiresAt: sql`now() + interval '7 days'`,
    })
    .returning();
  return getOnlyRow(rows);
}

/** Lists the open invites that `user` created on their current platform, newest first. */
export function listOwnInvites(
  database: Database,
  tripId: string,
  user: SessionUser,
): Promise<StoredInvite[]> {
  return database
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.tripId, tripId),
        eq(invites.createdBy, user.id),
        eq(invites.platform, user.platform),
        isOpenInvite,
      ),
    )
    .orderBy(desc(invites.expiresAt))
    .limit(limits.membersPerTrip);
}

/** Revokes the trip's open invites: those of `createdBy`, or all of them if it is omitted. */
export async function revokeInvites(
  transaction: Transaction,
  tripId: string,
  createdBy?: string,
): Promise<void> {
  const hasCreator = createdBy ? eq(invites.createdBy, createdBy) : undefined;
  await transaction.delete(invites).where(and(eq(invites.tripId, tripId), hasCreator, isOpenInvite));
}

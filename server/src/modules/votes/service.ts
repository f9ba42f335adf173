import { and, eq } from 'drizzle-orm';
import { branches, options } from '../../db/schema/records.js';
import { votes } from '../../db/schema/votes.js';
import { ApiError } from '../../errors.js';
import { notifyMembers } from '../notifications/delivery.js';
import { createRecordNotFoundError } from '../records/repository.js';
import type { TripWrite } from '../writes/types.js';
import type { Vote } from './schemas.js';

export const isVotedOption = and(
  eq(options.id, votes.optionId),
  eq(options.branchId, votes.branchId),
  eq(options.tripId, votes.tripId),
);

export async function setVote(write: TripWrite, branchId: string, optionId: string): Promise<Vote> {
  const { transaction, userId, trip } = write;
  const [branch] = await transaction
    .select({ label: branches.label, matchingOptionId: options.id })
    .from(branches)
    .leftJoin(options, and(eq(options.branchId, branches.id), eq(options.id, optionId)))
    .where(and(eq(branches.tripId, trip.id), eq(branches.id, branchId)));

  if (!branch) throw createRecordNotFoundError({ resource: 'branches', id: branchId });
  if (!branch.matchingOptionId) {
    throw new ApiError(
      'option_not_in_branch',
      `optionId (${optionId}) names no option of branch ${branchId}`,
    );
  }

  const vote = { tripId: trip.id, branchId, userId, optionId };
  await transaction
    .insert(votes)
    .values(vote)
    .onConflictDoUpdate({
      target: [votes.tripId, votes.userId, votes.branchId],
      set: { optionId, orphanedSince: null },
    });
  await notifyMembers(write, {
    type: 'vote_cast',
    targetType: 'branch',
    targetId: branchId,
    summary: `voted on “${branch.label}”`,
  });
  return vote;
}

export async function deleteVote({ transaction, userId, trip }: TripWrite, branchId: string): Promise<void> {
  await transaction
    .delete(votes)
    .where(and(eq(votes.tripId, trip.id), eq(votes.userId, userId), eq(votes.branchId, branchId)));
}

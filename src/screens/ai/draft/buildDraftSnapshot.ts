import type { DraftJob } from '@/api/ai';
import type { DraftResult, TripSnapshot } from '@/api/types';

/** Returns the draft in the shape of a stored trip, for the timeline to draw. */
export function buildDraftSnapshot(
  { userId, input, createdAt }: DraftJob,
  result: DraftResult,
): TripSnapshot {
  const { tripId, title, items, branches, options } = result;
  const trip = {
    ...input,
    id: tripId,
    title,
    ownerId: userId,
    budgetMinor: null,
    createdByAi: true,
    coverPhotoId: null,
    revision: 0,
    updatedAt: createdAt,
    updatedBy: null,
  };
  return { trip, items, branches, options, members: [], votes: [], costLines: [], todos: [], phrases: [] };
}

import type { Acknowledgement } from '@/api/changeSets';
import type { Trip } from '@/api/types';
import type { Replacement } from '@/domain/changes/rebaseChanges';
import type { ChangeSet } from '@/domain/changes/types';

export interface Edit extends ChangeSet {
  /** The trip as it was at the time of the edit; null for an edit of a private phrase. */
  trip: Pick<Trip, 'id' | 'title' | 'currency'> | null;
  createdAt: string;
}

export interface PendingEdit extends Edit {
  /** Whether `changes` has its versions from a 409, which are newer than any on the phone. */
  isRebased: boolean;
  /** What merges have made this edit overwrite. Each becomes a review entry once the edit is stored. */
  replacements: Replacement[];
  /** How many times this edit got status 500 or was blocked by a proxy. */
  serverErrorCount: number;
}

export type AcknowledgedEdit = ChangeSet & Acknowledgement;

/** The reason of a review entry whose `changes` bring back another member's overwritten values. */
export const REPLACED_REASON = 'replaced';

/** The reason of a review entry that is still pending, and has failed on the server too often. */
export const STALLED_REASON = 'stalled';

export interface ReviewEntry extends Edit {
  /** One of the reasons above, or the error code with which the server rejected `changes`. */
  reason: string;
  /** The member whose values were replaced. */
  updatedBy: string | null;
}

/** Stored as one value, so that an edit moves between the lists atomically. */
export interface TripQueue {
  /** Null for the queue of private phrases. */
  tripId: string | null;
  pending: PendingEdit[];
  /** Stored by the server, and kept until the phone has a snapshot that includes them. */
  acknowledged: AcknowledgedEdit[];
  reviews: ReviewEntry[];
}

const MAX_SERVER_ERROR_COUNT = 5;

/** Returns whether an edit or upload has failed so often that the user is offered Retry and Discard. */
export function isStalled({ serverErrorCount }: { serverErrorCount: number }): boolean {
  return serverErrorCount >= MAX_SERVER_ERROR_COUNT;
}

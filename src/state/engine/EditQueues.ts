import { keyBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Acknowledgement } from '@/api/changeSets';
import { isTripCreate } from '@/domain/changes/inspectChanges';

import type { JsonStorage } from './JsonStorage';
import { REPLACED_REASON, type Edit, type PendingEdit, type ReviewEntry, type TripQueue } from './queueTypes';
import { QUEUE_PREFIX } from './storageNames';
import type { SyncEvents } from './SyncEvents';

export type QueuesByKey = Record<string, TripQueue>;

const EMPTY_QUEUE: TripQueue = { tripId: null, pending: [], acknowledged: [], reviews: [] };

function getQueueKey(tripId: string | null): string {
  return tripId ?? 'private';
}

export function selectQueue(queues: QueuesByKey, tripId: string | null): TripQueue {
  return queues[getQueueKey(tripId)] ?? EMPTY_QUEUE;
}

/** Returns whether the server does not know the trip of `queue` yet. */
export function hasPendingTripCreate(queue: TripQueue): boolean {
  return queue.pending[0]?.changes.some(isTripCreate) ?? false;
}

/** Holds and persists each trip's queue. Every method is one synchronous state transition. */
export class EditQueues {
  readonly store = createStore<QueuesByKey>(() => ({}));
  private isLoaded = false;

  constructor(
    private readonly storage: JsonStorage,
    private readonly events: SyncEvents,
  ) {}

  async load(): Promise<void> {
    const queues = await this.storage.readValues<TripQueue>(QUEUE_PREFIX);
    this.store.setState(
      keyBy(queues, (queue) => getQueueKey(queue.tripId)),
      true,
    );
    this.isLoaded = true;
  }

  /** Empties the memory and leaves the stored queues. */
  unload(): void {
    this.isLoaded = false;
    this.store.setState({}, true);
  }

  getQueue(tripId: string | null): TripQueue {
    return selectQueue(this.store.getState(), tripId);
  }

  listQueues(): TripQueue[] {
    return Object.values(this.store.getState());
  }

  addEdits(tripId: string | null, edits: Edit[]): void {
    const newEdits = edits.map((edit) => ({
      ...edit,
      isRebased: false,
      replacements: [],
      serverErrorCount: 0,
    }));
    this.updateQueue(tripId, ({ pending }) => ({ pending: [...pending, ...newEdits] }));
  }

  updateEdit(tripId: string | null, editId: string, fields: Partial<PendingEdit>): void {
    this.updateQueue(tripId, ({ pending }) => ({
      pending: pending.map((edit) => (edit.id === editId ? { ...edit, ...fields } : edit)),
    }));
  }

  acknowledgeEdit(tripId: string | null, edit: PendingEdit, acknowledgement: Acknowledgement): void {
    const { id, changes, trip, createdAt } = edit;
    const newReviews = edit.replacements.map(({ restoreChange, updatedBy }, index): ReviewEntry => ({
      id: `${id}/${index}`,
      changes: [restoreChange],
      trip,
      createdAt,
      reason: REPLACED_REASON,
      updatedBy,
    }));
    this.updateQueue(tripId, ({ pending, acknowledged, reviews }) => ({
      pending: pending.filter((pendingEdit) => pendingEdit.id !== id),
      // Private phrases have no snapshot to wait for.
      acknowledged: tripId ? [...acknowledged, { id, changes, ...acknowledgement }] : acknowledged,
      reviews: [...reviews, ...newReviews],
    }));
  }

  /** Moves the pending edits with `editIds` to the review list. */
  rejectEdits(tripId: string | null, editIds: string[], reason: string): void {
    const newReviews = this.getQueue(tripId)
      .pending.filter((edit) => editIds.includes(edit.id))
      .map(({ id, changes, trip, createdAt }) => ({ id, changes, trip, createdAt, reason, updatedBy: null }));
    if (newReviews.length === 0) return;
    this.updateQueue(tripId, ({ pending, reviews }) => ({
      pending: pending.filter((edit) => !editIds.includes(edit.id)),
      reviews: [...reviews, ...newReviews],
    }));
    this.events.emit({ type: 'editsRejected' });
  }

  /** Removes the pending edits and review entries with `ids`. */
  discardEntries(tripId: string | null, ids: string[]): void {
    this.updateQueue(tripId, ({ pending, reviews }) => ({
      pending: pending.filter((edit) => !ids.includes(edit.id)),
      reviews: reviews.filter((entry) => !ids.includes(entry.id)),
    }));
  }

  /** Forgets the acknowledged edits that a stored snapshot at `revision` includes. */
  pruneAcknowledged(tripId: string, revision: number): void {
    if (this.getQueue(tripId).acknowledged.length === 0) return;
    this.updateQueue(tripId, ({ acknowledged }) => ({
      acknowledged: acknowledged.filter((edit) => edit.revision > revision),
    }));
  }

  private updateQueue(tripId: string | null, getFields: (queue: TripQueue) => Partial<TripQueue>): void {
    // Writing now would replace the stored queue with one that lacks its entries.
    if (!this.isLoaded) throw new Error(`The queue of tripId (${tripId}) is not loaded`);
    const key = getQueueKey(tripId);
    const previousQueue = this.getQueue(tripId);
    const queue = { ...previousQueue, ...getFields(previousQueue), tripId };
    const hasUnsyncedEntries = queue.pending.length + queue.reviews.length > 0;
    const isEmpty = !hasUnsyncedEntries && queue.acknowledged.length === 0;
    this.storage.writeValue(QUEUE_PREFIX + key, isEmpty ? undefined : queue).catch(() => {
      if (hasUnsyncedEntries) this.events.emit({ type: 'queueWriteFailed' });
    });
    this.store.setState({ [key]: queue });
  }
}

import { noop, xor } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { isCountedFailure, isRejection, type ApiError } from '@/api/ApiError';
import { getCurrentRecords, sendChangeSet, type Acknowledgement } from '@/api/changeSets';
import type { ApiClient } from '@/api/client';
import type { User } from '@/api/types';
import {
  isAlbumChange,
  isTripCreate,
  isTripDelete,
  isVersionedChange,
} from '@/domain/changes/inspectChanges';
import { adoptVersion, isObsoleteWithoutRecord, rebaseChanges } from '@/domain/changes/rebaseChanges';
import type { AnyRecord, VersionedChange } from '@/domain/changes/types';

import type { EditQueues } from './EditQueues';
import { findRecord } from './findRecord';
import type { JsonStorage } from './JsonStorage';
import type { PendingEdit } from './queueTypes';
import { QueueWorker } from './QueueWorker';
import type { RecordLists } from './RecordLists';
import type { SyncEvents } from './SyncEvents';
import type { TripCache } from './TripCache';

interface Dependencies {
  api: ApiClient;
  storage: JsonStorage;
  queues: EditQueues;
  trips: TripCache;
  lists: RecordLists;
  events: SyncEvents;
  getUser: () => User;
}

/** Sends each trip's pending edits in order, and decides what each answer means for the queue. */
export class EditSender {
  /** The trips whose first pending edit failed and waits for its next attempt. */
  readonly store = createStore<{ retryingTripIds: (string | null)[] }>(() => ({ retryingTripIds: [] }));
  private readonly workerByTripId = new Map<string | null, QueueWorker<PendingEdit>>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Sends the trip's edits in the background. */
  scheduleEdits(tripId: string | null): void {
    this.getWorker(tripId).schedule();
  }

  /** Resolves when the trip has no pending edit, and rejects if one cannot be sent now. */
  flushEdits(tripId: string | null): Promise<void> {
    return this.getWorker(tripId).flush();
  }

  /** Continues the work of every queue, after a start or an interruption. */
  resume(): void {
    for (const { tripId, pending } of this.dependencies.queues.listQueues()) {
      (pending.length > 0 ? this.flushEdits(tripId) : this.pruneAcknowledged(tripId)).catch(noop);
    }
  }

  async stop(): Promise<void> {
    await Promise.all([...this.workerByTripId.values()].map((worker) => worker.stop()));
    this.workerByTripId.clear();
    this.store.setState({ retryingTripIds: [] });
  }

  private setRetrying(tripId: string | null, isRetrying: boolean): void {
    const { retryingTripIds } = this.store.getState();
    if (isRetrying === retryingTripIds.includes(tripId)) return;
    this.store.setState({ retryingTripIds: xor(retryingTripIds, [tripId]) });
  }

  private getWorker(tripId: string | null): QueueWorker<PendingEdit> {
    const worker =
      this.workerByTripId.get(tripId) ??
      new QueueWorker({
        findNextTask: () => this.dependencies.queues.getQueue(tripId).pending[0],
        runTask: (edit, signal) => this.sendEdit(tripId, this.adoptVersions(tripId, edit), signal),
      });
    this.workerByTripId.set(tripId, worker);
    return worker;
  }

  private async sendEdit(tripId: string | null, edit: PendingEdit, signal: AbortSignal): Promise<void> {
    const { api, storage, queues } = this.dependencies;
    // A restart must repeat this same request, and must still know the values that it overwrites.
    await storage.waitUntilIdle();
    await sendChangeSet(api, edit, edit.trip, signal).then(
      (acknowledgement) => this.handleAcknowledgement(tripId, edit, acknowledgement),
      (error) => this.handleError(tripId, edit, error),
    );
    this.setRetrying(tripId, false);
    const isQueueEmpty = queues.getQueue(tripId).pending.length === 0;
    if (isQueueEmpty && !signal.aborted) this.pruneAcknowledged(tripId).catch(noop);
  }

  /** Returns `edit` with the versions that the user's earlier edits have produced since it was made. */
  private adoptVersions(tripId: string | null, edit: PendingEdit): PendingEdit {
    if (edit.isRebased) return edit;
    const { queues, trips, lists } = this.dependencies;
    const results = queues.getQueue(tripId).acknowledged.flatMap((acknowledged) => acknowledged.results);
    const sources = { tripId, snapshot: tripId ? trips.getSnapshot(tripId) : undefined, lists };
    const findLatestRecord = (change: VersionedChange): AnyRecord | undefined =>
      results.findLast(({ id }) => id === change.id)?.record ?? findRecord(sources, change);
    const changes = edit.changes.map((change) =>
      isVersionedChange(change) ? adoptVersion(change, findLatestRecord(change)) : change,
    );
    return { ...edit, changes };
  }

  private async handleAcknowledgement(
    tripId: string | null,
    edit: PendingEdit,
    acknowledgement: Acknowledgement,
  ): Promise<void> {
    const { queues, lists, events } = this.dependencies;
    await Promise.all(acknowledgement.results.map((result) => lists.storeResult(tripId, result)));
    if (tripId && edit.changes.some(isTripDelete)) events.emit({ type: 'tripGone', tripId });
    else queues.acknowledgeEdit(tripId, edit, acknowledgement);
  }

  /** Rethrows `error` if the same edit should be sent again later. */
  private async handleError(tripId: string | null, edit: PendingEdit, error: unknown): Promise<void> {
    const { queues, events } = this.dependencies;
    if (!isRejection(error)) {
      if (isCountedFailure(error)) {
        queues.updateEdit(tripId, edit.id, { serverErrorCount: edit.serverErrorCount + 1 });
      }
      this.setRetrying(tripId, true);
      throw error;
    }
    if (error.code === 'stale_write') await this.handleStaleWrite(tripId, edit, error);
    else if (error.code === 'record_not_found') await this.handleMissingRecord(tripId, edit, error);
    else if (error.code === 'trip_not_found' && tripId) events.emit({ type: 'tripGone', tripId });
    else await this.rejectEdit(tripId, edit, error);
  }

  private async handleStaleWrite(tripId: string | null, edit: PendingEdit, error: ApiError): Promise<void> {
    const { queues, events, getUser } = this.dependencies;
    const rebase = rebaseChanges(edit.changes, getCurrentRecords(error));
    if (!rebase) return this.rejectEdit(tripId, edit, error);

    const replacements = [...edit.replacements, ...rebase.replacements];
    queues.updateEdit(tripId, edit.id, { changes: rebase.changes, replacements, isRebased: true });
    const hasReplacedValues = rebase.replacements.length > 0;
    if (hasReplacedValues || rebase.conflictingRecords.some((record) => record.updatedBy !== getUser().id)) {
      events.emit({ type: 'conflict', hasReplacedValues });
    }
  }

  /** Drops an obsolete change of the missing record and keeps the rest of the edit; rejects anything else. */
  private async handleMissingRecord(
    tripId: string | null,
    edit: PendingEdit,
    error: ApiError,
  ): Promise<void> {
    const { queues } = this.dependencies;
    const missingChange = edit.changes.filter(isVersionedChange).find(({ id }) => id === error.details.id);
    if (!missingChange || !isObsoleteWithoutRecord(missingChange)) {
      return this.rejectEdit(tripId, edit, error);
    }

    await this.refreshServerData(tripId, edit);
    const changes = edit.changes.filter((change) => change !== missingChange);
    if (changes.length > 0) queues.updateEdit(tripId, edit.id, { changes });
    else queues.discardEntries(tripId, [edit.id]);
  }

  private async rejectEdit(tripId: string | null, edit: PendingEdit, error: ApiError): Promise<void> {
    if (!edit.changes.some(isTripCreate)) await this.refreshServerData(tripId, edit);
    this.dependencies.queues.rejectEdits(tripId, [edit.id], error.code);
  }

  /** A refused change proves the cached data stale, and that data shows again once the change is removed. */
  private async refreshServerData(tripId: string | null, { changes }: PendingEdit): Promise<void> {
    const { trips, lists } = this.dependencies;
    await (tripId ? trips.refreshSnapshot(tripId) : lists.refreshRecords('phrases', null));
    if (changes.some(isAlbumChange)) {
      await Promise.all([
        lists.refreshRecords('albumEntries', tripId),
        lists.refreshRecords('comments', tripId),
      ]);
    }
  }

  private async pruneAcknowledged(tripId: string | null): Promise<void> {
    const { queues, trips } = this.dependencies;
    if (!tripId || queues.getQueue(tripId).acknowledged.length === 0) return;
    const snapshot = await trips.refreshSnapshot(tripId);
    await trips.saveSnapshot(tripId);
    queues.pruneAcknowledged(tripId, snapshot.trip.revision);
  }
}

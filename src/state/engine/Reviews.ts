import { noop } from 'es-toolkit';

import type { PhotoReference } from '@/api/photos';
import { cascadeDeletes } from '@/domain/changes/cascadeDeletes';
import { detachPhoto } from '@/domain/changes/detachPhoto';
import { isTripCreate } from '@/domain/changes/inspectChanges';
import { omitAmounts, reapplyChanges } from '@/domain/changes/reapplyChanges';
import type { RecordChange } from '@/domain/changes/types';

import type { EditQueues } from './EditQueues';
import type { EditSender } from './EditSender';
import { findRecord } from './findRecord';
import { isStalled, STALLED_REASON, type ReviewEntry, type TripQueue } from './queueTypes';
import type { RecordLists } from './RecordLists';
import type { TripEditor } from './TripEditor';
import type { UploadQueue } from './UploadQueue';

interface Dependencies {
  queues: EditQueues;
  sender: EditSender;
  editor: TripEditor;
  lists: RecordLists;
  uploads: UploadQueue;
}

/** A stalled edit is listed while it stays in the queue, so that the edits after it keep their order. */
export function listReviewEntries({ pending, reviews }: TripQueue): ReviewEntry[] {
  const stalledEntries = pending
    .filter(isStalled)
    .map((edit) => ({ ...edit, reason: STALLED_REASON, updatedBy: null }));
  return [...stalledEntries, ...reviews];
}

function getTripId({ trip }: ReviewEntry): string | null {
  return trip?.id ?? null;
}

/** What the user can do with an entry of "Changes to review". */
export class Reviews {
  constructor(private readonly dependencies: Dependencies) {}

  canApplyEntry(entry: ReviewEntry): boolean {
    if (entry.reason === 'forbidden') return false;
    return entry.reason === STALLED_REASON || this.buildChanges(entry).length > 0;
  }

  /** Queues the changes of `entry` again, in the currency in which they were made. */
  applyEntry(entry: ReviewEntry): void {
    const { queues, sender, editor } = this.dependencies;
    const tripId = getTripId(entry);
    if (entry.reason === STALLED_REASON) {
      queues.updateEdit(tripId, entry.id, { serverErrorCount: 0 });
    } else if (this.canApplyEntry(entry)) {
      editor.enqueueChanges(tripId, this.buildChanges(entry), entry.trip);
      queues.discardEntries(tripId, [entry.id]);
    }
    sender.flushEdits(tripId).catch(noop);
  }

  discardEntry(entry: ReviewEntry): void {
    const { queues, sender } = this.dependencies;
    queues.discardEntries(getTripId(entry), [entry.id]);
    sender.flushEdits(getTripId(entry)).catch(noop);
  }

  /** Gives up an upload, and removes the photo from the records that would otherwise show a gap. */
  discardUpload({ tripId, photoId }: PhotoReference): void {
    const { editor, lists, uploads } = this.dependencies;
    const snapshot = editor.getView(tripId);
    const albumEntries = lists.getRecords('albumEntries', tripId) ?? [];
    if (snapshot) editor.enqueueChanges(tripId, detachPhoto(snapshot, albumEntries, photoId));
    uploads.removeUpload(photoId);
  }

  private buildChanges(entry: ReviewEntry): RecordChange[] {
    const { editor, lists } = this.dependencies;
    const tripId = getTripId(entry);
    const snapshot = tripId ? editor.getView(tripId) : undefined;
    if (tripId && !snapshot) return entry.changes.filter(isTripCreate);
    const changes = entry.reason === 'currency_changed' ? omitAmounts(entry.changes) : entry.changes;
    return cascadeDeletes(
      reapplyChanges(changes, (reference) => findRecord({ tripId, snapshot, lists }, reference)),
      { ...snapshot, comments: lists.getRecords('comments', tripId) },
    );
  }
}

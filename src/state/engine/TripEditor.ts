import { partition, pick } from 'es-toolkit';

import type { Trip, TripSnapshot, User } from '@/api/types';
import { isBatchable } from '@/domain/changes/inspectChanges';
import { buildNewTripSnapshot } from '@/domain/changes/pendingTrips';
import type { RecordChange } from '@/domain/changes/types';
import type { DeviceServices } from '@/services/types';

import type { EditQueues } from './EditQueues';
import type { EditSender } from './EditSender';
import type { Edit } from './queueTypes';
import type { RecordLists } from './RecordLists';
import type { TripCache } from './TripCache';
import type { TripViews } from './TripViews';

interface Dependencies extends Pick<DeviceServices, 'createId' | 'getNowMs'> {
  queues: EditQueues;
  sender: EditSender;
  trips: TripCache;
  lists: RecordLists;
  views: TripViews;
  getUser: () => User;
}

/** Votes, trip fields and private phrases have no batch route, so each of those is an edit of its own. */
function groupIntoRequests(tripId: string | null, changes: RecordChange[]): RecordChange[][] {
  const [batch, singleChanges] = partition(changes, (change) => tripId !== null && isBatchable(change));
  return [batch, ...singleChanges.map((change) => [change])].filter((group) => group.length > 0);
}

/** The write path: every edit enters its trip's queue here, online or not. */
export class TripEditor {
  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the trip as the user sees it, with the unsynced edits applied. */
  getView(tripId: string): TripSnapshot | undefined {
    const { views, trips, queues, getUser } = this.dependencies;
    const sources = { snapshot: trips.getSnapshot(tripId), queue: queues.getQueue(tripId), user: getUser() };
    return views.getView(tripId, sources);
  }

  /**
   * @param tripId null for changes to private phrases
   * @param originalTrip the trip at the time of `changes`, if they were made earlier
   */
  enqueueChanges(tripId: string | null, changes: RecordChange[], originalTrip?: Edit['trip']): void {
    if (changes.length === 0) return;
    const { queues, sender, createId, getNowMs } = this.dependencies;
    const trip = tripId
      ? pick(originalTrip ?? this.getTrip(tripId, changes), ['id', 'title', 'currency'])
      : null;
    const createdAt = new Date(getNowMs()).toISOString();
    queues.addEdits(
      tripId,
      groupIntoRequests(tripId, changes).map((group) => ({
        id: createId(),
        changes: group,
        trip,
        createdAt,
      })),
    );
    sender.scheduleEdits(tripId);
  }

  private getTrip(tripId: string, changes: RecordChange[]): Trip {
    const { lists, views, getUser } = this.dependencies;
    const trip =
      (this.getView(tripId) ?? buildNewTripSnapshot(changes, getUser()))?.trip ??
      lists.getRecords('trips', null)?.find(({ id }) => id === tripId) ??
      views.findLastShownTrip(tripId);
    if (!trip) throw new Error(`tripId (${tripId}) names no trip that the app has shown`);
    return trip;
  }
}

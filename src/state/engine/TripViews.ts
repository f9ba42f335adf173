import type { Trip, TripSnapshot, User } from '@/api/types';
import { applyChangeSets } from '@/domain/changes/applyChanges';
import { buildNewTripSnapshot } from '@/domain/changes/pendingTrips';
import { shareSnapshot } from '@/domain/changes/shareRecords';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import type { Timeline } from '@/domain/timeline/types';

import type { TripQueue } from './queueTypes';

interface ViewSources {
  snapshot: TripSnapshot | undefined;
  queue: TripQueue;
  user: User;
}

function buildView({ snapshot, queue, user }: ViewSources): TripSnapshot | undefined {
  const revision = snapshot?.trip.revision ?? -1;
  const changeSets = [...queue.acknowledged.filter((edit) => edit.revision > revision), ...queue.pending];
  const baseSnapshot = snapshot ?? buildNewTripSnapshot(changeSets[0]?.changes ?? [], user);
  return baseSnapshot && applyChangeSets(baseSnapshot, changeSets, user.id);
}

/** Memoizes each trip's optimistic view: its snapshot with the user's unsynced edits applied. */
export class TripViews {
  private readonly viewByTripId = new Map<string, ViewSources & { view: TripSnapshot | undefined }>();
  private readonly lastTripById = new Map<string, Trip>();
  private readonly timelineByTripId = new Map<string, Timeline>();

  /** Every caller gets the same object, and a record keeps its identity until one of its values changes. */
  getView(tripId: string, sources: ViewSources): TripSnapshot | undefined {
    const cached = this.viewByTripId.get(tripId);
    if (cached && cached.snapshot === sources.snapshot && cached.queue === sources.queue) return cached.view;
    const nextView = buildView(sources);
    const view = nextView && shareSnapshot(cached?.view, nextView);
    this.viewByTripId.set(tripId, { ...sources, view });
    if (view) this.lastTripById.set(tripId, view.trip);
    return view;
  }

  /** Returns the trip as it was last shown. A form can still be saved just after its trip is gone. */
  findLastShownTrip(tripId: string): Trip | undefined {
    return this.lastTripById.get(tripId);
  }

  getTimeline(view: TripSnapshot): Timeline {
    const previousTimeline = this.timelineByTripId.get(view.trip.id);
    if (previousTimeline?.snapshot === view) return previousTimeline;
    const timeline = buildTimeline(view, previousTimeline);
    this.timelineByTripId.set(view.trip.id, timeline);
    return timeline;
  }

  clear(): void {
    this.lastTripById.clear();
    this.timelineByTripId.clear();
    this.viewByTripId.clear();
  }
}

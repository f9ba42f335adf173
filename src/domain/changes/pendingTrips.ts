import type { Trip, TripSnapshot, TripSummary, User } from '@/api/types';

import { applyResourceChange } from './applyChanges';
import { isTripCreate } from './inspectChanges';
import type { RecordChange } from './types';

function applyTripChanges(trips: Trip[], changes: RecordChange[], userId: string): Trip[] {
  const serverFields = { ownerId: userId, updatedBy: userId, revision: 0, createdByAi: false };
  return changes
    .filter((change) => change.resource === 'trips')
    .reduce((result, change) => applyResourceChange(result, change, serverFields), trips);
}

/** Returns `trip` as a row of the trip list. A trip that was never listed is new and has only its owner. */
export function toTripSummary(trip: Trip | TripSummary): TripSummary {
  return 'memberCount' in trip ? trip : { ...trip, memberCount: 1 };
}

export function applyChangesToTripList(
  trips: TripSummary[],
  changes: RecordChange[],
  userId: string,
): TripSummary[] {
  return applyTripChanges(trips, changes, userId).map(toTripSummary);
}

/** Returns the empty snapshot of the trip that `changes` create, if they create one. */
export function buildNewTripSnapshot(changes: RecordChange[], owner: User): TripSnapshot | undefined {
  const [trip] = applyTripChanges([], changes.filter(isTripCreate), owner.id);
  if (!trip) return undefined;
  const { id: userId, displayName, createdAt: joinedAt } = owner;
  return {
    trip,
    members: [{ tripId: trip.id, userId, role: 'owner', displayName, joinedAt }],
    items: [],
    branches: [],
    options: [],
    votes: [],
    costLines: [],
    todos: [],
    phrases: [],
  };
}

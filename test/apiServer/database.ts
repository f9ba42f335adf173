import type { AiJob, AiStatus, Invite, Member, Notification, TripSnapshot, User, Vote } from '@/api/types';
import type { RecordByResource, Resource } from '@/domain/changes/types';

import { HttpError } from './HttpError';

type RecordTables = { [R in Resource]: RecordByResource[R][] };

export interface Database extends RecordTables {
  users: User[];
  sessions: { token: string; userId: string; platform: 'ios' | 'android' }[];
  members: Member[];
  invites: Invite[];
  notifications: Notification[];
  aiJobs: AiJob[];
  aiStatus: AiStatus;
  /** While set, every new AI job fails with it. */
  aiJobError: AiJob['error'];
  votes: Vote[];
  photos: { id: string; tripId: string; authorId: string }[];
}

export function createDatabase(): Database {
  return {
    users: [],
    sessions: [],
    trips: [],
    members: [],
    invites: [],
    notifications: [],
    aiJobs: [],
    aiStatus: { hasModel: true, hasWebSearch: true, isSample: false, remainingRequestCount: 100 },
    aiJobError: null,
    items: [],
    branches: [],
    options: [],
    votes: [],
    costLines: [],
    todos: [],
    phrases: [],
    albumEntries: [],
    comments: [],
    photos: [],
  };
}

export function getTrip(database: Database, tripId: string) {
  const trip = database.trips.find(({ id }) => id === tripId);
  if (!trip) throw new HttpError(404, 'trip_not_found');
  return trip;
}

export function selectTripRows<Row extends { tripId: string | null }>(rows: Row[], tripId: string | null) {
  return rows.filter((row) => row.tripId === tripId);
}

export function readSnapshot(database: Database, tripId: string): TripSnapshot {
  const options = selectTripRows(database.options, tripId);
  return {
    trip: getTrip(database, tripId),
    members: selectTripRows(database.members, tripId),
    items: selectTripRows(database.items, tripId),
    branches: selectTripRows(database.branches, tripId),
    options,
    votes: database.votes.filter((vote) => options.some(({ id }) => id === vote.optionId)),
    costLines: selectTripRows(database.costLines, tripId),
    todos: selectTripRows(database.todos, tripId),
    phrases: selectTripRows(database.phrases, tripId),
  };
}

export function insertSnapshot(database: Database, snapshot: TripSnapshot) {
  database.trips.push(snapshot.trip);
  database.members.push(...snapshot.members);
  database.items.push(...snapshot.items);
  database.branches.push(...snapshot.branches);
  database.options.push(...snapshot.options);
  database.votes.push(...snapshot.votes);
  database.costLines.push(...snapshot.costLines);
  database.todos.push(...snapshot.todos);
  database.phrases.push(...snapshot.phrases);
}

export function hasMember({ members }: Database, tripId: string, userId: string) {
  return selectTripRows(members, tripId).some((member) => member.userId === userId);
}

export function deleteMember(database: Database, tripId: string, userId: string) {
  database.members = database.members.filter(
    (member) => member.tripId !== tripId || member.userId !== userId,
  );
}

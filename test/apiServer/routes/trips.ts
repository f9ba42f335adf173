import type { Trip } from '@/api/types';

import { buildMember } from '../../factories';
import { getTrip, hasMember, readSnapshot, selectTripRows } from '../database';
import { defineRoute } from '../defineRoute';
import { HttpError } from '../HttpError';
import { writeRecord } from '../writeRecords';

export const tripRoutes = [
  defineRoute('get', '/trips', ({ database, user }) => ({
    data: database.trips
      .filter((trip) => hasMember(database, trip.id, user.id))
      .map((trip) => ({ ...trip, memberCount: selectTripRows(database.members, trip.id).length })),
    nextCursor: null,
  })),

  defineRoute('post', '/trips', (context) => {
    const { database, user } = context;
    const { id, ...fields } = context.body;
    database.members.push(buildMember({ tripId: id, userId: user.id, displayName: user.displayName }));
    context.setStatus(201);
    return writeRecord<Trip>(context, id, { resource: 'trips', action: 'create', id, fields });
  }),

  defineRoute('get', '/trips/{tripId}', ({ database, params, headers, setStatus }) => {
    const snapshot = readSnapshot(database, params.tripId);
    return headers['if-none-match'] === `"${snapshot.trip.revision}"` ? setStatus(304) : snapshot;
  }),

  defineRoute('patch', '/trips/{tripId}', (context) => {
    const id = context.params.tripId;
    const { updatedAt, ...fields } = context.body;
    return writeRecord<Trip>(context, id, { resource: 'trips', action: 'update', id, updatedAt, fields });
  }),

  defineRoute('delete', '/trips/{tripId}', ({ database, user, params: { tripId } }) => {
    if (getTrip(database, tripId).ownerId !== user.id) throw new HttpError(403, 'forbidden');
    database.trips = database.trips.filter(({ id }) => id !== tripId);
    database.members = database.members.filter((member) => member.tripId !== tripId);
  }),
];

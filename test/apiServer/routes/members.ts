import { buildInvite, buildMember } from '../../factories';
import { deleteMember, getTrip, hasMember, type Database } from '../database';
import { defineRoute } from '../defineRoute';
import { HttpError } from '../HttpError';

function getSessionPlatform({ sessions }: Database, token: string) {
  return sessions.find((session) => session.token === token)!.platform;
}

export const memberRoutes = [
  defineRoute('get', '/trips/{tripId}/invites', ({ database, user, params }) => ({
    data: database.invites.filter(
      ({ tripId, createdBy, usedAt }) => tripId === params.tripId && createdBy === user.id && !usedAt,
    ),
    nextCursor: null,
  })),

  // The codes are K7QM2XHA, K7QM2XHB and so on.
  defineRoute(
    'post',
    '/trips/{tripId}/invites',
    ({ database, user, token, params: { tripId }, setStatus }) => {
      const code = `K7QM2XH${'ABCDEFGH'[database.invites.length]}`;
      const invite = buildInvite({
        code,
        tripId,
        createdBy: user.id,
        platform: getSessionPlatform(database, token),
      });
      database.invites.unshift(invite);
      setStatus(201);
      return invite;
    },
  ),

  defineRoute('post', '/invites/{code}/accept', ({ database, user, token, params, getNowMs }) => {
    const invite = database.invites.find(({ code }) => code === params.code);
    if (!invite) throw new HttpError(404, 'invite_invalid');
    const trip = getTrip(database, invite.tripId);
    if (hasMember(database, trip.id, user.id)) return trip;
    if (invite.usedAt) throw new HttpError(404, 'invite_invalid');
    if (invite.platform !== getSessionPlatform(database, token))
      throw new HttpError(403, 'platform_mismatch');

    invite.usedAt = new Date(getNowMs()).toISOString();
    database.members.push(
      buildMember({ tripId: trip.id, userId: user.id, displayName: user.displayName, role: 'member' }),
    );
    trip.revision += 1;
    return trip;
  }),

  defineRoute('delete', '/trips/{tripId}/members/{userId}', ({ database, params }) =>
    deleteMember(database, params.tripId, params.userId),
  ),
];

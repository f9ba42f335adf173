import { describe, expect, it } from 'vitest';
import { castVote, createBranch, createItem, getSnapshot } from './support/factories.js';
import { createInvite, createSharedTrip, listNotificationTexts } from './support/sharing.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

describe('DELETE /trips/:tripId/members/:userId', () => {
  it.each(['owner', 'member'] as const)('ends the membership when the %s requests it', async (callerRole) => {
    const { trip, ...users } = await createSharedTrip(server);

    await users[callerRole].delete(`/trips/${trip.id}/members/${users.member.id}`);

    expect((await users.member.get('/trips')).body.data).toEqual([]);
  });

  it('forbids a member to remove another', async () => {
    const { member, trip } = await createSharedTrip(server);
    const otherMember = await server.createMember(trip.id);

    expect((await member.delete(`/trips/${trip.id}/members/${otherMember.id}`)).status).toBe(403);
  });

  it('forbids the owner to leave', async () => {
    const { owner, trip } = await createSharedTrip(server);

    expect((await owner.delete(`/trips/${trip.id}/members/${owner.id}`)).status).toBe(403);
  });

  it('revokes the trip’s open codes on removal', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const { code } = await createInvite(owner, trip.id);

    await owner.delete(`/trips/${trip.id}/members/${member.id}`);

    expect((await member.post(`/invites/${code}/accept`)).body.code).toBe('invite_invalid');
  });

  it('revokes only the member’s own open codes when they leave', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const openInvites = [await createInvite(member, trip.id), await createInvite(owner, trip.id)];

    await member.delete(`/trips/${trip.id}/members/${member.id}`);

    const responses = await Promise.all(
      openInvites.map(async ({ code }) => (await server.createUser()).post(`/invites/${code}/accept`)),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 200]);
  });

  it('keeps the member’s items', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const item = await createItem(member, trip.id);

    await owner.delete(`/trips/${trip.id}/members/${member.id}`);

    expect((await getSnapshot(owner, trip.id)).items).toEqual([item]);
  });

  it('deletes the member’s votes', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const { optionA } = await createBranch(owner, trip.id);
    await castVote(member, optionA);

    await owner.delete(`/trips/${trip.id}/members/${member.id}`);

    expect((await getSnapshot(owner, trip.id)).votes).toEqual([]);
  });

  it('removes the trip from the member’s inbox', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    await createItem(owner, trip.id);

    await owner.delete(`/trips/${trip.id}/members/${member.id}`);

    expect(await listNotificationTexts(member)).toEqual([]);
  });
});

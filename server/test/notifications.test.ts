import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { notifications } from '../src/db/schema/notifications.js';
import { setVote } from '../src/modules/votes/service.js';
import { runTripWrite } from '../src/modules/writes/service.js';
import { sendConcurrently } from './support/concurrency.js';
import {
  buildCreateChange,
  buildUpdateChange,
  castVote,
  createBranch,
  createItem,
  createRecord,
  updateRecord,
} from './support/factories.js';
import { createSharedTrip, listNotificationTexts } from './support/sharing.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

describe('trip activity', () => {
  it('notifies another member of a new item, with its source', async () => {
    const { owner, member, trip } = await createSharedTrip(server);

    const item = await createItem(member, trip.id, { title: 'Museum' });

    expect((await owner.get('/notifications')).body).toMatchObject({
      data: [
        {
          text: 'Jonas added “Museum”',
          tripTitle: 'Berlin',
          targetType: 'item',
          targetId: item.id,
          read: false,
        },
      ],
      unreadCount: 1,
    });
  });

  it('never notifies the actor', async () => {
    const { member, trip } = await createSharedTrip(server);

    await createItem(member, trip.id);

    expect(await listNotificationTexts(member)).toEqual([]);
  });

  it('reports making a branch as one change, named after the branch', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const item = await createItem(owner, trip.id);
    const [branchId, optionId] = [randomUUID(), randomUUID()];

    await member.post(`/trips/${trip.id}/batch`, {
      changes: [
        buildUpdateChange('items', item, { optionId }),
        buildCreateChange('options', { id: optionId, branchId, name: 'A' }),
        buildCreateChange('branches', { id: branchId, label: 'Morning', day: item.day }),
      ],
    });

    expect(await listNotificationTexts(owner)).toEqual(['Jonas added “Morning”']);
  });

  it('names the edited item, not one that the same edit renumbered', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const museum = await createItem(owner, trip.id, { title: 'Museum' });
    const zoo = await createItem(owner, trip.id, { title: 'Zoo' });

    await member.post(`/trips/${trip.id}/batch`, {
      changes: [
        buildUpdateChange('items', museum, { sortIndex: 1024 }),
        buildUpdateChange('items', zoo, { sortIndex: 2048, startAt: '2027-03-01T15:00:00.000Z' }),
      ],
    });

    expect(await listNotificationTexts(owner)).toEqual(['Jonas changed “Zoo”']);
  });

  it('reports a choice', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const { branch, optionB } = await createBranch(owner, trip.id);

    await updateRecord(member, 'branches', branch, { chosenOptionId: optionB.id });

    expect(await listNotificationTexts(owner)).toEqual(['Jonas made a choice for “Dinner”']);
  });

  it('reports a vote', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const { optionA } = await createBranch(owner, trip.id);

    await castVote(member, optionA);

    expect(await listNotificationTexts(owner)).toEqual(['Jonas voted on “Dinner”']);
  });

  it('reports a comment, with its album entry as the source', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const entry = await createRecord(owner, `/trips/${trip.id}/album-entries`, {
      type: 'note',
      text: 'Sunny',
    });

    await createRecord(member, `/trips/${trip.id}/comments`, { entryId: entry.id, text: 'Lucky' });

    expect((await owner.get('/notifications')).body.data).toMatchObject([
      { text: 'Jonas commented in the album', targetId: entry.id },
    ]);
  });

  it('does not report ticking an item', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const item = await createItem(owner, trip.id);

    await updateRecord(member, 'items', item, { done: true });

    expect(await listNotificationTexts(owner)).toEqual([]);
  });
});

describe('bursts', () => {
  it('merges photos of one actor', async () => {
    const { owner, member, trip } = await createSharedTrip(server);

    await sendConcurrently(12, () =>
      createRecord(member, `/trips/${trip.id}/album-entries`, { type: 'photo', photoId: randomUUID() }),
    );

    expect(await listNotificationTexts(owner)).toEqual(['Jonas added 12 photos']);
  });

  it('keeps different actors apart', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const otherMember = await server.createMember(trip.id, { displayName: 'Sora' });

    await createItem(member, trip.id);
    await createItem(otherMember, trip.id);

    expect(await listNotificationTexts(owner)).toEqual(['Sora added “Museum”', 'Jonas added “Museum”']);
  });

  it('does not merge into a notification that was read', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    await createItem(member, trip.id);
    await owner.post('/notifications/read');

    await createItem(member, trip.id, { title: 'Zoo' });

    expect(await listNotificationTexts(owner)).toEqual(['Jonas added “Zoo”', 'Jonas added “Museum”']);
  });

  it('does not merge into a notification that is older than 15 minutes', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    await createItem(member, trip.id);
    await server.database
      .update(notifications)
      .set({ createdAt: new Date(Date.now() - 16 * 60_000).toISOString() });

    await createItem(member, trip.id, { title: 'Zoo' });

    expect(await listNotificationTexts(owner)).toEqual(['Jonas added “Zoo”', 'Jonas added “Museum”']);
  });
});

describe('POST /notifications/read', () => {
  it('does not wait for a notification that a running write merges into', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const { branch, optionA } = await createBranch(member, trip.id);
    await castVote(member, optionA);

    await runTripWrite(server.database, trip.id, { userId: member.id }, async (write) => {
      await setVote(write, branch.id, optionA.id);
      await owner.post('/notifications/read');
    });

    expect((await owner.get('/notifications')).body.data).toMatchObject([
      { type: 'vote_cast', read: false },
      { type: 'plan_changed', read: true },
    ]);
  });
});

describe('POST /notifications/:notificationId/read', () => {
  it.each([
    ['marks the caller’s notification as read', 'owner', 0],
    ['ignores another user’s notification', 'member', 1],
  ] as const)('%s', async (_title, callerRole, expectedUnreadCount) => {
    const { trip, ...users } = await createSharedTrip(server);
    await createItem(users.member, trip.id);
    const [notification] = (await users.owner.get('/notifications')).body.data;

    await users[callerRole].post(`/notifications/${notification.id}/read`);

    expect((await users.owner.get('/notifications')).body.unreadCount).toBe(expectedUnreadCount);
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createItem } from './support/factories.js';
import { createSharedTrip } from './support/sharing.js';
import { startTestServer, type TestUser } from './support/testServer.js';

const server = await startTestServer();

/** Registers the owner's device, and lets the member add an item. */
async function createPendingPush() {
  const { owner, member, trip } = await createSharedTrip(server);
  const token = randomUUID();
  await owner.put('/me/push-token', { token });
  await createItem(member, trip.id);
  return { owner, member, trip, token };
}

function listDeliveries(token: string) {
  return server.push.deliveries.filter((delivery) => delivery.token === token);
}

describe('push notifications', () => {
  it('sends one message for a burst', async () => {
    const { member, trip, token } = await createPendingPush();
    const item = await createItem(member, trip.id);

    await server.runJobs();

    expect(listDeliveries(token)).toMatchObject([
      {
        platform: 'ios',
        title: 'Berlin',
        body: 'Jonas made 2 changes to the plan',
        data: { tripId: trip.id, targetType: 'item', targetId: item.id },
      },
    ]);
  });

  it.each([
    ['turned notifications off', (user: TestUser) => user.patch('/me', { notificationsEnabled: false })],
    ['signed out', (user: TestUser) => user.post('/auth/sign-out')],
    ['read the notification', (user: TestUser) => user.post('/notifications/read')],
  ])('sends nothing after the recipient %s', async (_title, sendRequest) => {
    const { owner, token } = await createPendingPush();

    await sendRequest(owner);
    await server.runJobs();

    expect(listDeliveries(token)).toEqual([]);
  });

  it('sends nothing to a device that another user has registered since', async () => {
    const { token } = await createPendingPush();

    await (await server.createUser()).put('/me/push-token', { token });
    await server.runJobs();

    expect(listDeliveries(token)).toEqual([]);
  });

  it('retries after a gateway failure', async () => {
    const { token } = await createPendingPush();
    vi.spyOn(server.push, 'sendMessage').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await server.runJobs();
    expect(listDeliveries(token)).toEqual([]);

    await server.runJobs();

    expect(listDeliveries(token)).toHaveLength(1);
  });

  it('deletes a token that the gateway reports as unregistered', async () => {
    const { trip, token } = await createPendingPush();
    vi.spyOn(server.push, 'sendMessage').mockResolvedValueOnce({ unregisteredTokens: [token] });
    await server.runJobs();

    await createItem(await server.createMember(trip.id), trip.id);
    await server.runJobs();

    expect(listDeliveries(token)).toEqual([]);
  });
});

import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { notifyUser } from '../../src/modules/notifications/delivery.js';
import { startLoopbackServer } from '../ai/loopbackServers.js';
import { countStatuses, sendConcurrently } from '../support/concurrency.js';
import { createItem, createTrip, getSnapshot, updateRecord } from '../support/factories.js';
import { createDeployment } from './deployment.js';

const pushGateway = await startLoopbackServer('POST', '/api/push');
pushGateway.setHandlers(() => ({ logs: [] }));
afterAll(() => pushGateway.close());

const deployment = await createDeployment();
const settings = { PUSH_GATEWAY_URL: pushGateway.origin };
const [first, second] = await Promise.all([
  deployment.startInstance(settings),
  deployment.startInstance(settings),
]);

function selectInstance(index: number) {
  return index % 2 === 0 ? first : second;
}

describe('two instances on one database', () => {
  it('share the sign-in limit', async () => {
    const responses = await sendConcurrently(10, (index) =>
      selectInstance(index).createClient().post('/auth/request-code', { email: 'limited@example.com' }),
    );

    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 5 });
  });

  it("accept each other's sign-in codes", async () => {
    const email = 'mia@example.com';
    await first.createClient().post('/auth/request-code', { email });
    const code = deployment.smtpServer.getLastCode(email);

    const response = await second.createClient().post('/auth/verify', { email, code, platform: 'ios' });

    expect(response.status).toBe(200);
  });

  it('both refuse a token that was signed out on one', async () => {
    const user = await deployment.createUser();
    await second.createClient(user).get('/me');

    await first.createClient(user).post('/auth/sign-out');

    expect((await second.createClient(user).get('/me')).status).toBe(401);
  });

  it("never serve a cached snapshot after the other's write", async () => {
    const user = await deployment.createUser();
    const trip = await createTrip(user);
    await getSnapshot(second.createClient(user), trip.id);

    const item = await createItem(first.createClient(user), trip.id);

    expect((await getSnapshot(second.createClient(user), trip.id)).items).toEqual([item]);
  });

  it('accept exactly one of several racing writes', async () => {
    const user = await deployment.createUser();
    const item = await createItem(user, (await createTrip(user)).id);

    const responses = await sendConcurrently(8, (index) =>
      updateRecord(selectInstance(index).createClient(user), 'items', item, { costMinor: index }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 7 });
  });

  it('run each job once', async () => {
    const user = await deployment.createUser();
    await user.put('/me/push-token', { token: 'device-token' });
    const notification = {
      userId: user.id,
      type: 'draft_ready',
      targetType: 'aiJob',
      targetId: randomUUID(),
      summary: 'Ready',
    } as const;

    await sendConcurrently(30, () =>
      runTransaction(deployment.database, (transaction) => notifyUser(transaction, notification)),
    );

    await expect.poll(() => deployment.database.$count(sql`graphile_worker.jobs`)).toBe(0);
    expect(pushGateway.requests).toHaveLength(30);
  });
});

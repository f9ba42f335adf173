import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { enqueueJob } from '../../src/jobs/queue.js';
import { incrementTripRevision } from '../../src/modules/writes/revisions.js';
import { sendConcurrently, waitForBlockedQuery } from '../support/concurrency.js';
import { buildCreateChange, buildItemInput, createTrip, getSnapshot } from '../support/factories.js';
import type { ServerProcess } from '../support/serverProcess.js';
import type { TestClient } from '../support/testClient.js';
import { createDeployment } from './deployment.js';

const WRITER_COUNT = 8;

const deployment = await createDeployment();
const { database } = deployment;
const user = await deployment.createUser();

/** Each batch creates an item and a to-do, and both hold the batch's idempotency key as their text. */
function buildBatch() {
  const key = randomUUID();
  return {
    key,
    changes: [
      buildCreateChange('items', buildItemInput({ title: key })),
      buildCreateChange('todos', { text: key }),
    ],
  };
}

type Batch = ReturnType<typeof buildBatch>;

function sendBatch(client: TestClient, tripId: string, { key, changes }: Batch) {
  return client.post(`/trips/${tripId}/batch`, { changes }, { 'Idempotency-Key': key });
}

/** Sends batches from several writers, and calls `causeFault` after every 20 acknowledged ones. */
async function writeThroughFaults(
  client: TestClient,
  tripId: string,
  faultCount: number,
  causeFault: () => Promise<unknown>,
) {
  const attempts: (Batch & { status?: number })[] = [];
  const listAcknowledgedKeys = () => attempts.filter(({ status }) => status === 200).map(({ key }) => key);
  let isRunning = true;

  const writers = sendConcurrently(WRITER_COUNT, async () => {
    while (isRunning) {
      const batch = buildBatch();
      const response = await sendBatch(client, tripId, batch).catch(() => undefined);
      attempts.push({ ...batch, status: response?.status });
      if (!response) return;
    }
  });

  for (let faultIndex = 0; faultIndex < faultCount; faultIndex++) {
    const targetCount = listAcknowledgedKeys().length + 20;
    await vi.waitUntil(() => listAcknowledgedKeys().length >= targetCount, { timeout: 30_000 });
    await causeFault();
  }
  isRunning = false;
  await writers;

  return {
    acknowledgedKeys: listAcknowledgedKeys(),
    failedBatches: attempts.filter(({ status }) => status !== 200),
  };
}

async function listStoredKeys(tripId: string) {
  const { items, todos } = await getSnapshot(user, tripId);
  return { itemKeys: items.map(({ title }) => title).sort(), todoKeys: todos.map(({ text }) => text).sort() };
}

describe.each([
  {
    fault: 'SIGKILL',
    faultCount: 1,
    causeFault: (instance: ServerProcess) => instance.stopProcess('SIGKILL'),
  },
  { fault: 'dropped PostgreSQL connections', faultCount: 5, causeFault: deployment.dropInstanceConnections },
])('after $fault under write load', ({ faultCount, causeFault }) => {
  const tripId = randomUUID();
  let outcome: Awaited<ReturnType<typeof writeThroughFaults>>;

  beforeAll(async () => {
    await createTrip(user, { id: tripId });
    const instance = await deployment.startInstance();
    outcome = await writeThroughFaults(instance.createClient(user), tripId, faultCount, () =>
      causeFault(instance),
    );
    await instance.stopProcess();
  });

  it('every acknowledged batch is stored', async () => {
    expect((await listStoredKeys(tripId)).itemKeys).toEqual(expect.arrayContaining(outcome.acknowledgedKeys));
  });

  it('no batch is half applied', async () => {
    const { itemKeys, todoKeys } = await listStoredKeys(tripId);

    expect(itemKeys).toEqual(todoKeys);
  });

  it('retrying the failed batches stores each exactly once', async () => {
    const { acknowledgedKeys, failedBatches } = outcome;
    expect(failedBatches).not.toEqual([]);

    await Promise.all(failedBatches.map((batch) => sendBatch(user, tripId, batch)));

    const expectedKeys = [...acknowledgedKeys, ...failedBatches.map(({ key }) => key)].sort();
    expect((await listStoredKeys(tripId)).itemKeys).toEqual(expectedKeys);
  });
});

describe('a running server', () => {
  let instance: Awaited<ReturnType<typeof deployment.startInstance>>;
  let client: TestClient;

  beforeAll(async () => {
    instance = await deployment.startInstance();
    client = instance.createClient(user);
    return () => instance.stopProcess();
  });

  it('answers 503 to each write whose PostgreSQL connection drops', async () => {
    const trip = await createTrip(user);

    const { failedBatches } = await writeThroughFaults(
      client,
      trip.id,
      5,
      deployment.dropInstanceConnections,
    );

    expect(new Set(failedBatches.map(({ status }) => status))).toEqual(new Set([503]));
  });

  async function startOutage() {
    onTestFinished(() => deployment.allowNewConnections(true));
    await deployment.allowNewConnections(false);
    await deployment.dropInstanceConnections();
  }

  it('serves requests again after a PostgreSQL outage', async () => {
    await startOutage();
    await expect
      .poll(() => client.get('/trips'))
      .toMatchObject({ status: 503, body: { code: 'database_unavailable' } });

    await deployment.allowNewConnections(true);

    await expect.poll(() => client.get('/trips')).toMatchObject({ status: 200 });
  });

  it('runs jobs again after an outage interrupted one', async () => {
    await runTransaction(database, async (transaction) => {
      await transaction.execute(sql`lock table invites`);
      await enqueueJob(database, 'deleteExpiredData', {});
      await waitForBlockedQuery(database);
      await startOutage();
      await expect.poll(instance.getLog).toContain('Unhandled rejection');
    });

    await deployment.allowNewConnections(true);
    await enqueueJob(database, 'deletePhotoFiles', { photos: [] });

    await expect
      .poll(() => database.$count(sql`graphile_worker.jobs`, sql`task_identifier = 'deletePhotoFiles'`))
      .toBe(0);
  });
});

describe('SIGTERM', () => {
  it('lets a pending write finish before the process exits', async () => {
    const instance = await deployment.startInstance();
    const client = instance.createClient(user);
    const trip = await createTrip(user);

    const { response, exitCode } = await runTransaction(database, async (transaction) => {
      await incrementTripRevision(transaction, trip.id);
      const response = sendBatch(client, trip.id, buildBatch());
      await waitForBlockedQuery(database);
      const exitCode = instance.stopProcess('SIGTERM');
      await expect.poll(instance.getLog).toContain('Shutting down');
      return { response, exitCode };
    });

    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

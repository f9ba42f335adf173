import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { enqueueJob } from '../src/jobs/queue.js';
import { unlockAbandonedJobs } from '../src/jobs/unlockAbandonedJobs.js';
import { startWorker } from '../src/jobs/worker.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { database } = server;

beforeEach(async () => {
  await database.execute(sql`delete from graphile_worker._private_jobs`);
});

/** Locks the unlocked jobs as one worker would have done `interval` ago. */
async function lockJobs(interval: string) {
  await database.execute(sql`
    update graphile_worker._private_jobs set locked_by = 'pool-1', locked_at = now() - ${interval}::interval
    where locked_at is null`);
}

async function createLockedJob(interval: string) {
  await enqueueJob(database, 'deletePhotoFiles', { photos: [] });
  await lockJobs(interval);
}

function countLockedJobs() {
  return database.$count(sql`graphile_worker.jobs`, sql`locked_at is not null`);
}

describe('a locked job', () => {
  it('runs again within a minute once its lock is 10 minutes old', async () => {
    await createLockedJob('10 minutes');
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const worker = await startWorker(server);
    onTestFinished(() => worker.stop());

    vi.advanceTimersByTime(60_000);
    vi.useRealTimers();

    await expect.poll(() => database.$count(sql`graphile_worker.jobs`)).toBe(0);
  });

  it('stays locked for 9 minutes', async () => {
    await createLockedJob('9 minutes');

    await unlockAbandonedJobs(database);

    expect(await countLockedJobs()).toBe(1);
  });

  it('stays locked while its worker runs another job', async () => {
    await createLockedJob('1 hour');
    await createLockedJob('1 second');

    await unlockAbandonedJobs(database);

    expect(await countLockedJobs()).toBe(2);
  });

  it('stays locked if it is a quality draft', async () => {
    await enqueueJob(database, 'runQualityDraft', { jobId: randomUUID() });
    await lockJobs('14 minutes');

    await unlockAbandonedJobs(database);

    expect(await countLockedJobs()).toBe(1);
  });
});

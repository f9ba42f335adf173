import { once } from 'node:events';
import http from 'node:http';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { sendConcurrently, waitForBlockedQuery } from '../support/concurrency.js';
import { createTrip } from '../support/factories.js';
import { uploadPhoto } from '../support/photos.js';
import type { TestUser } from '../support/testServer.js';
import { createDeployment } from './deployment.js';

const PHOTO_BYTES = 15 * 1024 * 1024;

const deployment = await createDeployment();
const instance = await deployment.startInstance();
const user = await deployment.createUser();
const client = instance.createClient(user);
const trip = await createTrip(user);

/** Declares a 15 MB photo and sends only its first bytes. Resolves when the server has read the headers. */
async function startStalledUpload(uploader: TestUser) {
  const request = http.request(`${instance.url}/trips/${trip.id}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${uploader.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': PHOTO_BYTES,
      expect: '100-continue',
    },
  });
  // Destroying a request that has no response emits an error.
  request.on('error', () => {});
  const status = new Promise((resolve) => request.on('response', ({ statusCode }) => resolve(statusCode)));
  await once(request, 'continue');
  request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\nabc');
  return { status, disconnect: () => request.destroy() };
}

/** Starts one upload more than 120 MB allow, and disconnects all of them after the first response. */
async function exceedUploadLimit() {
  const uploads = await sendConcurrently(9, async () =>
    startStalledUpload(await deployment.createMember(trip.id)),
  );
  const firstStatus = await Promise.race(uploads.map(({ status }) => status));
  for (const { disconnect } of uploads) disconnect();
  return firstStatus;
}

describe('concurrent uploads', () => {
  it('are refused above 120 MB, before the body has arrived', async () => {
    expect(await exceedUploadLimit()).toBe(503);
  });

  it('release their memory when the client disconnects during the body', async () => {
    await exceedUploadLimit();

    await expect.poll(() => uploadPhoto(client, trip.id)).toMatchObject({ status: 201 });
  });

  it('end when the client disconnects during the token check', async () => {
    await runTransaction(deployment.database, async (transaction) => {
      await transaction.execute(sql`lock table sessions`);
      const uploads = await sendConcurrently(8, () => startStalledUpload(user));
      for (const { disconnect } of uploads) disconnect();
      await waitForBlockedQuery(deployment.database);
    });

    // The first upload can overtake the disconnected ones.
    await uploadPhoto(client, trip.id);
    await expect.poll(() => uploadPhoto(client, trip.id)).toMatchObject({ status: 201 });
  });

  it('release their memory when they are answered', async () => {
    const file = Buffer.alloc(PHOTO_BYTES);
    for (let index = 0; index < 8; index++) await uploadPhoto(client, trip.id, { file });

    expect((await uploadPhoto(client, trip.id)).status).toBe(201);
  });
});

describe("one member's stalled uploads", () => {
  /** Starts `uploadCount` uploads that stay open until the test ends, and returns the first response's status. */
  async function exceedUserUploadLimit(uploadCount: number) {
    const member = await deployment.createMember(trip.id);
    const uploads = await sendConcurrently(uploadCount, () => startStalledUpload(member));
    onTestFinished(() => uploads.forEach(({ disconnect }) => disconnect()));
    return Promise.race(uploads.map(({ status }) => status));
  }

  it('are refused above 30 MB', async () => {
    expect(await exceedUserUploadLimit(3)).toBe(429);
  });

  it("do not block another member's upload", async () => {
    await exceedUserUploadLimit(9);

    expect((await uploadPhoto(client, trip.id)).status).toBe(201);
  });
});

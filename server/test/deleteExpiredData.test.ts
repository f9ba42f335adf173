import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { photos } from '../src/db/schema/photos.js';
import { votes } from '../src/db/schema/votes.js';
import { deleteExpiredData } from '../src/jobs/deleteExpiredData.js';
import { startWorker } from '../src/jobs/worker.js';
import { buildDraftRequest } from './ai/factories.js';
import {
  buildItemInput,
  castVote,
  createBranch,
  createItem,
  createRecord,
  createTrip,
  deleteRecord,
} from './support/factories.js';
import { createPhoto } from './support/photos.js';
import { createInvite, createSharedTrip } from './support/sharing.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { database } = server;

async function backdateColumn(table: string, column: string, interval: string) {
  await database.execute(sql.raw(`update ${table} set ${column} = ${column} - interval '${interval}'`));
}

/** Runs the clean-up now, and again as if `dayCount` days had passed. */
async function runCleanUpOverDays(dayCount: number) {
  await deleteExpiredData(database);
  await backdateColumn('photos', 'unreferenced_since', `${dayCount} days`);
  await backdateColumn('votes', 'orphaned_since', `${dayCount} days`);
  await deleteExpiredData(database);
}

async function createUploadedPhoto() {
  const user = await server.createUser();
  const trip = await createTrip(user);
  const { id: photoId } = await createPhoto(user, trip.id);
  return { user, trip, photoId };
}

async function hasPhoto(photoId: string) {
  return (await database.$count(photos, eq(photos.id, photoId))) === 1;
}

describe('expiring rows', () => {
  async function fillExpiringTables() {
    const { owner, trip } = await createSharedTrip(server);
    await server.anonymous.post('/auth/request-code', { email: owner.email });
    await createInvite(owner, trip.id);
    await owner.post('/ai/drafts', buildDraftRequest());
    await owner.post('/invites/K7QM2XHD/accept');
    await owner.post(`/trips/${trip.id}/items`, buildItemInput(), { 'Idempotency-Key': randomUUID() });
  }

  it.each([
    ['sign_in_codes', '1 hour', 'created_at'],
    ['invite_failures', '1 hour', 'created_at'],
    ['ai_requests', '1 day', 'created_at'],
    ['invites', '7 days', 'expires_at'],
    ['ai_jobs', '30 days', 'created_at'],
    ['write_results', '30 days', 'created_at'],
    ['notifications', '90 days', 'created_at'],
    ['sessions', '180 days', 'expires_at'],
  ])('are kept in %s for %s', async (table, interval, column) => {
    await fillExpiringTables();
    await deleteExpiredData(database);
    expect(await database.$count(sql.raw(table))).toBeGreaterThan(0);

    await backdateColumn(table, column, interval);
    await deleteExpiredData(database);

    expect(await database.$count(sql.raw(table))).toBe(0);
  });

  it('are deleted when a worker starts after missing the daily run', async () => {
    await (await startWorker(server)).stop();
    await expect.poll(() => database.$count(sql`graphile_worker._private_known_crontabs`)).toBe(1);
    await backdateColumn('graphile_worker._private_known_crontabs', 'known_since', '2 days');
    await fillExpiringTables();
    await backdateColumn('sign_in_codes', 'created_at', '1 hour');

    const worker = await startWorker(server);
    onTestFinished(() => worker.stop());

    await expect.poll(() => database.$count(sql`sign_in_codes`)).toBe(0);
  });
});

describe('an unreferenced photo', () => {
  it('is kept for 29 days', async () => {
    const { photoId } = await createUploadedPhoto();

    await runCleanUpOverDays(29);

    expect(await hasPhoto(photoId)).toBe(true);
  });

  it('is deleted with its files after 30 days', async () => {
    const { photoId } = await createUploadedPhoto();
    await server.runJobs();
    expect(server.photoStorage.countFiles(photoId)).toBe(2);

    await runCleanUpOverDays(30);
    await server.runJobs();

    expect(server.photoStorage.countFiles(photoId)).toBe(0);
  });

  it('gets 30 more days each time it loses its last reference', async () => {
    const { user, trip, photoId } = await createUploadedPhoto();
    await runCleanUpOverDays(29);
    const item = await createItem(user, trip.id, { photoIds: [photoId] });
    await runCleanUpOverDays(1);
    await deleteRecord(user, 'items', item);

    await runCleanUpOverDays(29);

    expect(await hasPhoto(photoId)).toBe(true);
  });
});

describe('a referenced photo', () => {
  it('is kept in an item', async () => {
    const { user, trip, photoId } = await createUploadedPhoto();
    await createItem(user, trip.id, { photoIds: [photoId] });

    await runCleanUpOverDays(30);

    expect(await hasPhoto(photoId)).toBe(true);
  });

  it('is kept in the album', async () => {
    const { user, trip, photoId } = await createUploadedPhoto();
    await createRecord(user, `/trips/${trip.id}/album-entries`, { type: 'photo', photoId });

    await runCleanUpOverDays(30);

    expect(await hasPhoto(photoId)).toBe(true);
  });

  it('is kept as the cover', async () => {
    const { user, trip, photoId } = await createUploadedPhoto();
    await user.patch(`/trips/${trip.id}`, { updatedAt: trip.updatedAt, coverPhotoId: photoId });

    await runCleanUpOverDays(30);

    expect(await hasPhoto(photoId)).toBe(true);
  });
});

describe('votes', () => {
  it('are deleted 30 days after their option, and otherwise kept', async () => {
    const { owner, member, trip } = await createSharedTrip(server);
    const { optionA, optionB } = await createBranch(owner, trip.id);
    await castVote(owner, optionA);
    await castVote(member, optionB);
    await deleteRecord(owner, 'options', optionA);

    await runCleanUpOverDays(30);

    expect(await database.select().from(votes)).toMatchObject([{ optionId: optionB.id }]);
  });
});

import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { aiJobs } from '../../src/db/schema/aiJobs.js';
import type { DraftJob } from '../../src/modules/ai/schemas.js';
import { startTestServer, type TestUser } from '../support/testServer.js';
import { buildDraftRequest, listTitles } from './factories.js';

const server = await startTestServer();
let user: TestUser;
let job: DraftJob;

beforeEach(async () => {
  server.itineraryModel.reset();
  user = await server.createUser();
  job = (
    await user.post('/ai/drafts', buildDraftRequest({ endDate: '2027-04-07', dailyBudgetMinor: 20_000 }))
  ).body;
});

async function listTrips() {
  return (await user.get('/trips')).body.data;
}

it('creates no trip before Accept', async () => {
  expect(await listTrips()).toEqual([]);
});

it("creates an AI trip with the draft's items, and the daily budget for every day", async () => {
  const { body: snapshot } = await user.post(`/ai/jobs/${job.id}/accept`);

  expect(snapshot.trip).toMatchObject({
    title: '3 days in Kyoto',
    createdByAi: true,
    partySize: 2,
    budgetMinor: 60_000,
  });
  expect(listTitles(snapshot.items).sort()).toEqual(listTitles(job.result!.items).sort());
});

it('uses the edited title', async () => {
  const response = await user.post(`/ai/jobs/${job.id}/accept`, { title: 'Cherry blossoms' });

  expect(response.body.trip.title).toBe('Cherry blossoms');
});

it('creates one trip for concurrent accepts, and returns it to each', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => user.post(`/ai/jobs/${job.id}/accept`)));

  expect(responses.map(({ body }) => body.trip.id)).toEqual(Array(3).fill(job.result!.tripId));
  expect(await listTrips()).toHaveLength(1);
});

it('writes nothing if one record cannot be stored', async () => {
  job.result!.items.at(-1)!.title = '';
  await server.database.update(aiJobs).set({ result: job.result }).where(eq(aiJobs.id, job.id));

  await user.post(`/ai/jobs/${job.id}/accept`);

  expect(await listTrips()).toEqual([]);
  expect((await user.get(`/ai/jobs/${job.id}`)).body.acceptedAt).toBeNull();
});

it('no longer lists an accepted job', async () => {
  await user.post(`/ai/jobs/${job.id}/accept`);

  expect((await user.get('/ai/jobs')).body.data).toEqual([]);
});

it('does not bring back a deleted trip', async () => {
  await user.post(`/ai/jobs/${job.id}/accept`);
  await user.delete(`/trips/${job.result!.tripId}`);

  expect((await user.post(`/ai/jobs/${job.id}/accept`)).status).toBe(404);
});

it('refuses a failed job', async () => {
  server.itineraryModel.setReplies('outline', '');
  const { body: failedJob } = await user.post('/ai/drafts', buildDraftRequest());

  expect((await user.post(`/ai/jobs/${failedJob.id}/accept`)).body.code).toBe('ai_job_not_done');
});

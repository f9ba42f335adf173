import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSearchError } from '../../src/adapters/webSearch.js';
import type { AppDependencies } from '../../src/app.js';
import { aiJobs, aiRequests } from '../../src/db/schema/aiJobs.js';
import { startWorker } from '../../src/jobs/worker.js';
import { deleteExpiredAiJobs } from '../../src/modules/ai/jobs/deleteExpiredJobs.js';
import { runQualityDraft } from '../../src/modules/ai/service.js';
import { buildDefaultReply, getPromptData, waitForAbort } from '../fakes/fakeItineraryModel.js';
import { sendConcurrently } from '../support/concurrency.js';
import { createTrip } from '../support/factories.js';
import { createPhoto } from '../support/photos.js';
import { startTestServer, type TestUser } from '../support/testServer.js';
import { buildChoice, buildDayPlan, buildDraftRequest, buildSlot } from './factories.js';

const server = await startTestServer();
const serverWithoutModel = await startTestServer<Partial<AppDependencies>>({ itineraryModel: null });
const serverWithoutSearch = await startTestServer<Partial<AppDependencies>>({ webSearch: null });
const { itineraryModel: model, webSearch, database } = server;

const PAST = '2020-01-01T00:00:00.000Z';
const WAIT_OPTIONS = { timeout: 20_000 };
const searchResult = { url: 'https://guide.example/temple', title: 'Temple', snippet: 'Open from 9.' };
let user: TestUser;

beforeEach(async () => {
  model.reset();
  webSearch.reset();
  user = await server.createUser();
});

afterEach(() => database.delete(aiJobs));

function requestQualityDraft(fields: object = {}) {
  return user.post('/ai/drafts', buildDraftRequest({ mode: 'quality', ...fields }));
}

async function getJob(jobId: string) {
  return (await user.get(`/ai/jobs/${jobId}`)).body;
}

async function completeQualityDraft() {
  const { body } = await requestQualityDraft();
  await server.runJobs();
  return getJob(body.id);
}

async function listNotifications() {
  return (await user.get('/notifications')).body.data;
}

function waitForPrompt(promptName: string) {
  return vi.waitUntil(() => model.getRequests(promptName)[0], WAIT_OPTIONS);
}

describe('a quality draft', () => {
  it('is queued at once', async () => {
    expect((await requestQualityDraft()).body).toMatchObject({ status: 'queued', result: null });
  });

  it('uses the stronger model for queries, outline and days', async () => {
    await completeQualityDraft();

    expect(model.requests.map(({ replyFormat, tier }) => `${replyFormat.name} ${tier}`)).toEqual([
      'search_queries quality',
      'outline quality',
      'day_plan quality',
    ]);
  });

  it('gives the model each search result once, as data', async () => {
    webSearch.results = [searchResult];

    await completeQualityDraft();

    expect(getPromptData(model.getRequests('day_plan')[0]!).searchResults).toEqual([searchResult]);
  });

  it.each([
    ['links a URL that the search returned', searchResult.url, [searchResult.url]],
    ['drops any other URL', 'https://invented.example/', []],
  ])('%s', async (_name, sourceUrl, expected) => {
    webSearch.results = [searchResult];
    model.setReplies(
      'day_plan',
      buildDayPlan(buildSlot('09:00-11:00', buildChoice('Temple', { sourceUrl }))),
    );

    expect((await completeQualityDraft()).result.items[0].links).toEqual(expected);
  });

  it('notifies its user when it is done', async () => {
    const job = await completeQualityDraft();

    expect(await listNotifications()).toMatchObject([
      { text: 'Your draft for Kyoto, Japan is ready', targetId: job.id, tripId: null },
    ]);
  });

  it('notifies its user when it fails', async () => {
    webSearch.results = new WebSearchError('unreachable');

    await completeQualityDraft();

    expect(await listNotifications()).toMatchObject([{ type: 'draft_failed' }]);
  });

  it('is never run once it is cancelled', async () => {
    const { body: job } = await requestQualityDraft();

    await user.delete(`/ai/jobs/${job.id}`);
    await server.runJobs();

    expect(model.requests).toEqual([]);
  });

  it('does not delay other background jobs, however many are running', async () => {
    model.setReplies('search_queries', waitForAbort);
    await sendConcurrently(12, async () =>
      (await server.createUser()).post('/ai/drafts', buildDraftRequest({ mode: 'quality' })),
    );
    const trip = await createTrip(user);
    await createPhoto(user, trip.id);
    await user.delete(`/trips/${trip.id}`);

    const worker = await startWorker(server);
    onTestFinished(() => worker.stop());

    await expect.poll(() => server.photoStorage.countFiles(trip.id)).toBe(0);
  });

  it('is finished by another worker after its own shuts down', async () => {
    model.setReplies('outline', waitForAbort, buildDefaultReply);
    const { body: job } = await requestQualityDraft();
    const shutdown = new AbortController();
    const firstRun = runQualityDraft(server, job.id, shutdown.signal);
    await waitForPrompt('outline');

    shutdown.abort();
    await expect(firstRun).rejects.toThrow();
    await server.runJobs();

    expect((await getJob(job.id)).status).toBe('done');
  });
});

describe('a running job', () => {
  it('reports how many days are done', async () => {
    const id = randomUUID();
    model.setReplies('day_plan', buildDefaultReply, waitForAbort);

    void user.post('/ai/drafts', buildDraftRequest({ id, endDate: '2027-04-07' }));

    await expect
      .poll(async () => (await getJob(id)).progress, WAIT_OPTIONS)
      .toEqual({ step: 'days', completedCount: 1, totalCount: 3 });
  });

  it('aborts its model request when it is cancelled', async () => {
    const id = randomUUID();
    model.setReplies('outline', waitForAbort);
    const response = user.post('/ai/drafts', buildDraftRequest({ id }));
    const modelRequest = await waitForPrompt('outline');

    await user.delete(`/ai/jobs/${id}`);

    expect((await response).body.code).toBe('ai_job_not_found');
    expect(modelRequest.signal.aborted).toBe(true);
  });

  it('answers a repeated request with the same job, and runs once', async () => {
    const request = buildDraftRequest({ id: randomUUID() });

    const [first, second] = await Promise.all([
      user.post('/ai/drafts', request),
      user.post('/ai/drafts', request),
    ]);

    expect(second.body.result).toEqual(first.body.result);
    expect(model.getRequests('outline')).toHaveLength(1);
  });
});

describe('a job whose process died', () => {
  async function createAbandonedJob() {
    const { body: job } = await requestQualityDraft();
    await database.update(aiJobs).set({ status: 'running', deadlineAt: PAST }).where(eq(aiJobs.id, job.id));
    model.setReplies('search_queries', waitForAbort);
    return job;
  }

  it('reads as failed after its deadline', async () => {
    const job = await createAbandonedJob();

    expect(await getJob(job.id)).toMatchObject({ status: 'failed', error: 'timeout' });
  });

  it('sends no model request after its deadline', async () => {
    await createAbandonedJob();

    await server.runJobs();

    expect(model.requests).toHaveLength(0);
  });

  it('sends one notification, though nobody reads the job', async () => {
    await createAbandonedJob();

    await server.runJobs();

    expect(await listNotifications()).toMatchObject([{ type: 'draft_failed' }]);
  });
});

describe('access', () => {
  it.each([
    ['GET', ''],
    ['DELETE', ''],
    ['POST', '/accept'],
  ] as const)("answers %s /ai/jobs/:jobId%s with 404 for another user's job", async (method, suffix) => {
    const { body: job } = await user.post('/ai/drafts', buildDraftRequest());
    const otherUser = await server.createUser();

    expect((await otherUser.sendRequest(method, `/ai/jobs/${job.id}${suffix}`)).status).toBe(404);
  });

  it("refuses the ID of another user's job", async () => {
    const { body: job } = await user.post('/ai/drafts', buildDraftRequest());
    const otherUser = await server.createUser();

    expect((await otherUser.post('/ai/drafts', buildDraftRequest({ id: job.id }))).body.code).toBe(
      'id_in_use',
    );
  });

  it("lists only the user's own jobs", async () => {
    const { body: job } = await requestQualityDraft();
    await (await server.createUser()).post('/ai/drafts', buildDraftRequest());

    expect((await user.get('/ai/jobs')).body.data).toMatchObject([{ id: job.id }]);
  });
});

describe('limits', () => {
  it('admits three of five concurrent jobs', async () => {
    const responses = await Promise.all([1, 2, 3, 4, 5].map(() => requestQualityDraft()));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 429, 429]);
  });

  it('refuses request 101 of a day, and counts cancelled jobs', async () => {
    await database.insert(aiRequests).values(Array(99).fill({ userId: user.id }));
    await user.delete(`/ai/jobs/${(await requestQualityDraft()).body.id}`);

    expect(await requestQualityDraft()).toMatchObject({ status: 429, body: { code: 'ai_daily_limit' } });
  });

  it('counts only the requests of the last 24 hours', async () => {
    await database.insert(aiRequests).values([{ userId: user.id }, { userId: user.id, createdAt: PAST }]);

    expect((await user.get('/ai/status')).body.remainingRequestCount).toBe(99);
  });

  it('deletes jobs after 30 days', async () => {
    const { body: oldJob } = await requestQualityDraft();
    const { body: newJob } = await requestQualityDraft();
    await database.update(aiJobs).set({ createdAt: PAST }).where(eq(aiJobs.id, oldJob.id));

    await deleteExpiredAiJobs(database);

    expect((await user.get('/ai/jobs')).body.data).toMatchObject([{ id: newJob.id }]);
  });
});

describe('configuration', () => {
  it('answers 503 without a model', async () => {
    const response = await (await serverWithoutModel.createUser()).post('/ai/drafts', buildDraftRequest());

    expect(response).toMatchObject({ status: 503, body: { code: 'ai_unavailable' } });
  });

  it('answers 503 to a quality draft without a web search', async () => {
    const response = await (
      await serverWithoutSearch.createUser()
    ).post('/ai/drafts', buildDraftRequest({ mode: 'quality' }));

    expect(response).toMatchObject({ status: 503, body: { code: 'ai_search_unavailable' } });
  });
});

import { sql } from 'drizzle-orm';
import { fastify } from 'fastify';
import { afterAll, describe, expect, it } from 'vitest';
import { buildDraftRequest } from '../ai/factories.js';
import { buildItemInput, createTrip } from '../support/factories.js';
import { uploadPhoto } from '../support/photos.js';
import { createInvite } from '../support/sharing.js';
import { createDeployment } from './deployment.js';

// Stands in for the model, the push gateway and S3. Like some real servers, it quotes what it refuses.
const failingServer = fastify({ forceCloseConnections: true });
failingServer.removeAllContentTypeParsers();
failingServer.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
failingServer.all('/*', ({ body }, reply) =>
  reply.status(500).send({ error: { message: `Cannot process ${String(body).match(/Confidential/)}` } }),
);
const failingUrl = await failingServer.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => failingServer.close());

const deployment = await createDeployment();
const instance = await deployment.startInstance({
  LOG_LEVEL: 'debug',
  PUSH_GATEWAY_URL: failingUrl,
  AI_BASE_URL: failingUrl,
  AI_FAST_MODEL: 'small',
  AI_QUALITY_MODEL: 'large',
  S3_ENDPOINT: failingUrl,
  S3_BUCKET: 'photos',
  S3_ACCESS_KEY_ID: 'access-key',
  S3_SECRET_ACCESS_KEY: 'secret-key',
});
const user = await deployment.createUser();
const client = instance.createClient(user);
const trip = await createTrip(client);

function requestUndeliverableCode(email: string) {
  deployment.smtpServer.refusedRecipients.add(email);
  return client.post('/auth/request-code', { email });
}

/** Returns the log once it holds every line written so far. */
async function readLog() {
  const { headers } = await client.get('/me');
  await expect.poll(instance.getLog).toContain(headers['x-request-id']);
  return instance.getLog();
}

describe('while every outside service fails', () => {
  it('sign-in answers mail_unavailable', async () => {
    expect(await requestUndeliverableCode('mia@example.com')).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  it('a photo upload answers storage_unavailable', async () => {
    expect(await uploadPhoto(client, trip.id)).toMatchObject({
      status: 503,
      body: { code: 'storage_unavailable' },
    });
  });

  it('a draft fails with model_unavailable', async () => {
    const response = await client.post('/ai/drafts', buildDraftRequest());

    expect(response.body).toMatchObject({ status: 'failed', error: 'model_unavailable' });
  });

  it('a push is kept for a retry, and its notification is in the inbox', async () => {
    const member = await deployment.createMember(trip.id);
    await member.put('/me/push-token', { token: 'device-token' });
    await client.post(`/trips/${trip.id}/items`, buildItemInput());

    await deployment.database.execute(sql`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
      from graphile_worker.jobs where task_identifier = 'sendPush'`);

    const isAwaitingRetry = sql`last_error like 'Gorush responded with status 500%' and attempts < max_attempts`;
    await expect.poll(() => deployment.database.$count(sql`graphile_worker.jobs`, isAwaitingRetry)).toBe(1);
    expect((await instance.createClient(member).get('/notifications')).body.data).toHaveLength(1);
  });

  it('a trip can still be edited', async () => {
    expect((await client.post(`/trips/${trip.id}/items`, buildItemInput())).status).toBe(201);
  });
});

describe('the log', () => {
  it('has one line per request, under its X-Request-Id', async () => {
    const { headers } = await client.get(`/trips/${trip.id}`);

    const lines = (await readLog())
      .split('\n')
      .filter((line) => line.includes(String(headers['x-request-id'])));

    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { req: { method: 'GET', route: '/trips/:tripId' }, statusCode: 200 },
    ]);
  });

  it('holds no sign-in code or token', async () => {
    const email = 'jonas@example.com';
    await client.post('/auth/request-code', { email });
    const code = deployment.smtpServer.getLastCode(email);
    const { body } = await client.post('/auth/verify', { email, code, platform: 'ios' });
    await instance.createClient(body).get('/me');

    expect(await readLog()).not.toMatch(new RegExp(`\\b${code}\\b|${body.token}`));
  });

  it('holds no email that the SMTP server quoted', async () => {
    await requestUndeliverableCode('sora@example.com');

    expect(await readLog()).not.toContain('@example.com');
  });

  it('holds no invite code or search query from a URL', async () => {
    const { code } = await createInvite(client, trip.id);
    await client.post(`/invites/${code}/accept`);
    await client.get(`/unknown/${code}`);
    await client.get(`/places?query=${code}`);

    expect(await readLog()).not.toContain(code);
  });

  it('holds no trip text that the model server quoted', async () => {
    await client.post('/ai/drafts', buildDraftRequest({ notes: 'Confidential' }));

    expect(await readLog()).not.toContain('Confidential');
  });

  it('holds no trip text from a failed query', async () => {
    await deployment.database.execute(sql`alter table items add check (title <> 'Confidential')`);

    const response = await client.post(`/trips/${trip.id}/items`, buildItemInput({ title: 'Confidential' }));

    expect(response.status).toBe(500);
    expect(await readLog()).not.toContain('Confidential');
  });
});

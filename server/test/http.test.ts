import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { testConfig } from './fakes/fakeDependencies.js';
import { countStatuses, sendConcurrently } from './support/concurrency.js';
import { createItem, createTrip } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const PROXY_ADDRESS = '192.0.2.100';

const server = await startTestServer({
  config: { ...testConfig, rateLimitPerMinute: 3, trustedProxies: [PROXY_ADDRESS] },
});

async function sendAnonymousRequest(remoteAddress: string, headers: Record<string, string>) {
  return { status: (await server.app.inject({ url: '/me', remoteAddress, headers })).statusCode };
}

describe('the general rate limit', () => {
  it('counts photo downloads separately', async () => {
    const user = await server.createUser();
    const photoPath = `/trips/${randomUUID()}/photos/${randomUUID()}`;

    await sendConcurrently(4, () => user.get(photoPath));

    expect((await user.get('/me')).status).toBe(200);
  });

  it('answers 429 with Retry-After', async () => {
    const user = await server.createUser();
    await sendConcurrently(3, () => user.get('/me'));

    expect(await user.get('/trips')).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.any(String) },
      body: { code: 'rate_limited' },
    });
  });

  it('counts users at one address separately', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    await sendConcurrently(4, () => user.get('/me'));

    expect((await otherUser.get('/me')).status).toBe(200);
  });

  it('counts invalid tokens by address', async () => {
    const responses = await sendConcurrently(4, (index) =>
      sendAnonymousRequest('192.0.2.1', { authorization: `Bearer token-${index}` }),
    );

    expect(countStatuses(responses)).toEqual({ 401: 3, 429: 1 });
  });

  it('ignores X-Forwarded-For from an untrusted address', async () => {
    await sendConcurrently(3, () => sendAnonymousRequest('192.0.2.2', {}));

    expect(await sendAnonymousRequest('192.0.2.2', { 'x-forwarded-for': '198.51.100.1' })).toEqual({
      status: 429,
    });
  });

  it('counts the clients of a trusted proxy separately', async () => {
    const responses = await sendConcurrently(4, (index) =>
      sendAnonymousRequest(PROXY_ADDRESS, { 'x-forwarded-for': `198.51.100.${index}` }),
    );

    expect(countStatuses(responses)).toEqual({ 401: 4 });
  });

  it('exempts the health check', async () => {
    expect(countStatuses(await sendConcurrently(5, () => server.anonymous.get('/health')))).toEqual({
      200: 5,
    });
  });
});

describe('responses', () => {
  it('name an unknown route', async () => {
    expect(await server.anonymous.get('/unknown')).toMatchObject({
      status: 404,
      body: { code: 'route_not_found' },
    });
  });

  it('name a malformed URL', async () => {
    expect(await server.anonymous.get('/trips/%E0%A4%A')).toMatchObject({
      status: 400,
      body: { code: 'bad_request' },
    });
  });

  it('are not stored in an HTTP cache', async () => {
    const user = await server.createUser();

    expect((await user.get('/trips')).headers['cache-control']).toBe('no-store');
  });

  it('let a browser read Trip-Revision', async () => {
    const { headers } = await server.anonymous.get('/health', { origin: 'http://localhost:8081' });

    expect(headers['access-control-expose-headers']).toContain('Trip-Revision');
  });

  it('allow a PATCH preflight without a token', async () => {
    const response = await server.anonymous.sendRequest('OPTIONS', '/me', undefined, {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'PATCH',
    });

    expect(response).toMatchObject({
      status: 204,
      headers: { 'access-control-allow-methods': expect.stringContaining('PATCH') },
    });
  });

  it('compress a large snapshot', async () => {
    const user = await server.createUser();
    const trip = await createTrip(user);
    const item = await createItem(user, trip.id, { notes: 'x'.repeat(5_000) });

    const response = await server.app.inject({
      url: `/trips/${trip.id}`,
      headers: { authorization: `Bearer ${user.token}`, 'accept-encoding': 'br, gzip' },
    });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString()).items).toEqual([item]);
  });
});

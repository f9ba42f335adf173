import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions, signInCodes } from '../src/db/schema/users.js';
import { countStatuses, sendConcurrently } from './support/concurrency.js';
import { createTestClient } from './support/testClient.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function requestCode(email: string, remoteAddress = '127.0.0.1') {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/request-code',
    payload: { email },
    remoteAddress,
  });
  return { status: response.statusCode, code: server.mailer.getLastCode(email)! };
}

function verifyCode(email: string, code: string) {
  return server.anonymous.post('/auth/verify', { email, code, platform: 'ios' });
}

async function signIn(email: string) {
  const { code } = await requestCode(email);
  return (await verifyCode(email, code)).body;
}

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

async function backdateCodes(email: string, minuteCount: number) {
  const interval = sql`make_interval(mins => ${minuteCount})`;
  await server.database
    .update(signInCodes)
    .set({ createdAt: sql`created_at - ${interval}`, expiresAt: sql`expires_at - ${interval}` })
    .where(eq(signInCodes.email, email));
}

describe('sign-in', () => {
  it('creates a user without a display name on first use', async () => {
    const email = createEmail();

    const { token } = await signIn(email);

    const { body } = await createTestClient(server.app, token).get('/me');
    expect(body).toEqual({
      id: expect.any(String),
      email,
      displayName: '',
      notificationsEnabled: true,
      createdAt: expect.any(String),
    });
  });

  it('ignores case and surrounding spaces in the email', async () => {
    const email = createEmail();
    const { user } = await signIn(email);
    await requestCode(` ${email.toUpperCase()} `);

    const response = await verifyCode(email.toUpperCase(), server.mailer.getLastCode(email)!);

    expect(response.body.user).toEqual(user);
  });

  it('stores only a hash of the code', async () => {
    const email = createEmail();
    const { code } = await requestCode(email);

    const [row] = await server.database.select().from(signInCodes).where(eq(signInCodes.email, email));

    expect(Object.values(row!)).not.toContain(code);
  });

  it('stores only a hash of the token', async () => {
    const { token } = await signIn(createEmail());

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });

  it('refuses a wrong code', async () => {
    const email = createEmail();
    const { code } = await requestCode(email);

    expect(await verifyCode(email, getWrongCode(code))).toMatchObject({
      status: 401,
      body: { code: 'invalid_code' },
    });
  });

  it("refuses another email's code", async () => {
    const { code } = await requestCode(createEmail());

    expect((await verifyCode(createEmail(), code)).status).toBe(401);
  });

  it.each([
    [9, 200],
    [10, 401],
  ])('answers a code that is %i minutes old with %i', async (ageMinutes, expectedStatus) => {
    const email = createEmail();
    const { code } = await requestCode(email);
    await backdateCodes(email, ageMinutes);

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const email = createEmail();
    const { code } = await requestCode(email);

    const responses = await sendConcurrently(4, () => verifyCode(email, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 3 });
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('answers the right code after %i wrong attempts with %i', async (attemptCount, expectedStatus) => {
    const email = createEmail();
    const { code } = await requestCode(email);
    await sendConcurrently(attemptCount, () => verifyCode(email, getWrongCode(code)));

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it('refuses an email that would add a mail header', async () => {
    const response = await server.anonymous.post('/auth/request-code', {
      email: 'mia@example.com\r\nBcc: jonas@example.com',
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'email' } });
  });
});

describe('code limits', () => {
  it('sends 5 codes per email and IP address', async () => {
    const email = createEmail();

    const responses = await sendConcurrently(8, () => requestCode(email));

    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 3 });
  });

  it('sends 20 codes per email across IP addresses', async () => {
    const email = createEmail();

    const responses = await sendConcurrently(22, (index) => requestCode(email, `192.0.2.${index}`));

    expect(countStatuses(responses)).toEqual({ 204: 20, 429: 2 });
  });

  it('resets after an hour', async () => {
    const email = createEmail();
    await sendConcurrently(5, () => requestCode(email));
    await backdateCodes(email, 60);

    expect((await requestCode(email)).status).toBe(204);
  });

  it('resets on a successful sign-in', async () => {
    const email = createEmail();
    await sendConcurrently(4, () => requestCode(email));
    await signIn(email);

    expect((await requestCode(email)).status).toBe(204);
  });
});

describe('sessions', () => {
  it.each([undefined, 'unknown-token'])('refuses the token %s', async (token) => {
    const response = await createTestClient(server.app, token).get('/me');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('refuses an expired token', async () => {
    const user = await server.createUser();
    await server.database
      .update(sessions)
      .set({ expiresAt: '2020-01-01T00:00:00Z' })
      .where(eq(sessions.userId, user.id));

    expect((await user.get('/me')).status).toBe(401);
  });

  it('extends a session that is in use', async () => {
    const user = await server.createUser();
    const isUserSession = eq(sessions.userId, user.id);
    await server.database
      .update(sessions)
      .set({ expiresAt: sql`now() + interval '1 day'` })
      .where(isUserSession);

    await user.get('/me');

    const rows = await server.database
      .select({ remainingDays: sql`round(extract(epoch from expires_at - now()) / 86400)::integer` })
      .from(sessions)
      .where(isUserSession);
    expect(rows).toEqual([{ remainingDays: 180 }]);
  });

  it('signs out only the current device', async () => {
    const email = createEmail();
    const phone = createTestClient(server.app, (await signIn(email)).token);
    const tablet = createTestClient(server.app, (await signIn(email)).token);

    await phone.post('/auth/sign-out');

    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).status).toBe(200);
  });
});

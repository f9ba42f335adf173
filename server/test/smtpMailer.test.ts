import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../src/adapters/smtpMailer.js';
import { sendConcurrently } from './support/concurrency.js';
import { startTestServer } from './support/testServer.js';

const PASSWORD = 'p@ss/word';
const messageByRecipient = new Map<string, string>();
const refusedRecipients = new Set<string>();

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    callback(password === PASSWORD ? null : new Error('Invalid password'), { user: username });
  },
  onRcptTo({ address }, _session, callback) {
    callback(refusedRecipients.has(address) ? new Error(`Mailbox ${address} is unavailable`) : null);
  },
  async onData(stream, { envelope }, callback) {
    messageByRecipient.set(envelope.rcptTo[0]!.address, await text(stream));
    callback();
  },
});
await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
afterAll(() => new Promise<void>((resolve) => smtpServer.close(() => resolve())));

const { port } = smtpServer.server.address() as AddressInfo;
const server = await startTestServer({
  mailer: createSmtpMailer({
    smtpUrl: `smtp://branchline:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
    from: 'Branchline <hello@branchline.example>',
  }),
});

function requestCode(email: string) {
  return server.anonymous.post('/auth/request-code', { email });
}

describe('sign-in over SMTP', () => {
  it('delivers a code that signs the user in', async () => {
    const email = 'mia@example.com';
    await requestCode(email);
    const code = messageByRecipient.get(email)?.match(/^Subject: (\d{6}) is your Branchline code/m)?.[1];

    const response = await server.anonymous.post('/auth/verify', { email, code, platform: 'android' });

    expect(response).toMatchObject({ status: 200, body: { user: { email } } });
  });

  it('sends from MAIL_FROM', async () => {
    await requestCode('jonas@example.com');

    expect(messageByRecipient.get('jonas@example.com')).toContain(
      'From: Branchline <hello@branchline.example>',
    );
  });

  it('answers 503 if the SMTP server refuses the mail', async () => {
    refusedRecipients.add('refused@example.com');

    expect(await requestCode('refused@example.com')).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  it('does not count undelivered codes towards the limit', async () => {
    const email = 'sora@example.com';
    refusedRecipients.add(email);
    await sendConcurrently(5, () => requestCode(email));
    refusedRecipients.delete(email);

    expect((await requestCode(email)).status).toBe(204);
  });
});

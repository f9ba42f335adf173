import { describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../src/adapters/smtpMailer.js';
import { sendConcurrently } from './support/concurrency.js';
import { startSmtpServer } from './support/smtpServer.js';
import { startTestServer } from './support/testServer.js';

const { smtpUrl, messageByRecipient, refusedRecipients, getLastCode } = await startSmtpServer();
const server = await startTestServer({
  mailer: createSmtpMailer({ smtpUrl, from: 'Branchline <hello@branchline.example>' }),
});

function requestCode(email: string) {
  return server.anonymous.post('/auth/request-code', { email });
}

describe('sign-in over SMTP', () => {
  it('delivers a code that signs the user in', async () => {
    const email = 'mia@example.com';
    await requestCode(email);
    const code = getLastCode(email);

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

  it('sends nothing with requireTLS to a server without STARTTLS', async () => {
    const mailer = createSmtpMailer({
      smtpUrl: `${smtpUrl}?requireTLS=true`,
      from: 'hello@branchline.example',
    });

    await expect(
      mailer.sendMail({ to: 'noor@example.com', subject: 'Code', text: '123456' }),
    ).rejects.toThrow('STARTTLS');
  });

  it('does not count undelivered codes towards the limit', async () => {
    const email = 'sora@example.com';
    refusedRecipients.add(email);
    await sendConcurrently(5, () => requestCode(email));
    refusedRecipients.delete(email);

    expect((await requestCode(email)).status).toBe(204);
  });
});

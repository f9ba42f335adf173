import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

const PASSWORD = 'p@ss/word';

/** Starts an SMTP server on loopback that requires a login. Call it at the top level of a test file. */
export async function startSmtpServer() {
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
  return {
    smtpUrl: `smtp://branchline:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
    messageByRecipient,
    refusedRecipients,
    getLastCode: (email: string) => messageByRecipient.get(email)?.match(/^Subject: (\d{6})/m)?.[1],
  };
}

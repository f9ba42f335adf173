/** `npm run dev`: starts the dev server, then Expo for a phone and for the browser preview. */
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';

import { concurrently, type Command, type ConcurrentlyCommandInput } from 'concurrently';
import { renderUnicodeCompact } from 'uqr';

import { TEST_LOGINS } from './testLogins';

const POLL_INTERVAL_MS = 300;
const OFFLINE_EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const apiPort = process.env.PORT ?? '3000';
const phonePort = process.env.PHONE_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';
const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress();

const startedCommands: Command[] = [];
const shutdown = new AbortController();

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1';
}

/** Starts `input`. When it exits, or on Ctrl-C, every started command is ended with its child processes. */
function startCommand(input: ConcurrentlyCommandInput): void {
  const { commands, result } = concurrently([input], { raw: true });
  startedCommands.push(...commands);
  void result
    .catch(() => {
      if (!shutdown.signal.aborted) process.exitCode = 1;
    })
    .finally(() => {
      shutdown.abort();
      for (const command of startedCommands) command.kill('SIGTERM');
    });
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok)
    await delay(POLL_INTERVAL_MS, null, { signal: shutdown.signal });
}

function printAddresses(): void {
  const expoUrl = `exp://${lanAddress}:${phonePort}`;
  const loginLines = TEST_LOGINS.map(({ email, description }) => `    ${email.padEnd(20)}${description}`);
  console.log(`
${renderUnicodeCompact(expoUrl)}

  Browser preview  http://localhost:${previewPort}
  Phone (Expo Go)  ${expoUrl}
  Server           http://${lanAddress}:${apiPort}

  Test logins (one click in the preview; on a phone, enter the code that appears here):
${loginLines.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  // A phone reaches the server over the local network.
  startCommand({
    command: 'npm run --silent dev',
    cwd: 'server',
    env: {
      HOST: process.env.HOST ?? '0.0.0.0',
      PORT: apiPort,
      PUBLIC_URL: `http://${lanAddress}:${apiPort}`,
    },
  });
  await waitUntilReachable(`http://127.0.0.1:${apiPort}/health`);

  startCommand({
    command: `expo start --port ${phonePort}`,
    env: {
      ...OFFLINE_EXPO_ENV,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      EXPO_PUBLIC_API_URL: `http://${lanAddress}:${apiPort}`,
    },
  });
  startCommand({
    command: `expo start dev/preview --localhost --port ${previewPort}`,
    env: { ...OFFLINE_EXPO_ENV, EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}` },
  });
  await Promise.all(
    [phonePort, previewPort].map((port) => waitUntilReachable(`http://localhost:${port}/status`)),
  );
  printAddresses();
}

startDevelopment().catch((error: unknown) => {
  // After an abort, the command that exited has printed the cause.
  if (!shutdown.signal.aborted) throw error;
});

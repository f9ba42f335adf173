import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SOURCE_ENTRY_ARGUMENTS = ['--max-old-space-size=512', '--import', 'tsx', 'src/main.ts'];

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry point on a free loopback port. The caller stops it. */
export async function startServerProcess(
  settings: Record<string, string>,
  nodeArguments = SOURCE_ENTRY_ARGUMENTS,
) {
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'branchline-photos-'));
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('../..', import.meta.url),
    env: {
      PORT: '0',
      PUBLIC_URL: 'https://branchline.example',
      MAIL_FROM: 'hello@branchline.example',
      PHOTO_DIRECTORY: photoDirectory,
      RATE_LIMIT_PER_MINUTE: '100000000',
      ...settings,
    },
  });
  const closeEvent = once(child, 'close');

  const logChunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => logChunks.push(chunk));
  const getLog = () => Buffer.concat(logChunks).toString();

  let url: string | undefined;
  while (!url) {
    await Promise.race([once(child.stdout, 'data'), closeEvent]);
    if (child.stdout.closed) throw new Error(`The server exited at start:\n${getLog()}`);
    url = getLog().match(/listening at (http:[^"]+)"/)?.[1];
  }

  /** Returns the exit code, or null if the signal ended the process. */
  async function stopProcess(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    await closeEvent;
    await rm(photoDirectory, { recursive: true, force: true });
    return child.exitCode;
  }

  return { url, pid: child.pid!, getLog, stopProcess };
}

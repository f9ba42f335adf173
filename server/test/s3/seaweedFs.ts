import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, vi } from 'vitest';
import { createS3Client } from '../../src/adapters/s3PhotoStorage.js';
import type { S3Config } from '../../src/config.js';

const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `-${service}.port`,
  `-${service}.port.grpc`,
]);

async function findFreePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Runs `weed` from PATH on loopback, with a temporary data directory and one bucket. */
export async function startSeaweedFs() {
  const ports = await findFreePorts(PORT_FLAGS.length);
  const config: S3Config = {
    endpoint: `http://127.0.0.1:${ports[0]}`,
    region: 'us-east-1',
    bucket: 'photos',
    accessKeyId: 'access-key',
    secretAccessKey: 'secret-key',
  };

  const directory = await mkdtemp(path.join(tmpdir(), 'branchline-seaweedfs-'));
  const credentials = [{ accessKey: config.accessKeyId, secretKey: config.secretAccessKey }];
  const identities = [{ name: 'branchline', credentials, actions: ['Admin', 'Read', 'Write'] }];
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities }));

  const flags = [
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-dir=.',
    '-master.telemetry=false',
    '-s3',
    '-s3.config=s3.json',
    '-s3.port.iceberg=0',
  ];
  const portFlags = PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`);
  const weedProcess = spawn('weed', ['server', ...flags, ...portFlags], { cwd: directory, stdio: 'ignore' });
  await once(weedProcess, 'spawn');
  const exitEvent = once(weedProcess, 'exit');

  afterAll(async () => {
    weedProcess.kill('SIGKILL');
    await exitEvent;
    await rm(directory, { recursive: true });
  });
  beforeAll(() =>
    vi.waitFor(() => createS3Client(config).makeBucket(config.bucket), { timeout: 90_000, interval: 500 }),
  );

  return { config, weedProcess };
}

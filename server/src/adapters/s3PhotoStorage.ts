import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { Client, S3Error } from 'minio';
import type { S3Config } from '../config.js';
import type { PhotoStorage } from './photoStorage.js';

const DEFAULT_TIMEOUT_MS = 20_000;

export function createS3Client(config: S3Config, timeoutMs = DEFAULT_TIMEOUT_MS): Client {
  const { protocol, hostname, port } = new URL(config.endpoint);
  const useSSL = protocol === 'https:';

  // The client has no timeout option, so a store that stops answering would block a request for ever.
  function sendRequest(
    options: http.RequestOptions,
    onResponse: (response: http.IncomingMessage) => void,
  ): http.ClientRequest {
    return (useSSL ? https : http).request(
      { ...options, signal: AbortSignal.timeout(timeoutMs) },
      onResponse,
    );
  }

  return new Client({
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL,
    region: config.region,
    accessKey: config.accessKeyId,
    secretKey: config.secretAccessKey,
    transport: { request: sendRequest as typeof http.request },
  });
}

export function createS3PhotoStorage(client: Client, bucket: string): PhotoStorage {
  return {
    async writeFile(key, content) {
      await client.putObject(bucket, key, content, content.length, { 'Content-Type': 'image/jpeg' });
    },

    async readFile(key) {
      try {
        return await buffer(await client.getObject(bucket, key));
      } catch (error) {
        if (error instanceof S3Error && error.code === 'NoSuchKey') return null;
        throw error;
      }
    },

    async deleteFiles(keys) {
      for (const key of keys) await client.removeObject(bucket, key);
    },
  };
}

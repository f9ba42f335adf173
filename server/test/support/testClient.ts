import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyInstance, InjectOptions } from 'fastify';

type Method = InjectOptions['method'];
type Headers = Record<string, string>;
type Payload = InjectOptions['payload'];

type Transport = (request: { method: Method; url: string; payload: Payload; headers: Headers }) => Promise<{
  statusCode: number;
  headers: OutgoingHttpHeaders;
  rawPayload: Buffer;
}>;

export type TestClient = ReturnType<typeof createClient>;

function createClient(transport: Transport, token?: string) {
  async function sendRequest(method: Method, url: string, payload?: Payload, headers?: Headers) {
    const authorization = token && { authorization: `Bearer ${token}` };
    const response = await transport({ method, url, payload, headers: { ...authorization, ...headers } });
    const isJson =
      response.rawPayload.length > 0 && String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? JSON.parse(response.rawPayload.toString()) : response.rawPayload,
    };
  }

  return {
    sendRequest,
    get: (url: string, headers?: Headers) => sendRequest('GET', url, undefined, headers),
    post: (url: string, body?: Payload, headers?: Headers) => sendRequest('POST', url, body, headers),
    put: (url: string, body?: Payload, headers?: Headers) => sendRequest('PUT', url, body, headers),
    patch: (url: string, body?: Payload, headers?: Headers) => sendRequest('PATCH', url, body, headers),
    delete: (url: string, headers?: Headers) => sendRequest('DELETE', url, undefined, headers),
  };
}

/** Sends requests through the whole app, without a socket. */
export function createTestClient(app: FastifyInstance, token?: string): TestClient {
  return createClient((request) => app.inject(request), token);
}

/** Sends requests to a server in another process. */
export function createHttpClient(baseUrl: string, token?: string): TestClient {
  return createClient(async ({ method, url, payload, headers }) => {
    const body = payload instanceof FormData ? payload : JSON.stringify(payload);
    const contentType = typeof body === 'string' && { 'content-type': 'application/json' };
    const response = await fetch(baseUrl + url, { method, body, headers: { ...contentType, ...headers } });
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      rawPayload: Buffer.from(await response.arrayBuffer()),
    };
  }, token);
}

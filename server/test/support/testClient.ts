import type { FastifyInstance, InjectOptions } from 'fastify';

type Headers = Record<string, string>;
type Payload = InjectOptions['payload'];

export type TestClient = ReturnType<typeof createTestClient>;

/** Sends requests through the whole app, without a socket. */
export function createTestClient(app: FastifyInstance, token?: string) {
  async function sendRequest(
    method: InjectOptions['method'],
    url: string,
    payload?: Payload,
    headers?: Headers,
  ) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    const isJson = response.body !== '' && String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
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

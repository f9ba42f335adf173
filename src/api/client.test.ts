import { createAdapter } from '../../test/apiServer/axiosTransport';
import type { ApiResponse } from '../../test/apiServer/handleRequest';
import { isRejection } from './ApiError';
import { createApiClient } from './client';
import { getErrorMessage } from './errorMessage';

const HTML_RESPONSE = { headers: { 'content-type': 'text/html' }, body: '<h1>Hotel Wi-Fi</h1>' };

function createClient(response: Partial<ApiResponse> | null) {
  const options = { getToken: jest.fn(() => 'secret'), onReachability: jest.fn(), onUnauthorized: jest.fn() };
  const respond = jest.fn(async () => response && { status: 200, headers: {}, body: {}, ...response });
  const api = createApiClient(
    { baseUrl: 'https://api.branchline.test', adapter: createAdapter(respond) },
    options,
  );
  return { ...options, respond, sendRequest: () => api.get('/me').catch((error) => error) };
}

it('sends the token as a bearer token', async () => {
  const { sendRequest, respond } = createClient({});

  await sendRequest();

  expect(respond.mock.calls).toMatchObject([[{ headers: { authorization: 'Bearer secret' } }]]);
});

it('rejects with the code, status and field of an error body', async () => {
  const { sendRequest } = createClient({ status: 400, body: { code: 'validation_failed', field: 'title' } });

  expect(await sendRequest()).toMatchObject({ code: 'validation_failed', status: 400, field: 'title' });
});

it('reads Retry-After', async () => {
  const { sendRequest } = createClient({ status: 429, headers: { 'retry-after': '7' } });

  expect(await sendRequest()).toMatchObject({ code: 'rate_limited', retryAfterMs: 7000 });
});

it.each([200, 403, 404, 511])(
  'treats the page of a captive portal with status %d as offline',
  async (status) => {
    const { sendRequest, onReachability } = createClient({ ...HTML_RESPONSE, status });

    const error = await sendRequest();

    expect([error.code, isRejection(error)]).toEqual(['network_error', false]);
    expect(onReachability).toHaveBeenLastCalledWith(false);
  },
);

it('keeps the session on a 401 for a wrong sign-in code', async () => {
  const { sendRequest, onUnauthorized } = createClient({ status: 401, body: { code: 'invalid_code' } });

  await sendRequest();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('keeps the session on a 401 for an earlier token', async () => {
  const { sendRequest, getToken, onUnauthorized } = createClient({
    status: 401,
    body: { code: 'unauthorized' },
  });
  getToken.mockReturnValueOnce('earlier');

  await sendRequest();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('rejects a response that arrives after its session has ended', async () => {
  const { sendRequest, getToken } = createClient({ body: { email: 'mia@example.com' } });
  getToken.mockReturnValueOnce('earlier');

  expect(await sendRequest()).toMatchObject({ code: 'unauthorized' });
});

it.each([
  [{ status: 429, body: { code: 'rate_limited' } }, 'Try again later'],
  [
    { status: 422, body: { code: 'added_later', message: 'raw text' } },
    'Something went wrong. Please try again.',
  ],
  [null, 'You’re offline. Check your connection and try again.'],
])('words the response %j for the user', async (response, expectedMessage) => {
  expect(getErrorMessage(await createClient(response).sendRequest())).toBe(expectedMessage);
});

import type { FastifyReply } from 'fastify';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createChatCompletionsModel } from '../../src/adapters/chatCompletionsModel.js';
import { createSearxngSearch } from '../../src/adapters/searxngSearch.js';
import { DeadlineError } from '../../src/modules/ai/generation/context.js';
import { startTestServer, type TestUser } from '../support/testServer.js';
import { buildDraftRequest } from './factories.js';
import { generateFastDraft } from './generateFastDraft.js';
import {
  buildCompletion,
  buildValidCompletion,
  ignoreRequest,
  startChatServer,
  startSearxngServer,
} from './loopbackServers.js';

const chatServer = await startChatServer();
const searxngServer = await startSearxngServer();
const model = createChatCompletionsModel(chatServer.config);
const webSearch = createSearxngSearch(searxngServer.origin);
const server = await startTestServer({ itineraryModel: model, webSearch });
const { signal } = new AbortController();
let user: TestUser;

beforeEach(async () => {
  chatServer.setHandlers(buildValidCompletion);
  searxngServer.setHandlers(() => ({ query: 'Kyoto', results: [], unresponsive_engines: [] }));
  user = await server.createUser();
});

afterAll(() => Promise.all([chatServer.close(), searxngServer.close()]));

async function completeDraft(mode = 'fast') {
  const { body } = await user.post('/ai/drafts', buildDraftRequest({ mode }));
  if (mode === 'quality') await server.runJobs();
  return (await user.get(`/ai/jobs/${body.id}`)).body;
}

function sendStatus(status: number, headers = {}) {
  return (_request: unknown, reply: FastifyReply) =>
    reply
      .status(status)
      .headers(headers)
      .send({ error: { message: 'Failed', type: 'api_error', param: null, code: null } });
}

describe('chat completions', () => {
  it('sends the key, the fast model and a strict schema', async () => {
    expect((await completeDraft()).status).toBe('done');
    expect(chatServer.requests[0]).toMatchObject({
      authorization: 'Bearer test-key',
      model: 'small',
      response_format: { type: 'json_schema', json_schema: { name: 'outline', strict: true } },
    });
  });

  it('sends the quality model for a quality draft', async () => {
    await completeDraft('quality');

    expect(chatServer.requests.map((request) => request.model)).toEqual(['large', 'large', 'large']);
  });

  it('sends inline schemas whose objects require every property and allow no others', async () => {
    await completeDraft('quality');

    const schemasJson = JSON.stringify(
      chatServer.requests.map((request) => request.response_format.json_schema.schema),
      (_key, value) => {
        if (value?.type === 'object') {
          expect(value).toMatchObject({
            required: Object.keys(value.properties),
            additionalProperties: false,
          });
        }
        return value;
      },
    );
    expect(schemasJson).not.toContain('$ref');
  });

  const invalidReplies = [
    ['invalid JSON', () => buildCompletion({ content: '{"title": Kyoto}' })],
    ['a truncated reply', () => buildCompletion({ content: '{"title": "Kyo' }, 'length')],
    ['empty content', () => buildCompletion({ content: null })],
  ] as const;

  it.each([...invalidReplies, ['a 429', sendStatus(429)], ['a 503', sendStatus(503)]] as const)(
    'recovers from %s',
    async (_name, handler) => {
      chatServer.setHandlers(handler, buildValidCompletion);

      expect((await completeDraft()).status).toBe('done');
    },
  );

  it.each([
    ...invalidReplies.map(([name, handler]) => [name, 'invalid_reply', 3, handler] as const),
    ['a refusal', 'model_refused', 1, () => buildCompletion({ refusal: 'I cannot help with that.' })],
    ['a content filter', 'model_refused', 1, () => buildCompletion({}, 'content_filter')],
    ['a lasting 429', 'model_busy', 3, sendStatus(429)],
    ['a 429 with a long Retry-After', 'model_busy', 1, sendStatus(429, { 'retry-after': '3600' })],
    ['a lasting 500', 'model_unavailable', 3, sendStatus(500)],
    ['a 401', 'model_unavailable', 1, sendStatus(401)],
    ['a page that is no completion', 'model_unavailable', 1, () => 'Ollama is running'],
  ] as const)(
    'fails on %s with %s after %i requests, and writes nothing',
    async (_name, error, requestCount, handler) => {
      chatServer.setHandlers(handler);

      expect(await completeDraft()).toMatchObject({ status: 'failed', error, result: null });
      expect(chatServer.requests).toHaveLength(requestCount);
      expect((await user.get('/trips')).body.data).toEqual([]);
    },
  );

  it('ends at the deadline if the server never answers', async () => {
    chatServer.setHandlers(ignoreRequest);

    await expect(generateFastDraft(model, 100)).rejects.toThrow(DeadlineError);
  });

  it('ends at the deadline if the server stops in the middle of its response', async () => {
    chatServer.setHandlers((_request, reply) => {
      reply.hijack().raw.writeHead(200, { 'content-type': 'application/json' }).write('{"choices":');
    });

    await expect(generateFastDraft(model, 200)).rejects.toThrow(DeadlineError);
  });
});

describe('SearXNG', () => {
  it('returns the results that have a web address', async () => {
    searxngServer.setHandlers(() => ({
      results: [
        { url: 'https://guide.example/kyoto', title: 'Guide', content: 'Temples', engine: 'wikipedia' },
        { url: 'https://map.example/', title: 'Map' },
        { url: null, title: 'Answer', content: '' },
        { url: 'javascript:void(0)', title: 'Script', content: '' },
      ],
    }));

    expect(await webSearch.findPages('Kyoto', signal)).toEqual([
      { url: 'https://guide.example/kyoto', title: 'Guide', snippet: 'Temples' },
      { url: 'https://map.example/', title: 'Map', snippet: '' },
    ]);
  });

  it('asks for JSON, with operators turned into plain terms', async () => {
    await webSearch.findPages('!!g 京都 :fr <3 !images tea & cake!', signal);

    expect(searxngServer.requests).toMatchObject([{ q: 'g 京都 fr 3 images tea & cake!', format: 'json' }]);
  });

  it('still gives a draft, without links, if the engines return nothing', async () => {
    searxngServer.setHandlers(() => ({ results: [], unresponsive_engines: [['duckduckgo', 'timeout']] }));

    const { result } = await completeDraft('quality');

    expect(result.items.flatMap(({ links }: { links: string[] }) => links)).toEqual([]);
  });

  it('still gives a draft if one search fails', async () => {
    searxngServer.setHandlers(sendStatus(500), () => ({ results: [] }));

    expect((await completeDraft('quality')).status).toBe('done');
  });

  it.each([
    ['403', sendStatus(403)],
    ['429', sendStatus(429)],
    ['500', sendStatus(500)],
    ['invalid JSON', () => '<html></html>'],
  ])('fails the draft if every search gets %s', async (_name, handler) => {
    searxngServer.setHandlers(handler);

    expect(await completeDraft('quality')).toMatchObject({ status: 'failed', error: 'search_unavailable' });
  });

  it('names the setting that causes a 403', async () => {
    searxngServer.setHandlers(sendStatus(403));

    await expect(webSearch.findPages('Kyoto', signal)).rejects.toMatchObject({
      cause: { message: expect.stringContaining('search.formats') },
    });
  });

  it('times out if the server never answers', async () => {
    searxngServer.setHandlers(ignoreRequest);

    await expect(createSearxngSearch(searxngServer.origin, 50).findPages('Kyoto', signal)).rejects.toThrow(
      'exceeded 50 ms',
    );
  });
});

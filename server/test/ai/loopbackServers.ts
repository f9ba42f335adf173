import { fastify, type FastifyReply } from 'fastify';
import { buildSampleReply } from '../../dev/sampleAi/sampleModel.js';
import type { ChatMessage } from '../../src/adapters/itineraryModel.js';

interface ChatRequest {
  model: string;
  messages: ChatMessage[];
  response_format: { type: string; json_schema: { name: string; strict: boolean; schema: object } };
}

type Handler<Request> = (request: Request, reply: FastifyReply) => unknown;

/** The response body that the chat completions reference documents. */
export function buildCompletion(
  message: { content?: string | null; refusal?: string },
  finishReason = 'stop',
) {
  return {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1_800_000_000,
    model: 'loopback',
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        logprobs: null,
        message: { role: 'assistant', content: null, refusal: null, ...message },
      },
    ],
  };
}

export function buildValidCompletion({ response_format, messages }: ChatRequest) {
  return buildCompletion({
    content: JSON.stringify(buildSampleReply(response_format.json_schema.name, messages)),
  });
}

/** Never sends a response. */
export const ignoreRequest: Handler<unknown> = (_request, reply) => reply.hijack();

/** Serves one route on a free loopback port. Requests go to the handlers in turn; the last one repeats. */
export async function startLoopbackServer<Request>(method: 'GET' | 'POST', url: string) {
  const app = fastify({ forceCloseConnections: true });
  const requests: (Request & { authorization?: string })[] = [];
  let handlers: Handler<Request>[] = [];

  app.route({
    method,
    url,
    handler: async ({ body, query, headers }, reply) => {
      const request = (body ?? query) as Request;
      requests.push({ ...request, authorization: headers.authorization });
      return (handlers.length > 1 ? handlers.shift()! : handlers[0]!)(request, reply);
    },
  });

  return {
    origin: await app.listen({ host: '127.0.0.1', port: 0 }),
    requests,
    setHandlers(...newHandlers: Handler<Request>[]) {
      requests.length = 0;
      handlers = newHandlers;
    },
    close: () => app.close(),
  };
}

export async function startChatServer() {
  const server = await startLoopbackServer<ChatRequest>('POST', '/v1/chat/completions');
  const config = {
    baseUrl: `${server.origin}/v1`,
    apiKey: 'test-key',
    fastModel: 'small',
    qualityModel: 'large',
  };
  return { ...server, config };
}

export function startSearxngServer() {
  return startLoopbackServer<{ q: string; format: string }>('GET', '/search');
}

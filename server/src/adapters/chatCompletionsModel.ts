import { setTimeout as sleep } from 'node:timers/promises';
import OpenAI, { APIConnectionError, APIError, InternalServerError, RateLimitError } from 'openai';
import { z } from 'zod';
import type { AiConfig } from '../config.js';
import { ModelError, type ItineraryModel, type ModelReply, type ModelRequest } from './itineraryModel.js';

const MAX_RETRY_COUNT = 2;
const INITIAL_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 10_000;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function parseCompletion(completion: unknown): ModelReply {
  const { data } = completionSchema.safeParse(completion);
  if (!data) throw new ModelError('model_unavailable', 'AI_BASE_URL did not return a chat completion');

  const [{ finish_reason: finishReason, message }] = data.choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new ModelError('model_refused', `The model refused the request (finish_reason: ${finishReason})`);
  }
  return { text: message.content ?? '', isTruncated: finishReason === 'length' };
}

/** Returns null if the request must not be retried. */
function getRetryDelayMs(error: unknown, retryCount: number): number | null {
  const isTransient =
    error instanceof APIConnectionError ||
    error instanceof RateLimitError ||
    error instanceof InternalServerError;
  if (!isTransient || retryCount >= MAX_RETRY_COUNT) return null;

  const retryAfterMs = Number(error.headers?.get('retry-after')) * 1000;
  const delayMs = retryAfterMs || INITIAL_RETRY_DELAY_MS * 2 ** retryCount;
  return delayMs <= MAX_RETRY_DELAY_MS ? delayMs : null;
}

function createModelError(error: unknown): ModelError {
  const status = error instanceof APIError ? error.status : undefined;
  const code = status === 429 ? 'model_busy' : 'model_unavailable';
  return new ModelError(code, `Chat completion request failed (status: ${status ?? 'none'})`, {
    cause: error,
  });
}

/** A model behind the chat completions protocol, as served by llama.cpp, Ollama and vLLM. */
export function createChatCompletionsModel(config: AiConfig): ItineraryModel {
  const client = new OpenAI({
    baseURL: config.baseUrl,
    // The client requires a key; a server without authentication ignores it.
    apiKey: config.apiKey ?? 'none',
    // These default to OPENAI_* environment variables, which would then be sent to baseURL.
    adminAPIKey: null,
    organization: null,
    project: null,
    // The client's own backoff ignores the abort signal and obeys any Retry-After, so it can overrun a deadline.
    maxRetries: 0,
  });

  async function requestCompletion(request: ModelRequest, retryCount = 0): Promise<unknown> {
    const { tier, messages, replyFormat, signal } = request;
    try {
      return await client.chat.completions.create(
        {
          model: tier === 'quality' ? config.qualityModel : config.fastModel,
          messages,
          response_format: { type: 'json_schema', json_schema: { ...replyFormat, strict: true } },
        },
        { signal },
      );
    } catch (error) {
      signal.throwIfAborted();
      const delayMs = getRetryDelayMs(error, retryCount);
      if (delayMs === null) throw createModelError(error);
      await sleep(delayMs, undefined, { signal });
      return requestCompletion(request, retryCount + 1);
    }
  }

  return {
    isSample: false,
    generateReply: async (request) => parseCompletion(await requestCompletion(request)),
  };
}

import { once } from 'node:events';
import { buildSampleReply } from '../../dev/sampleAi/sampleModel.js';
import type { ItineraryModel, ModelRequest } from '../../src/adapters/itineraryModel.js';

/** A reply object, raw text, an error to reject with, or a function that returns one of them. */
type FakeReply = object | string | Error | ((request: ModelRequest) => unknown);

export function getPromptData({ messages }: ModelRequest) {
  return JSON.parse(messages[1]!.content);
}

export function buildDefaultReply({ replyFormat, messages }: ModelRequest) {
  return buildSampleReply(replyFormat.name, messages);
}

/** A reply that never arrives. */
export async function waitForAbort({ signal }: ModelRequest) {
  await once(signal, 'abort');
  throw signal.reason;
}

/** Records requests, and answers with the sample model's valid replies unless a test sets others. */
export function createFakeItineraryModel() {
  const requests: ModelRequest[] = [];
  const repliesByPrompt = new Map<string, FakeReply[]>();

  const model: ItineraryModel = {
    isSample: false,
    async generateReply(request) {
      request.signal.throwIfAborted();
      requests.push(request);
      const replies = repliesByPrompt.get(request.replyFormat.name) ?? [buildDefaultReply];
      const nextReply = replies.length > 1 ? replies.shift() : replies[0];
      const reply = typeof nextReply === 'function' ? await nextReply(request) : nextReply;
      if (reply instanceof Error) throw reply;
      return { text: typeof reply === 'string' ? reply : JSON.stringify(reply), isTruncated: false };
    },
  };

  return {
    ...model,
    requests,
    getRequests: (promptName: string) =>
      requests.filter(({ replyFormat }) => replyFormat.name === promptName),
    /** Answers the prompt with `replies` in turn, and repeats the last. */
    setReplies: (promptName: string, ...replies: FakeReply[]) =>
      void repliesByPrompt.set(promptName, replies),
    reset() {
      requests.length = 0;
      repliesByPrompt.clear();
    },
  };
}

import type { ChatMessage, ModelReply } from '../../../adapters/itineraryModel.js';
import type { GenerationContext } from './context.js';
import type { Prompt } from './prompt.js';
import { hasFatalViolation, InvalidReplyError, type Violation } from './violations.js';

const MAX_REPAIR_COUNT = 2;
const MAX_VIOLATIONS_PER_REPAIR = 12;

interface ValidatedReply<Reply> {
  /** Null if a violation is fatal. */
  usableReply: Reply | null;
  violations: Violation[];
}

function rejectStructure(messages: string[]): ValidatedReply<never> {
  return { usableReply: null, violations: messages.map((message) => ({ rule: 'schema', message })) };
}

function validateReply<Reply>(
  { text, isTruncated }: ModelReply,
  prompt: Prompt<Reply>,
  findViolations: (reply: Reply) => Violation[],
): ValidatedReply<Reply> {
  if (isTruncated) return rejectStructure(['The reply was cut off. Use shorter text and no indentation.']);

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return rejectStructure(['The reply is not valid JSON. Send the JSON object alone.']);
  }

  const result = prompt.replySchema.safeParse(json);
  if (!result.success) {
    return rejectStructure(result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`));
  }
  const violations = findViolations(result.data);
  return { usableReply: hasFatalViolation(violations) ? null : result.data, violations };
}

function buildRepairMessages({ text, isTruncated }: ModelReply, violations: Violation[]): ChatMessage[] {
  const problems = violations.slice(0, MAX_VIOLATIONS_PER_REPAIR).map(({ message }) => message);
  return [
    // A truncated reply has filled the context window, and some servers reject an empty message.
    { role: 'assistant', content: isTruncated || text === '' ? '{}' : text },
    {
      role: 'user',
      content: `Send the whole JSON object again, with these problems fixed: ${JSON.stringify(problems)}`,
    },
  ];
}

/**
 * Sends `data` to the model and returns its reply, after up to two repairs. If no reply is free of
 * violations, returns the usable reply with the fewest, or throws an InvalidReplyError if none is usable.
 */
export async function requestReply<Reply>(
  context: GenerationContext,
  prompt: Prompt<Reply>,
  data: object,
  findViolations: (reply: Reply) => Violation[] = () => [],
): Promise<Reply> {
  const promptMessages: ChatMessage[] = [
    { role: 'system', content: prompt.systemMessage },
    { role: 'user', content: JSON.stringify(data) },
  ];
  let repairMessages: ChatMessage[] = [];
  let fallback: { reply: Reply; violationCount: number } | undefined;
  let lastViolations: Violation[] = [];

  for (let repairCount = 0; repairCount <= MAX_REPAIR_COUNT; repairCount += 1) {
    let modelReply: ModelReply;
    try {
      modelReply = await context.model.generateReply({
        tier: context.tier,
        messages: [...promptMessages, ...repairMessages],
        replyFormat: { name: prompt.name, schema: prompt.replyJsonSchema },
        signal: fallback ? context.optionalRepairSignal : context.signal,
      });
    } catch (error) {
      if (!fallback || context.signal.aborted) throw error;
      break;
    }

    const { usableReply, violations } = validateReply(modelReply, prompt, findViolations);
    context.reportAttempt({ promptName: prompt.name, repairCount, violations });
    if (usableReply && violations.length === 0) return usableReply;
    if (usableReply && violations.length <= (fallback?.violationCount ?? Infinity)) {
      fallback = { reply: usableReply, violationCount: violations.length };
    }
    lastViolations = violations;
    repairMessages = buildRepairMessages(modelReply, violations);
  }

  if (fallback) return fallback.reply;
  throw new InvalidReplyError(
    prompt.name,
    lastViolations.map(({ rule }) => rule),
  );
}

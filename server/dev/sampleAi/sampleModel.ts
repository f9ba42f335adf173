import { setTimeout as sleep } from 'node:timers/promises';
import type { ChatMessage, ItineraryModel } from '../../src/adapters/itineraryModel.js';
import { buildSampleAlternative } from './sampleAlternative.js';
import { buildSampleDayPlan } from './sampleDayPlan.js';
import { buildSampleOutline, buildSampleQueries } from './sampleOutline.js';

/** Answers a prompt from the JSON data in its first user message, as a real model would. */
export function buildSampleReply(promptName: string, messages: ChatMessage[]): object {
  const dataJson = messages.find(({ role }) => role === 'user')?.content ?? '';
  switch (promptName) {
    case 'search_queries':
      return buildSampleQueries(JSON.parse(dataJson));
    case 'outline':
      return buildSampleOutline(JSON.parse(dataJson));
    case 'day_plan':
      return buildSampleDayPlan(JSON.parse(dataJson));
    case 'alternative':
      return buildSampleAlternative(JSON.parse(dataJson));
    default:
      throw new RangeError(`promptName (${promptName}) has no sample reply`);
  }
}

/** A rule-based model. Each reply takes about `latencyMs`, so that progress and Cancel can be tried. */
export function createSampleModel(latencyMs: number): ItineraryModel {
  return {
    isSample: true,
    async generateReply({ tier, replyFormat, messages, signal }) {
      const tierLatencyMs = tier === 'quality' ? latencyMs * 3 : latencyMs;
      await sleep(tierLatencyMs * (0.5 + Math.random()), undefined, { signal });
      return { text: JSON.stringify(buildSampleReply(replyFormat.name, messages)), isTruncated: false };
    },
  };
}

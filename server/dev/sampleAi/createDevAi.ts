import { createChatCompletionsModel } from '../../src/adapters/chatCompletionsModel.js';
import { createSearxngSearch } from '../../src/adapters/searxngSearch.js';
import type { AppDependencies } from '../../src/app.js';
import type { Config } from '../../src/config.js';
import { createSampleModel } from './sampleModel.js';
import { sampleSearch } from './sampleSearch.js';

const SAMPLE_LATENCY_MS = 800;

/** A real model never gets sample search results, because its drafts are not labelled as samples. */
export function createDevAi({
  ai,
  searchBaseUrl,
}: Config): Pick<AppDependencies, 'itineraryModel' | 'webSearch'> {
  if (!ai) return { itineraryModel: createSampleModel(SAMPLE_LATENCY_MS), webSearch: sampleSearch };
  return {
    itineraryModel: createChatCompletionsModel(ai),
    webSearch: searchBaseUrl ? createSearxngSearch(searchBaseUrl) : null,
  };
}

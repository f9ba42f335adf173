import type { FastifyBaseLogger } from 'fastify';
import type { ItineraryModel } from '../../adapters/itineraryModel.js';
import type { WebSearch } from '../../adapters/webSearch.js';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../errors.js';

export interface AiDependencies {
  database: Database;
  logger: FastifyBaseLogger;
  itineraryModel: ItineraryModel | null;
  webSearch: WebSearch | null;
}

export function requireModel({ itineraryModel }: AiDependencies): ItineraryModel {
  if (!itineraryModel) throw new ApiError('ai_unavailable', 'AI_BASE_URL is not set');
  return itineraryModel;
}

export function requireWebSearch({ webSearch }: AiDependencies): WebSearch {
  if (!webSearch) {
    throw new ApiError('ai_search_unavailable', 'mode (quality) needs SEARCH_BASE_URL, which is not set');
  }
  return webSearch;
}

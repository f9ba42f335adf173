import { randomUUID } from 'node:crypto';
import type { ItineraryModel } from '../../src/adapters/itineraryModel.js';
import { generateDraft } from '../../src/modules/ai/draft/generateDraft.js';
import { runGeneration } from '../../src/modules/ai/generation/context.js';
import { createDraftSchema } from '../../src/modules/ai/schemas.js';
import { buildDraftRequest } from './factories.js';

/** Runs the draft pipeline without a job, so that a test can choose the timeout. */
export function generateFastDraft(model: ItineraryModel, timeoutMs: number, fields: object = {}) {
  const input = createDraftSchema.parse(buildDraftRequest(fields));
  const { signal } = new AbortController();
  return runGeneration(
    { model, tier: 'fast', signal, reportProgress() {}, reportAttempt() {} },
    timeoutMs,
    (context) => generateDraft(context, { tripId: randomUUID(), input, webSearch: null }),
  );
}

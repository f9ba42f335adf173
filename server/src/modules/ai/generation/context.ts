import { setMaxListeners } from 'node:events';
import pLimit from 'p-limit';
import type { ItineraryModel, ModelTier } from '../../../adapters/itineraryModel.js';
import type { AiJobProgress } from '../schemas.js';
import type { Violation } from './violations.js';

export interface ReplyAttempt {
  promptName: string;
  /** 0 for the first reply to a prompt. */
  repairCount: number;
  violations: Violation[];
}

/** What a draft or an alternative needs from the job that generates it. */
export interface GenerationContext {
  model: ItineraryModel;
  tier: ModelTier;
  /** Aborts when the job is cancelled, fails or reaches its deadline. */
  signal: AbortSignal;
  /** Aborts shortly before the deadline, so that repairing a usable reply never fails the job. */
  optionalRepairSignal: AbortSignal;
  reportProgress(progress: AiJobProgress): void;
  reportAttempt(attempt: ReplyAttempt): void;
}

export class DeadlineError extends Error {
  override readonly name = 'DeadlineError';
}

const OPTIONAL_REPAIR_TIME_RATIO = 0.85;

/** A fast job has to fit its deadline; a quality job has minutes, and its model is the more expensive to run. */
const concurrencyByTier: Record<ModelTier, number> = { fast: 16, quality: 4 };

function limitConcurrency(model: ItineraryModel, concurrency: number): ItineraryModel {
  const runLimited = pLimit(concurrency);
  return {
    isSample: model.isSample,
    generateReply: (request) => runLimited(() => model.generateReply(request)),
  };
}

/** Runs `generate` with bounded concurrency, and aborts its pending requests when it settles or after `timeoutMs`. */
export async function runGeneration<Result>(
  context: Omit<GenerationContext, 'optionalRepairSignal'>,
  timeoutMs: number,
  generate: (context: GenerationContext) => Promise<Result>,
): Promise<Result> {
  // A worker can take a queued or abandoned job after its deadline.
  if (timeoutMs <= 0) throw new DeadlineError(`The deadline has passed: timeoutMs is ${timeoutMs}`);

  const controller = new AbortController();
  const repairController = new AbortController();
  const timers = [
    setTimeout(() => controller.abort(new DeadlineError(`Generation exceeded ${timeoutMs} ms`)), timeoutMs),
    setTimeout(() => repairController.abort(), timeoutMs * OPTIONAL_REPAIR_TIME_RATIO),
  ];
  const signal = AbortSignal.any([context.signal, controller.signal]);
  const optionalRepairSignal = AbortSignal.any([signal, repairController.signal]);
  // Each request adds an abort listener, and the signals live only as long as this call.
  setMaxListeners(Infinity, signal, optionalRepairSignal);
  const model = limitConcurrency(context.model, concurrencyByTier[context.tier]);

  try {
    return await generate({ ...context, model, signal, optionalRepairSignal });
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    timers.forEach(clearTimeout);
    controller.abort();
  }
}

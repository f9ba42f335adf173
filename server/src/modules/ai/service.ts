import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../errors.js';
import { requireMembership } from '../trips/membership.js';
import type { TripSnapshot } from '../trips/schemas.js';
import { loadMemberSnapshot } from '../trips/snapshot.js';
import { acceptAlternative } from './alternative/acceptAlternative.js';
import { generateAlternatives } from './alternative/generateAlternatives.js';
import { resolveTargetContexts } from './alternative/targetContext.js';
import { requireModel, requireWebSearch, type AiDependencies } from './dependencies.js';
import { acceptDraft } from './draft/acceptDraft.js';
import { generateDraft } from './draft/generateDraft.js';
import { loadDraftPreferences } from './draft/preferences.js';
import { createJob } from './jobs/createJob.js';
import { failOverdueJobs } from './jobs/finishJob.js';
import { getRemainingRequestCount } from './jobs/quota.js';
import { isJobFinished, requireJob, selectUnacceptedJobs, updateUnfinishedJob } from './jobs/repository.js';
import { runJob } from './jobs/runJob.js';
import type { AiJob, AiJobSummary, AiStatus, CreateAlternativeInput, CreateDraftInput } from './schemas.js';

const JOB_POLL_INTERVAL_MS = 250;

export async function getAiStatus(
  { database, itineraryModel, webSearch }: AiDependencies,
  userId: string,
): Promise<AiStatus> {
  return {
    hasModel: itineraryModel !== null,
    hasWebSearch: webSearch !== null,
    isSample: itineraryModel?.isSample ?? false,
    remainingRequestCount: await getRemainingRequestCount(database, userId),
  };
}

export async function listJobs(database: Database, userId: string): Promise<AiJobSummary[]> {
  await failOverdueJobs(database, userId);
  return selectUnacceptedJobs(database, userId);
}

export async function getJob(database: Database, userId: string, jobId: string): Promise<AiJob> {
  await failOverdueJobs(database, userId);
  const job = await requireJob(database, userId, jobId);
  if (job.tripId) await requireMembership(database, job.tripId, userId);
  return job;
}

/** Waits only for a repeated request, whose job the first request is still running. */
async function waitForJob(database: Database, userId: string, jobId: string): Promise<AiJob> {
  for (;;) {
    const job = await getJob(database, userId, jobId);
    if (isJobFinished(job)) return job;
    await sleep(JOB_POLL_INTERVAL_MS);
  }
}

/** Returns a fast draft finished, and a quality draft queued. */
export async function startDraft(
  dependencies: AiDependencies,
  userId: string,
  { id = randomUUID(), mode, ...input }: CreateDraftInput,
): Promise<AiJob> {
  const { database } = dependencies;
  requireModel(dependencies);
  if (mode === 'quality') requireWebSearch(dependencies);

  const job = await createJob(database, { id, userId, tripId: null, mode, input });
  if (mode === 'quality') return job ?? getJob(database, userId, id);
  const request = { tripId: id, input, webSearch: null };
  if (job) await runJob(dependencies, job, (context) => generateDraft(context, request));
  return waitForJob(database, userId, id);
}

export async function runQualityDraft(
  dependencies: AiDependencies,
  jobId: string,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const job = await updateUnfinishedJob(dependencies.database, jobId, { status: 'running' });
  if (job?.mode !== 'quality') return;
  await runJob(
    dependencies,
    job,
    (context) =>
      generateDraft(context, { tripId: jobId, input: job.input, webSearch: requireWebSearch(dependencies) }),
    shutdownSignal,
  );
}

export async function startAlternative(
  dependencies: AiDependencies,
  userId: string,
  { id = randomUUID(), ...input }: CreateAlternativeInput,
): Promise<AiJob> {
  const { database } = dependencies;
  const { tripId, type } = input;
  const snapshot = await loadMemberSnapshot(database, tripId, userId);
  if (!snapshot.trip.createdByAi) {
    throw new ApiError('ai_trip_required', `createdByAi of trip ${tripId} is false`);
  }
  requireModel(dependencies);
  const targetContexts = resolveTargetContexts(snapshot, input);
  const preferences = await loadDraftPreferences(database, tripId);
  const request = { type, plan: snapshot, targetContexts, preferences };

  const job = await createJob(database, { id, userId, tripId, mode: 'alternative', input });
  if (job) await runJob(dependencies, job, (context) => generateAlternatives(context, request));
  return waitForJob(database, userId, id);
}

/** Writes the job's result to its trip, once, and returns the trip's snapshot. */
export async function acceptJob(
  database: Database,
  userId: string,
  jobId: string,
  title?: string,
): Promise<TripSnapshot> {
  const job = await requireJob(database, userId, jobId);
  if (!job.result) throw new ApiError('ai_job_not_done', `status of job ${jobId} is ${job.status}`);

  if (job.mode === 'alternative') {
    if (!job.acceptedAt) await acceptAlternative(database, job, job.result);
    return loadMemberSnapshot(database, job.input.tripId, userId);
  }
  await acceptDraft(database, job, { ...job.result, title: title ?? job.result.title });
  return loadMemberSnapshot(database, job.result.tripId, userId);
}

import type { ApiClient } from './client';
import type { Page } from './pages';
import type { operations } from './schema';
import type { AiJob, AiJobSummary, AiStatus, TripSnapshot } from './types';

/** Longer than the server's own deadline for a fast draft or an alternative. */
const GENERATION_TIMEOUT_MS = 70_000;

export type DraftJob = Exclude<AiJob, { mode: 'alternative' }>;
export type DraftJobSummary = Omit<DraftJob, 'result'>;
export type DraftInput = DraftJob['input'];
export type DraftRequest = DraftInput & Pick<DraftJob, 'mode'>;
export type AlternativeJob = Extract<AiJob, { mode: 'alternative' }>;
export type AlternativeRequest =
  operations['createAiAlternative']['requestBody']['content']['application/json'];
export type AlternativeType = AlternativeRequest['type'];
export type AiRequest = DraftRequest | AlternativeRequest;

export async function fetchAiStatus(api: ApiClient, signal: AbortSignal): Promise<AiStatus> {
  return (await api.get<AiStatus>('/ai/status', { signal })).data;
}

/** Resolves with the finished job, or with the queued one for a quality draft. */
export async function startAiJob(api: ApiClient, jobId: string, request: AiRequest): Promise<AiJob> {
  const path = 'mode' in request ? '/ai/drafts' : '/ai/alternatives';
  return (await api.post<AiJob>(path, { ...request, id: jobId }, { timeout: GENERATION_TIMEOUT_MS })).data;
}

export async function fetchAiJobs(api: ApiClient, signal: AbortSignal): Promise<AiJobSummary[]> {
  return (await api.get<Page<AiJobSummary>>('/ai/jobs', { signal })).data.data;
}

export async function fetchAiJob(api: ApiClient, jobId: string, signal: AbortSignal): Promise<AiJob> {
  return (await api.get<AiJob>(`/ai/jobs/${jobId}`, { signal })).data;
}

export async function deleteAiJob(api: ApiClient, jobId: string): Promise<void> {
  await api.delete(`/ai/jobs/${jobId}`);
}

export async function acceptAiJob(api: ApiClient, jobId: string, title?: string): Promise<TripSnapshot> {
  return (await api.post<TripSnapshot>(`/ai/jobs/${jobId}/accept`, { title })).data;
}

import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  acceptAiJob,
  deleteAiJob,
  fetchAiJob,
  fetchAiJobs,
  startAiJob,
  type AiRequest,
  type DraftJobSummary,
} from '@/api/ai';
import { getErrorCode, hasErrorCode, NETWORK_ERROR_CODE } from '@/api/ApiError';
import type { AiJob, TripSnapshot } from '@/api/types';
import { isJobRunning } from '@/domain/ai/jobProgress';

import { useApiClient } from './apiClient';
import { useIsOnline } from './connectivity';
import { buildPersistedKey } from './queryKeys';
import { useTripSync } from './trips';

const DRAFT_JOBS_KEY = buildPersistedKey('draftJobs');
const JOB_POLL_INTERVAL_MS = 700;
const LIST_POLL_INTERVAL_MS = 2_000;

interface AiJobState {
  /** Undefined until the server has stored the job. */
  job: AiJob | undefined;
  /** Why there is no `job`, or null while it may still arrive. */
  requestErrorCode: string | null;
  /** Cancels the job if it is running, and deletes it. */
  discardJob: () => Promise<void>;
}

/** Returns the drafts that are neither accepted nor discarded. Polls while `isVisible` and one is running. */
export function useDraftJobs(isVisible: boolean): DraftJobSummary[] {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const { data = [] } = useQuery({
    queryKey: DRAFT_JOBS_KEY,
    queryFn: async ({ signal }) =>
      (await fetchAiJobs(api, signal)).filter((job) => job.mode !== 'alternative'),
    enabled: isVisible && isOnline,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.some(isJobRunning) ? LIST_POLL_INTERVAL_MS : false),
  });
  return data;
}

async function removeDraftJob(queryClient: QueryClient, jobId: string): Promise<void> {
  queryClient.setQueryData<DraftJobSummary[]>(DRAFT_JOBS_KEY, (jobs) =>
    jobs?.filter(({ id }) => id !== jobId),
  );
  await queryClient.invalidateQueries({ queryKey: DRAFT_JOBS_KEY });
}

/** Follows a job until it ends. With `request`, it first starts the job under `jobId`. */
export function useAiJob(jobId: string, request?: AiRequest): AiJobState {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { flushEdits } = useTripSync();
  const [isPolling, setIsPolling] = useState(true);
  // A ref, because it is read after the screen has unmounted.
  const isDiscardedRef = useRef(false);
  const queryKey = ['aiJob', jobId];

  async function discardJob(): Promise<void> {
    isDiscardedRef.current = true;
    setIsPolling(false);
    try {
      await deleteAiJob(api, jobId);
    } catch (error) {
      if (!hasErrorCode(error, 'ai_job_not_found')) throw error;
    }
    await removeDraftJob(queryClient, jobId);
  }

  const start = useMutation({
    async mutationFn(jobRequest: AiRequest) {
      if ('tripId' in jobRequest) await flushEdits(jobRequest.tripId);
      return startAiJob(api, jobId, jobRequest);
    },
    async onSuccess(startedJob) {
      // A cancellation that overtook the request found no job to delete.
      if (isDiscardedRef.current) return discardJob();
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, startedJob);
      await queryClient.invalidateQueries({ queryKey: DRAFT_JOBS_KEY });
    },
    // The job may exist although the response was lost, as when the phone was locked meanwhile.
    onError: () => queryClient.invalidateQueries({ queryKey }),
  });
  const startJob = useEffectEvent(() => request && start.mutate(request));
  useEffect(() => startJob(), [jobId]);

  const isStarting = request !== undefined && (start.isIdle || start.isPending);
  const { data: job, error: fetchError } = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchAiJob(api, jobId, signal),
    enabled: isOnline && isPolling,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      (state.data ? isJobRunning(state.data) : isStarting) ? JOB_POLL_INTERVAL_MS : false,
  });

  const isDeleted = !isStarting && hasErrorCode(fetchError, 'ai_job_not_found');
  if (isStarting || (job && !isDeleted)) return { job, requestErrorCode: null, discardJob };

  const error = start.error ?? fetchError;
  const errorCode = error && getErrorCode(error);
  return { job: undefined, requestErrorCode: isOnline ? errorCode : NETWORK_ERROR_CODE, discardJob };
}

/** Accepts a job and stores the resulting trip. The mutation takes the title for a draft. */
export function useAcceptAiJob({
  id,
  tripId,
}: AiJob): UseMutationResult<TripSnapshot, Error, string | undefined> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { flushEdits, storeSnapshot } = useTripSync();

  return useMutation({
    async mutationFn(title) {
      if (tripId) await flushEdits(tripId);
      return acceptAiJob(api, id, title);
    },
    onSuccess(snapshot) {
      storeSnapshot(snapshot);
      void removeDraftJob(queryClient, id);
    },
  });
}

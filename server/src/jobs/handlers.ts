import type { JobHelpers } from 'graphile-worker';
import type { AppDependencies } from '../app.js';
import { failOverdueJobs } from '../modules/ai/jobs/finishJob.js';
import { runQualityDraft } from '../modules/ai/service.js';
import { deletePhotoFiles } from '../modules/photos/files.js';
import { sendPush } from '../modules/push/service.js';
import { deleteExpiredData } from './deleteExpiredData.js';
import type { JobPayloads } from './queue.js';

type JobHandlers = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name], helpers: JobHelpers) => Promise<void>;
};

export function createJobHandlers(dependencies: AppDependencies): JobHandlers {
  return {
    deleteExpiredData: () => deleteExpiredData(dependencies.database),
    runQualityDraft: ({ jobId }, { abortSignal }) => runQualityDraft(dependencies, jobId, abortSignal),
    failOverdueAiJobs: ({ userId }) => failOverdueJobs(dependencies.database, userId),
    sendPush: ({ notificationId }) => sendPush(dependencies, notificationId),
    deletePhotoFiles: ({ photos }) => deletePhotoFiles(dependencies, photos),
  };
}

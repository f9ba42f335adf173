import type { AppDependencies } from '../app.js';
import { deletePhotoFiles } from '../modules/photos/files.js';
import { sendPush } from '../modules/push/service.js';
import { deleteExpiredData } from './deleteExpiredData.js';
import type { JobPayloads } from './queue.js';

export type JobHandlers = { [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> };

export function createJobHandlers(dependencies: AppDependencies): JobHandlers {
  return {
    deleteExpiredData: () => deleteExpiredData(dependencies.database),
    sendPush: ({ notificationId }) => sendPush(dependencies, notificationId),
    deletePhotoFiles: ({ photos }) => deletePhotoFiles(dependencies, photos),
  };
}

import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { isCountedFailure, isRejection } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import { uploadPhoto, type PhotoReference } from '@/api/photos';
import type { DeviceServices } from '@/services/types';

import { hasPendingTripCreate, type EditQueues } from './EditQueues';
import type { JsonStorage } from './JsonStorage';
import { getPhotoFileName, type PhotoCache } from './PhotoCache';
import { isStalled } from './queueTypes';
import { QueueWorker } from './QueueWorker';
import { UPLOADS_NAME } from './storageNames';
import type { SyncEvents } from './SyncEvents';

export interface Upload extends PhotoReference {
  /** How many times this upload got status 500 or was blocked by a proxy. */
  serverErrorCount: number;
  /** Why the upload was given up, or null while it is pending. */
  errorCode: string | null;
}

interface UploadState {
  uploads: Upload[];
  /** The upload in flight, with its sent share from 0 to 1. */
  activeUpload: { photoId: string; progress: number } | null;
}

interface Dependencies extends Pick<DeviceServices, 'createId' | 'photoFiles'> {
  api: ApiClient;
  storage: JsonStorage;
  photos: PhotoCache;
  queues: EditQueues;
  events: SyncEvents;
}

export function isUploadPending(upload: Upload): boolean {
  return upload.errorCode === null;
}

/** Uploads photos one at a time, apart from the edits, so that a slow upload delays no edit. */
export class UploadQueue {
  readonly store = createStore<UploadState>(() => ({ uploads: [], activeUpload: null }));
  private worker: QueueWorker<Upload> | undefined;
  private unsubscribeFromQueues = noop;

  constructor(private readonly dependencies: Dependencies) {}

  get uploads(): Upload[] {
    return this.store.getState().uploads;
  }

  async load(): Promise<void> {
    const { storage, queues } = this.dependencies;
    this.store.setState({ uploads: (await storage.readValue<Upload[]>(UPLOADS_NAME)) ?? [] });
    this.worker = new QueueWorker({
      findNextTask: () =>
        this.uploads.find(
          (upload) => isUploadPending(upload) && !hasPendingTripCreate(queues.getQueue(upload.tripId)),
        ),
      runTask: (upload, signal) => this.sendUpload(upload, signal),
    });
    // The photos of a new trip wait until its create has left the edit queue.
    this.unsubscribeFromQueues = queues.store.subscribe(() => this.worker?.schedule());
  }

  resume(): void {
    this.worker?.flush().catch(noop);
  }

  /** Empties the memory and leaves the stored queue. */
  async unload(): Promise<void> {
    this.unsubscribeFromQueues();
    await this.worker?.stop();
    this.worker = undefined;
    this.store.setState(this.store.getInitialState());
  }

  /** Moves the file at `sourceUri` into durable storage, queues it, and returns its new photo ID. */
  async addPhoto(tripId: string, sourceUri: string): Promise<string> {
    const photo = { tripId, photoId: this.dependencies.createId() };
    await this.dependencies.photos.importPhoto(photo, sourceUri);
    this.setUploads([...this.uploads, { ...photo, serverErrorCount: 0, errorCode: null }]);
    this.worker?.schedule();
    return photo.photoId;
  }

  retryUpload(photoId: string): void {
    this.updateUpload(photoId, { serverErrorCount: 0, errorCode: null });
    this.resume();
  }

  removeUpload(photoId: string): void {
    this.setUploads(this.uploads.filter((upload) => upload.photoId !== photoId));
  }

  private async sendUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const { api, photoFiles } = this.dependencies;
    const { photoId } = upload;
    const fileName = getPhotoFileName(upload);
    // React Native reports an unreadable file as a network error, which would block the queue for good.
    if (!(await photoFiles.findFileUri(fileName))) return this.rejectUpload(photoId, 'photo_file_missing');
    try {
      await uploadPhoto(api, upload, await photoFiles.createFormPart(fileName), {
        signal,
        onProgress: (progress) => this.store.setState({ activeUpload: { photoId, progress } }),
      });
      this.removeUpload(photoId);
    } catch (error) {
      this.handleError(upload, error);
    } finally {
      this.store.setState({ activeUpload: null });
    }
  }

  /** Rethrows `error` if the same upload should be sent again later. */
  private handleError({ photoId, serverErrorCount }: Upload, error: unknown): void {
    if (isRejection(error)) {
      return this.rejectUpload(photoId, error.status === 413 ? 'photo_too_large' : error.code);
    }
    if (isCountedFailure(error)) {
      const fields = { serverErrorCount: serverErrorCount + 1 };
      if (isStalled(fields)) return this.rejectUpload(photoId, error.code);
      this.updateUpload(photoId, fields);
    }
    throw error;
  }

  private rejectUpload(photoId: string, errorCode: string): void {
    this.updateUpload(photoId, { errorCode });
    this.dependencies.events.emit({ type: 'uploadRejected', errorCode });
  }

  private updateUpload(photoId: string, fields: Partial<Upload>): void {
    this.setUploads(
      this.uploads.map((upload) => (upload.photoId === photoId ? { ...upload, ...fields } : upload)),
    );
  }

  private setUploads(uploads: Upload[]): void {
    const { storage, events } = this.dependencies;
    // Writing now would replace the stored queue with one that lacks its entries.
    if (!this.worker) throw new Error('The upload queue is not loaded');
    storage.writeValue(UPLOADS_NAME, uploads).catch(() => events.emit({ type: 'queueWriteFailed' }));
    this.store.setState({ uploads });
  }
}

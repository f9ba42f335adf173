import { noop, omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { buildAuthHeaders, type ApiClient } from '@/api/client';
import { getPhotoUrl, type PhotoReference, type PhotoSize } from '@/api/photos';
import type { PhotoFiles } from '@/services/photos';

export interface PhotoFile extends PhotoReference {
  /** Defaults to `full`. */
  size?: PhotoSize;
}

export function getPhotoFileName({ tripId, photoId, size }: PhotoFile): string {
  return `${tripId}_${photoId}${size === 'thumbnail' ? '_thumbnail' : ''}.jpg`;
}

/** The photos on the phone: those waiting for upload, and those kept for offline use. */
export class PhotoCache {
  /** The URI of each stored file by its name. */
  readonly store = createStore<Record<string, string>>(() => ({}));
  private readonly downloadByFileName = new Map<string, Promise<void>>();

  constructor(
    private readonly files: PhotoFiles,
    private readonly api: ApiClient,
    private readonly getToken: () => string | null,
  ) {}

  async load(): Promise<void> {
    const fileNames = await this.files.listFileNames();
    const entries = await Promise.all(
      fileNames.map(async (name) => [name, await this.files.findFileUri(name)]),
    );
    this.store.setState(Object.fromEntries(entries), true);
  }

  async importPhoto(photo: PhotoReference, sourceUri: string): Promise<void> {
    const fileName = getPhotoFileName(photo);
    await this.files.importFile(fileName, sourceUri);
    await this.registerFile(fileName);
  }

  /** Downloads those of `photos` that are not on the phone. One that fails is left for the next call. */
  async cachePhotos(photos: PhotoFile[]): Promise<void> {
    const token = this.getToken();
    for (const photo of photos) {
      if (this.getToken() === token) await this.ensureStored(photo).catch(noop);
    }
  }

  async readDataUri(photo: PhotoReference): Promise<string> {
    await this.ensureStored(photo);
    return this.files.readDataUri(getPhotoFileName(photo));
  }

  /** Deletes every file except those of `keptPhotos`; with `tripId`, only among that trip's files. */
  async deleteOtherPhotos(keptPhotos: PhotoFile[], tripId = ''): Promise<void> {
    const keptFileNames = new Set(keptPhotos.map(getPhotoFileName));
    const uris = this.store.getState();
    const fileNames = Object.keys(uris).filter((name) => name.startsWith(tripId) && !keptFileNames.has(name));
    this.store.setState(omit(uris, fileNames), true);
    await Promise.all(fileNames.map((fileName) => this.files.deleteFile(fileName)));
  }

  async deleteAllPhotos(): Promise<void> {
    this.store.setState({}, true);
    await this.files.deleteAllFiles();
  }

  private async ensureStored(photo: PhotoFile): Promise<void> {
    const fileName = getPhotoFileName(photo);
    if (this.store.getState()[fileName]) return;
    const download =
      this.downloadByFileName.get(fileName) ??
      this.downloadPhoto(photo).finally(() => this.downloadByFileName.delete(fileName));
    this.downloadByFileName.set(fileName, download);
    await download;
  }

  private async downloadPhoto(photo: PhotoFile): Promise<void> {
    const fileName = getPhotoFileName(photo);
    const token = this.getToken();
    const url = getPhotoUrl(this.api, photo, photo.size ?? 'full');
    await this.files.downloadFile(fileName, url, buildAuthHeaders(token));
    // A download cannot be aborted, so it may finish after sign-out has deleted the other files.
    if (this.getToken() === token) await this.registerFile(fileName);
    else await this.files.deleteFile(fileName);
  }

  private async registerFile(fileName: string): Promise<void> {
    const uri = await this.files.findFileUri(fileName);
    if (uri) this.store.setState({ [fileName]: uri });
  }
}

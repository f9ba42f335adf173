/** An upright JPEG with a long edge of at most 2048 px, in a cache that the system may purge. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
  /** The calendar date on the camera's clock as `YYYY-MM-DD`, if the original recorded one. */
  takenDate: string | null;
}

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickFromLibrary(maxCount: number): Promise<PhotoPickResult>;
  /** Returns the photos of a pick during which Android terminated the process. */
  recoverPendingPhotos(): Promise<PickedPhoto[]>;
}

/** Durable JPEG files, addressed by name because the iOS container path changes on update. */
export interface PhotoFiles {
  importFile(fileName: string, sourceUri: string): Promise<void>;
  downloadFile(fileName: string, url: string, headers: Record<string, string>): Promise<void>;
  /** Returns a URI that an image view can load, or null if `fileName` is not stored. */
  findFileUri(fileName: string): Promise<string | null>;
  /** Returns the value to append to a multipart `FormData`. */
  createFormPart(fileName: string): Promise<Blob>;
  readDataUri(fileName: string): Promise<string>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
  /** Deletes every file and the image caches. */
  deleteAllFiles(): Promise<void>;
}

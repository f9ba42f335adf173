/** Stores JPEG files under keys that are plain file names. */
export interface PhotoStorage {
  /** Replaces any file under `key`. A reader never sees a partly written file. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Returns null if no file is stored under `key`. */
  readFile(key: string): Promise<Buffer | null>;
  /** Also deletes what an interrupted write left, and ignores keys that have no file. */
  deleteFiles(keys: string[]): Promise<void>;
}

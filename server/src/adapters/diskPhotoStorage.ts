import fs from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStorage } from './photoStorage.js';

export function createDiskPhotoStorage(directory: string): PhotoStorage {
  const getPath = (key: string): string => path.join(directory, key);
  const getTemporaryPath = (key: string): string => `${getPath(key)}.tmp`;

  return {
    async writeFile(key, content) {
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(getTemporaryPath(key), content, { flush: true });
      await fs.rename(getTemporaryPath(key), getPath(key));
    },

    readFile(key) {
      return fs.readFile(getPath(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      });
    },

    async deleteFiles(keys) {
      for (const key of keys) {
        await fs.rm(getTemporaryPath(key), { force: true });
        await fs.rm(getPath(key), { force: true });
      }
    },
  };
}

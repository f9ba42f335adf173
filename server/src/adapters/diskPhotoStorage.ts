import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStorage } from './photoStorage.js';

export function createDiskPhotoStorage(directory: string): PhotoStorage {
  return {
    async writeFile(key, content) {
      await fs.mkdir(directory, { recursive: true });
      const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
      try {
        await fs.writeFile(temporaryPath, content, { flush: true });
        await fs.rename(temporaryPath, path.join(directory, key));
      } finally {
        await fs.rm(temporaryPath, { force: true });
      }
    },

    readFile(key) {
      return fs.readFile(path.join(directory, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      });
    },

    async deleteFiles(keys) {
      for (const key of keys) await fs.rm(path.join(directory, key), { force: true });
    },
  };
}

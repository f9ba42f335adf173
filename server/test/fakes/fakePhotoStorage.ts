import type { PhotoStorage } from '../../src/adapters/photoStorage.js';

interface FakePhotoStorage extends PhotoStorage {
  /** Returns the number of files whose key contains `id`, a trip ID or a photo ID. */
  countFiles(id: string): number;
}

export function createFakePhotoStorage(): FakePhotoStorage {
  const contentByKey = new Map<string, Buffer>();
  return {
    countFiles: (id) => [...contentByKey.keys()].filter((key) => key.includes(id)).length,
    readFile: async (key) => contentByKey.get(key) ?? null,
    async writeFile(key, content) {
      contentByKey.set(key, content);
    },
    async deleteFiles(keys) {
      for (const key of keys) contentByKey.delete(key);
    },
  };
}

import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { PhotoStorage } from '../../src/adapters/photoStorage.js';

const createKey = () => `${randomUUID()}.jpg`;

/** Declares the tests that every PhotoStorage must pass. */
export function describePhotoStorageContract(storage: PhotoStorage): void {
  describe('PhotoStorage contract', () => {
    it('returns the bytes that were written', async () => {
      const key = createKey();
      const content = randomBytes(2_000_000);

      await storage.writeFile(key, content);

      expect((await storage.readFile(key))?.equals(content)).toBe(true);
    });

    it('returns null for an unknown key', async () => {
      expect(await storage.readFile(createKey())).toBeNull();
    });

    it('replaces the file under an existing key', async () => {
      const key = createKey();
      await storage.writeFile(key, Buffer.from('first version'));

      await storage.writeFile(key, Buffer.from('second'));

      expect(await storage.readFile(key)).toEqual(Buffer.from('second'));
    });

    it('deletes only the given keys', async () => {
      const keys = [createKey(), createKey(), createKey()];
      for (const key of keys) await storage.writeFile(key, Buffer.from('photo'));

      await storage.deleteFiles(keys.slice(0, 2));

      expect(await Promise.all(keys.map((key) => storage.readFile(key)))).toEqual([
        null,
        null,
        Buffer.from('photo'),
      ]);
    });

    it.each([
      ['an unknown key', [createKey()]],
      ['an empty list', []],
    ])('accepts deleting %s', async (_title, keys) => {
      await expect(storage.deleteFiles(keys)).resolves.toBeUndefined();
    });
  });
}

import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { createDiskPhotoStorage } from '../src/adapters/diskPhotoStorage.js';
import { describePhotoStorageContract } from './support/photoStorageContract.js';

const rootDirectory = await fs.mkdtemp(path.join(tmpdir(), 'branchline-photos-'));
afterAll(() => fs.rm(rootDirectory, { recursive: true }));

describePhotoStorageContract(createDiskPhotoStorage(path.join(rootDirectory, 'contract')));

it('deletes the temporary file of a write that a crash interrupted', async () => {
  const directory = path.join(rootDirectory, 'crash');
  const storage = createDiskPhotoStorage(directory);
  const renameSpy = vi.spyOn(fs, 'rename').mockReturnValueOnce(new Promise(() => undefined));
  void storage.writeFile('photo.jpg', Buffer.from('photo'));
  await expect.poll(() => renameSpy).toHaveBeenCalled();

  await storage.deleteFiles(['photo.jpg']);

  expect(await fs.readdir(directory)).toEqual([]);
});

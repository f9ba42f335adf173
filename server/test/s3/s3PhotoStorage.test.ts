import { describe, expect, it, onTestFinished } from 'vitest';
import { createPhotoStorage } from '../../src/adapters/createPhotoStorage.js';
import { createS3Client, createS3PhotoStorage } from '../../src/adapters/s3PhotoStorage.js';
import { describePhotoStorageContract } from '../support/photoStorageContract.js';
import { startSeaweedFs } from './seaweedFs.js';

const { config, weedProcess } = await startSeaweedFs();

describePhotoStorageContract(await createPhotoStorage({ type: 's3', ...config }));

describe('S3 failures', () => {
  it.each([
    [{ secretAccessKey: 'wrong' }, 'SignatureDoesNotMatch'],
    [{ bucket: 'missing' }, 'NoSuchBucket'],
  ])('does not mistake %o for a missing photo', async (settings, expectedCode) => {
    const storage = await createPhotoStorage({ type: 's3', ...config, ...settings });

    await expect(storage.readFile('photo.jpg')).rejects.toMatchObject({ code: expectedCode });
  });

  it('times out if the store stops answering', async () => {
    const storage = createS3PhotoStorage(createS3Client(config, 200), config.bucket);
    weedProcess.kill('SIGSTOP');
    onTestFinished(() => {
      weedProcess.kill('SIGCONT');
    });

    await expect(storage.readFile('photo.jpg')).rejects.toMatchObject({ name: 'AbortError' });
  });
});

import type { PhotoStorageConfig } from '../config.js';
import { createDiskPhotoStorage } from './diskPhotoStorage.js';
import type { PhotoStorage } from './photoStorage.js';

export async function createPhotoStorage(config: PhotoStorageConfig): Promise<PhotoStorage> {
  if (config.type === 'disk') return createDiskPhotoStorage(config.directory);

  // Loaded on demand, because the S3 client takes about 20 MB of memory.
  const { createS3Client, createS3PhotoStorage } = await import('./s3PhotoStorage.js');
  return createS3PhotoStorage(createS3Client(config), config.bucket);
}

import type { PhotoStorageConfig } from '../config.js';
import { createDiskPhotoStorage } from './diskPhotoStorage.js';
import type { PhotoStorage } from './photoStorage.js';
import { createS3Client, createS3PhotoStorage } from './s3PhotoStorage.js';

export function createPhotoStorage(config: PhotoStorageConfig): PhotoStorage {
  return config.type === 's3'
    ? createS3PhotoStorage(createS3Client(config), config.bucket)
    : createDiskPhotoStorage(config.directory);
}

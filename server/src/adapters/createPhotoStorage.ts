import { ConfigError, type PhotoStorageConfig } from '../config.js';
import { createDiskPhotoStorage } from './diskPhotoStorage.js';
import type { PhotoStorage } from './photoStorage.js';

export function createPhotoStorage(config: PhotoStorageConfig): PhotoStorage {
  if (config.type === 's3') throw new ConfigError('S3_ENDPOINT is not supported; set PHOTO_DIRECTORY');
  return createDiskPhotoStorage(config.directory);
}

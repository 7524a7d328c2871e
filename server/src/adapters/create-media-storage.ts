import type { Config } from '../config.ts';
import { createDiskStorage } from './disk-storage.ts';
import type { MediaStorage } from './media-storage.ts';
import { createS3Storage } from './s3-storage.ts';

export function createMediaStorage(config: Config): MediaStorage {
  return config.MEDIA_STORAGE === 's3'
    ? createS3Storage(config)
    : createDiskStorage(config.MEDIA_DIRECTORY);
}

import type { Config } from '../config.ts';
import { createDiskStorage } from './disk-storage.ts';
import type { MediaStorage } from './media-storage.ts';

export function createMediaStorage(config: Config): MediaStorage {
  return createDiskStorage(config.MEDIA_DIRECTORY);
}

import { BucketAlreadyOwnedByYou } from '@aws-sdk/client-s3';
import { beforeEach, inject } from 'vitest';
import { createLocalConfig } from '../../dev/local-config.ts';
import { createMediaStorage } from '../../src/adapters/create-media-storage.ts';
import { createS3Client } from '../../src/adapters/s3-storage.ts';
import { dependencies } from '../support/test-server.ts';

// Under `npm run test:s3`, importing this module moves the test server's media to the store that
// the S3_* variables name. Under `npm test`, the media stays on disk.

export const isS3 = inject('mediaStorage') === 's3';

async function createBucketIfMissing(config) {
  try {
    await createS3Client(config).createBucket({ Bucket: config.S3_BUCKET });
  } catch (error) {
    if (!(error instanceof BucketAlreadyOwnedByYou)) throw error;
  }
}

beforeEach(async () => {
  if (!isS3) return;
  const config = createLocalConfig({ ...process.env, ...dependencies.config, MEDIA_STORAGE: 's3' });
  await createBucketIfMissing(config);
  dependencies.config = config;
  dependencies.storage = createMediaStorage(config);
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createMediaKey } from '../../src/adapters/media-storage.ts';
import { createS3Storage } from '../../src/adapters/s3-storage.ts';
import { sendChunk, startUpload } from '../support/uploads.ts';

vi.mock('node:fs/promises', { spy: true });

function failNextDiskWrite() {
  writeFile.mockRejectedValueOnce(Object.assign(new Error('No space'), { code: 'ENOSPC' }));
}

it('answers storage_full to a chunk when the disk is full', async () => {
  const upload = await startUpload(Buffer.alloc(10));
  failNextDiskWrite();

  const response = await sendChunk(upload, 0);

  expect(response).toMatchObject({ status: 507, body: { code: 'storage_full' } });
});

it('accepts the same chunk once the disk has space again', async () => {
  const upload = await startUpload(Buffer.alloc(10));
  failNextDiskWrite();
  await sendChunk(upload, 0).expect(507);

  const response = await sendChunk(upload, 0);

  expect(response.status).toBe(204);
});

it('throws storage_full when an S3 store answers 507', async () => {
  const store = createServer((request, response) => response.writeHead(507).end());
  await once(store.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => store.close());
  const storage = createS3Storage({
    S3_ENDPOINT: `http://127.0.0.1:${store.address().port}`,
    S3_REGION: 'us-east-1',
    S3_BUCKET: 'media',
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test',
  });

  const result = storage.writeObject(createMediaKey(randomUUID(), 'chunk.bin'), Buffer.alloc(10));

  await expect(result).rejects.toMatchObject({ code: 'storage_full' });
});

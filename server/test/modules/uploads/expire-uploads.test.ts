import { expect, it } from 'vitest';
import { uploads } from '../../../src/db/schema/index.ts';
import { MIN_CHUNK_BYTES } from '../../../src/modules/uploads/append-chunk.ts';
import { expireUploadsJob } from '../../../src/modules/uploads/jobs.ts';
import { getPastDate, HOUR_MS } from '../../../src/time.ts';
import { createCreatorWithEpisode } from '../../support/factories.ts';
import { dependencies, runJobs } from '../../support/test-server.ts';
import { fetchEpisode, listStoredFiles, sendChunk, startUpload } from '../../support/uploads.ts';

const EXPIRED_EPISODE = { status: 'failed', failureReason: { code: 'upload_expired' } };

function createOldEpisode() {
  return createCreatorWithEpisode({ status: 'uploading', createdAt: getPastDate(48 * HOUR_MS) });
}

async function createIdleUpload(idleHours) {
  const upload = await startUpload(Buffer.alloc(3 * MIN_CHUNK_BYTES), await createOldEpisode());
  await sendChunk(upload, 0).expect(204);
  await dependencies.db.update(uploads).set({ updatedAt: getPastDate(idleHours * HOUR_MS) });
  return upload;
}

it('fails an upload that has been idle for more than 24 h', async () => {
  const upload = await createIdleUpload(25);

  await expireUploadsJob.run(dependencies, {});

  expect(await fetchEpisode(upload)).toMatchObject(EXPIRED_EPISODE);
});

it('deletes the chunks of an expired upload', async () => {
  await createIdleUpload(25);

  await expireUploadsJob.run(dependencies, {});
  await runJobs();

  expect(await listStoredFiles()).toEqual([]);
});

it('keeps an upload that has been idle for less than 24 h', async () => {
  const upload = await createIdleUpload(23);

  await expireUploadsJob.run(dependencies, {});

  expect(await fetchEpisode(upload)).toMatchObject({ status: 'uploading' });
});

it('restarts the timeout with each chunk', async () => {
  const upload = await createIdleUpload(25);
  await sendChunk(upload, MIN_CHUNK_BYTES).expect(204);

  await expireUploadsJob.run(dependencies, {});

  expect(await fetchEpisode(upload)).toMatchObject({ status: 'uploading' });
});

it('fails an old episode whose upload never started', async () => {
  const target = await createOldEpisode();

  await expireUploadsJob.run(dependencies, {});

  expect(await fetchEpisode(target)).toMatchObject(EXPIRED_EPISODE);
});

import { expect, it } from 'vitest';
import { consumeRateLimit, HOURLY_LIMITS } from '../../../src/http/rate-limits.ts';
import { MIN_CHUNK_BYTES } from '../../../src/modules/uploads/append-chunk.ts';
import { MAX_VIDEO_BYTES } from '../../../src/modules/uploads/video/video-limits.ts';
import { createCreator, createCreatorWithEpisode } from '../../support/factories.ts';
import { dependencies, runJobs } from '../../support/test-server.ts';
import { fetchEpisode, listStoredFiles, sendChunk, startUpload } from '../../support/uploads.ts';

const content = Buffer.alloc(2 * MIN_CHUNK_BYTES);

function declareUpload({ creator, episode }, declaration = { sizeBytes: 1000 }) {
  return creator.client.put(`/episodes/${episode.id}/upload`).send(declaration);
}

it('accepts a declared size of exactly 200 MB', async () => {
  const target = await createCreatorWithEpisode({ status: 'uploading' });

  const response = await declareUpload(target, { sizeBytes: MAX_VIDEO_BYTES });

  expect(response.body).toEqual({ uploadId: expect.any(String) });
});

it('fails the episode at once for a declared size over 200 MB', async () => {
  const target = await createCreatorWithEpisode({ status: 'uploading' });

  const response = await declareUpload(target, { sizeBytes: 5e9 });

  expect(response.body.code).toBe('payload_too_large');
  expect(await fetchEpisode(target)).toMatchObject({
    status: 'failed',
    failureReason: { code: 'file_too_large', sizeBytes: 5e9 },
  });
});

it('fails the episode at once for a declared duration of 400 s', async () => {
  const target = await createCreatorWithEpisode({ status: 'uploading' });

  const response = await declareUpload(target, { sizeBytes: 1000, durationSec: 400 });

  expect(response.body.code).toBe('video_rejected');
  expect(await fetchEpisode(target)).toMatchObject({
    status: 'failed',
    failureReason: { code: 'duration_too_long', durationSec: 400 },
  });
});

it('returns a failed episode to uploading', async () => {
  const target = await createCreatorWithEpisode({ status: 'failed' });

  await declareUpload(target);

  expect(await fetchEpisode(target)).toMatchObject({ status: 'uploading', failureReason: null });
});

it.each(['processing', 'ready', 'published'])('refuses a %s episode', async (status) => {
  const target = await createCreatorWithEpisode({ status });

  const response = await declareUpload(target);

  expect(response.body.code).toBe('episode_status_conflict');
});

it("answers 404 for another creator's episode", async () => {
  const { episode } = await createCreatorWithEpisode({ status: 'uploading' });

  const response = await declareUpload({ episode, creator: await createCreator() });

  expect(response.status).toBe(404);
});

it('answers 410 to a chunk of a superseded upload', async () => {
  const earlierUpload = await startUpload(content);
  await startUpload(content, earlierUpload);

  const response = await sendChunk(earlierUpload, 0);

  expect(response.status).toBe(410);
});

it('deletes the chunks of a superseded upload and keeps those of its successor', async () => {
  const earlierUpload = await startUpload(content);
  await sendChunk(earlierUpload, 0).expect(204);
  const upload = await startUpload(content, earlierUpload);
  await sendChunk(upload, 0).expect(204);

  await runJobs();

  expect(await listStoredFiles()).toEqual([expect.stringContaining(upload.uploadId)]);
});

it('limits the uploads that a user starts in an hour', async () => {
  const target = await createCreatorWithEpisode({ status: 'uploading' });
  for (let count = 0; count < HOURLY_LIMITS.uploadsPerUser; count++) {
    await consumeRateLimit(dependencies, 'uploadsPerUser', target.creator.id);
  }

  const response = await declareUpload(target);

  expect(response.status).toBe(429);
});

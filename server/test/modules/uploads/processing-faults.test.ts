import { afterEach, describe, expect, it, vi } from 'vitest';
import { createBoss } from '../../../src/adapters/job-queue.ts';
import { uploads } from '../../../src/db/schema/index.ts';
import { deleteMediaJob } from '../../../src/modules/media/jobs.ts';
import { MIN_CHUNK_BYTES } from '../../../src/modules/uploads/append-chunk.ts';
import { retryStalledProcessingJob } from '../../../src/modules/uploads/jobs.ts';
import {
  HEARTBEAT_INTERVAL_MS,
  MAX_ATTEMPT_COUNT,
  processUploadJob,
} from '../../../src/modules/uploads/process-upload.ts';
import { getPastDate, MINUTE_MS } from '../../../src/time.ts';
import { dependencies, runJobs } from '../../support/test-server.ts';
import {
  fetchEpisode,
  listStoredFiles,
  sendChunk,
  startUpload,
  uploadVideo,
} from '../../support/uploads.ts';
import { generateMultiChunkVideo } from '../../support/videos.ts';

const content = await generateMultiChunkVideo();

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

function runBeforeStorageCall(methodName, action) {
  const { storage } = dependencies;
  const callMethod = storage[methodName];
  vi.spyOn(storage, methodName).mockImplementationOnce(async (...parameters) => {
    await action();
    return callMethod(...parameters);
  });
}

describe('a job that a worker has taken', () => {
  async function takeJob(heartbeatAgeMs) {
    await createBoss(dependencies.db).fetch(processUploadJob.name);
    await dependencies.db.update(uploads).set({ heartbeatAt: getPastDate(heartbeatAgeMs) });
  }

  it('is retried when its heartbeat has stopped', async () => {
    const upload = await uploadVideo(content);
    await takeJob(MINUTE_MS);

    await retryStalledProcessingJob.run(dependencies, {});
    await runJobs([processUploadJob]);

    expect(await fetchEpisode(upload)).toMatchObject({ status: 'ready' });
  });

  it('is not retried while its heartbeat is recent', async () => {
    await uploadVideo(content);
    await takeJob(HEARTBEAT_INTERVAL_MS);

    await retryStalledProcessingJob.run(dependencies, {});

    expect(await createBoss(dependencies.db).fetch(processUploadJob.name)).toEqual([]);
  });

  it('renews its heartbeat while it runs', async () => {
    const { db } = dependencies;
    await uploadVideo(content);
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    runBeforeStorageCall('readObject', async () => {
      await db.update(uploads).set({ heartbeatAt: null });
      vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      await expect
        .poll(() => db.select().from(uploads))
        .toMatchObject([{ heartbeatAt: expect.any(Date) }]);
    });

    await runJobs([processUploadJob]);

    expect.hasAssertions();
  });
});

it('fails with processing_error when FFmpeg cannot start in any attempt', async () => {
  const upload = await uploadVideo(content);
  vi.stubEnv('PATH', dependencies.config.MEDIA_DIRECTORY);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await expect(processUploadJob.run(dependencies, upload)).rejects.toThrow('ENOENT');
  }

  await runJobs();

  expect(await fetchEpisode(upload)).toMatchObject({ failureReason: { code: 'processing_error' } });
});

it('keeps the output when the job runs twice concurrently', async () => {
  const upload = await uploadVideo(content);

  await Promise.all([1, 2].map(() => processUploadJob.run(dependencies, upload)));
  await runJobs([deleteMediaJob]);

  expect(await fetchEpisode(upload)).toMatchObject({ status: 'ready' });
  expect(await listStoredFiles()).toHaveLength(3);
});

describe('deleting the series leaves no file', () => {
  function deleteSeriesBefore(methodName, { client, series }) {
    runBeforeStorageCall(methodName, async () => {
      await client.delete(`/series/${series.id}`).expect(204);
      await runJobs([deleteMediaJob]);
    });
  }

  it('while a chunk is being stored', async () => {
    const upload = await startUpload(content);
    await sendChunk(upload, 0).expect(204);
    deleteSeriesBefore('writeObject', upload);

    await sendChunk(upload, MIN_CHUNK_BYTES);

    expect(await listStoredFiles()).toEqual([]);
  });

  it('before processing starts', async () => {
    const { client, series } = await uploadVideo(content);

    await client.delete(`/series/${series.id}`).expect(204);
    await runJobs();

    expect(await listStoredFiles()).toEqual([]);
  });

  it('during processing', async () => {
    deleteSeriesBefore('importFile', await uploadVideo(content));

    await runJobs();

    expect(await listStoredFiles()).toEqual([]);
  });

  it('while the data saver rendition is being encoded', async () => {
    const upload = await uploadVideo(content);
    await runJobs([processUploadJob]);
    deleteSeriesBefore('importFile', upload);

    await runJobs();

    expect(await listStoredFiles()).toEqual([]);
  });
});

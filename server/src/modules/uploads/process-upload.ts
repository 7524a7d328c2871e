import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import { DecodeError } from '../../adapters/ffmpeg.ts';
import { defineJob } from '../../adapters/job.ts';
import { episodes, uploads } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { SECOND_MS } from '../../time.ts';
import { convertUpload } from './convert-upload.ts';
import { finishProcessing } from './finish-processing.ts';
import type { Upload } from './upload-files.ts';
import { VideoRejectedError } from './video/video-limits.ts';
import { CONVERSION_QUEUE_OPTIONS, runInWorkDirectory } from './work-directory.ts';

export const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
export const MAX_ATTEMPT_COUNT = 3;

/** Returns undefined if the episode is deleted or already processed. */
async function startAttempt({ db }: Dependencies, uploadId: string): Promise<Upload | undefined> {
  const [upload] = await db
    .update(uploads)
    .set({ attemptCount: sql`${uploads.attemptCount} + 1`, heartbeatAt: new Date() })
    .from(episodes)
    .where(
      and(
        eq(uploads.id, uploadId),
        eq(episodes.id, uploads.episodeId),
        eq(episodes.status, 'processing'),
      ),
    )
    .returning(getTableColumns(uploads));
  return upload;
}

function recordHeartbeat({ db, logger }: Dependencies, uploadId: string): void {
  db.update(uploads)
    .set({ heartbeatAt: new Date() })
    .where(eq(uploads.id, uploadId))
    .catch((error: unknown) => logger.warn({ err: error, uploadId }, 'Heartbeat failed'));
}

async function processUpload(dependencies: Dependencies, uploadId: string): Promise<void> {
  const upload = await startAttempt(dependencies, uploadId);
  if (!upload) return;
  if (upload.attemptCount > MAX_ATTEMPT_COUNT) {
    return finishProcessing(dependencies, upload, { failureReason: { code: 'processing_error' } });
  }

  const heartbeat = setInterval(recordHeartbeat, HEARTBEAT_INTERVAL_MS, dependencies, uploadId);
  try {
    const input = { episodeId: upload.episodeId, inputKeys: upload.chunkKeys };
    await runInWorkDirectory(dependencies, input, async (files) => {
      const media = await convertUpload(dependencies.storage, upload, files);
      await finishProcessing(dependencies, upload, media);
    });
  } catch (error) {
    if (!(error instanceof VideoRejectedError || error instanceof DecodeError)) throw error;
    dependencies.logger.info({ uploadId, detail: error.message }, 'Video rejected');
    await finishProcessing(dependencies, upload, {
      failureReason: error instanceof VideoRejectedError ? error.reason : { code: 'decode_failed' },
    });
  } finally {
    clearInterval(heartbeat);
  }
}

export const processUploadJob = defineJob(
  {
    name: 'process-upload',
    payloadSchema: z.object({ uploadId: z.uuid() }),
    queueOptions: CONVERSION_QUEUE_OPTIONS,
    isInteractive: true,
  },
  (dependencies, { uploadId }) => processUpload(dependencies, uploadId),
);

import { and, eq } from 'drizzle-orm';
import { episodes, uploads } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockSeriesOfEpisode } from '../episodes/episode-access.ts';
import type { convertUpload } from './convert-upload.ts';
import { encodeDataSaverJob } from './encode-data-saver.ts';
import type { FailureReason } from './failure-reason-schema.ts';
import { deleteUploadFiles, type Upload } from './upload-files.ts';

type ProcessingResult =
  Awaited<ReturnType<typeof convertUpload>> | { failureReason: FailureReason };

/** Makes the episode `ready` or `failed`, unless another attempt has finished first. */
export function finishProcessing(
  dependencies: Dependencies,
  upload: Upload,
  result: ProcessingResult,
): Promise<void> {
  const { db, jobQueue } = dependencies;
  const { episodeId } = upload;
  const isReady = 'videoKey' in result;

  return db.transaction(async (transaction) => {
    await lockSeriesOfEpisode(transaction, episodeId);
    // The row stays, so that a client that missed the last response learns the final offset.
    const uploadUpdate = await transaction
      .update(uploads)
      .set({ chunkKeys: [], heartbeatAt: null })
      .where(eq(uploads.id, upload.id));
    if (uploadUpdate.rowCount === 0) return;

    const episodeUpdate = await transaction
      .update(episodes)
      .set({ status: isReady ? 'ready' : 'failed', ...result })
      .where(and(eq(episodes.id, episodeId), eq(episodes.status, 'processing')));
    if (episodeUpdate.rowCount === 0) return;

    await deleteUploadFiles(dependencies, transaction, upload, isReady ? 'chunks' : 'all');
    if (isReady) await jobQueue.enqueueJob(transaction, encodeDataSaverJob, { episodeId });
  });
}

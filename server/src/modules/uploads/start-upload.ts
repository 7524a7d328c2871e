import { randomUUID } from 'node:crypto';
import { uploads } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { lockEditableEpisode } from '../episodes/episode-access.ts';
import { discardUpload } from './discard-upload.ts';
import type { UploadDeclaration } from './schemas.ts';
import {
  findLimitViolation,
  MAX_DURATION_SEC,
  MAX_VIDEO_BYTES,
  MIN_DURATION_SEC,
} from './video/video-limits.ts';

/** Supersedes an earlier upload. A declared value past a limit fails the episode. */
export async function startUpload(
  dependencies: Dependencies,
  userId: string,
  episodeId: string,
  { sizeBytes, durationSec }: UploadDeclaration,
): Promise<{ uploadId: string }> {
  const uploadId = randomUUID();
  const violation = findLimitViolation({ sizeBytes, durationSec });

  await dependencies.db.transaction(async (transaction) => {
    const { status } = await lockEditableEpisode(transaction, userId, episodeId);
    if (status !== 'uploading' && status !== 'failed') {
      throw new HttpError(
        'episode_status_conflict',
        `status must be uploading or failed, got ${status}`,
      );
    }
    await discardUpload(dependencies, transaction, episodeId, violation ?? null);
    if (!violation)
      await transaction.insert(uploads).values({ id: uploadId, episodeId, sizeBytes });
  });

  if (!violation) return { uploadId };
  if (violation.code === 'file_too_large') {
    throw new HttpError(
      'payload_too_large',
      `sizeBytes must be at most ${MAX_VIDEO_BYTES}, got ${sizeBytes}`,
    );
  }
  throw new HttpError(
    'video_rejected',
    `durationSec must be from ${MIN_DURATION_SEC} to ${MAX_DURATION_SEC}, got ${durationSec}`,
  );
}

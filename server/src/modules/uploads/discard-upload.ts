import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { episodes, uploads } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { FailureReason } from './failure-reason-schema.ts';
import { deleteUploadFiles } from './upload-files.ts';

/**
 * Deletes the episode's upload, if any. The episode becomes `failed` with a `failureReason`, and
 * `uploading` without one. The caller holds the series lock.
 */
export async function discardUpload(
  dependencies: Dependencies,
  transaction: Transaction,
  episodeId: string,
  failureReason: FailureReason | null,
): Promise<void> {
  await transaction
    .update(episodes)
    .set({ status: failureReason ? 'failed' : 'uploading', failureReason })
    .where(eq(episodes.id, episodeId));
  const [upload] = await transaction
    .delete(uploads)
    .where(eq(uploads.episodeId, episodeId))
    .returning();
  if (upload) await deleteUploadFiles(dependencies, transaction, upload, 'all');
}

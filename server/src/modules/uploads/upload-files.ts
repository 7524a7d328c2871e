import { randomUUID } from 'node:crypto';
import { createMediaKey } from '../../adapters/media-storage.ts';
import type { Transaction } from '../../db/client.ts';
import type { uploads } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteMediaJob } from '../media/jobs.ts';

export type Upload = typeof uploads.$inferSelect;

const CHUNK_PREFIX = 'chunk-';

/** File names start with the upload's id, so deleting its files never affects a later upload. */
export function getUploadFileName(upload: Upload, suffix: string): string {
  return `${upload.id}-${suffix}`;
}

/** Unique per request, so that two requests for one offset cannot overwrite each other. */
export function createChunkKey(upload: Upload): string {
  const fileName = getUploadFileName(upload, `${CHUNK_PREFIX}${randomUUID()}.bin`);
  return createMediaKey(upload.episodeId, fileName);
}

/** Deletes by prefix, which includes files that a killed process stored and never recorded. */
export function deleteUploadFiles(
  { jobQueue }: Dependencies,
  transaction: Transaction,
  upload: Upload,
  scope: 'chunks' | 'all',
): Promise<void> {
  return jobQueue.enqueueJob(transaction, deleteMediaJob, {
    groupIds: [upload.episodeId],
    fileNamePrefix: getUploadFileName(upload, scope === 'chunks' ? CHUNK_PREFIX : ''),
  });
}

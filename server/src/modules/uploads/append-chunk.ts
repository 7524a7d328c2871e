import { and, eq, sql } from 'drizzle-orm';
import { episodes, uploads } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { getEditableEpisode, lockSeriesOfEpisode } from '../episodes/episode-access.ts';
import { processUploadJob } from './process-upload.ts';
import { createChunkKey, type Upload } from './upload-files.ts';

export const MIN_CHUNK_BYTES = 256 * 1024;
export const MAX_CHUNK_BYTES = 8 * 1024 * 1024;

interface Chunk {
  uploadId: string;
  offsetBytes: number;
  content: Buffer;
}

export async function findEditableUpload(
  { db }: Dependencies,
  userId: string,
  episodeId: string,
): Promise<Upload | undefined> {
  await getEditableEpisode(db, userId, episodeId);
  const [upload] = await db.select().from(uploads).where(eq(uploads.episodeId, episodeId));
  return upload;
}

function validateChunk(upload: Upload, { offsetBytes, content }: Chunk): void {
  if (offsetBytes !== upload.offsetBytes) {
    throw new HttpError(
      'upload_offset_mismatch',
      `Upload-Offset must be ${upload.offsetBytes}, got ${offsetBytes}`,
    );
  }
  const remainingBytes = upload.sizeBytes - offsetBytes;
  if (remainingBytes === 0) {
    throw new HttpError('upload_offset_mismatch', `Upload ${upload.id} is already complete`);
  }
  if (content.length > remainingBytes) {
    throw new HttpError(
      'payload_too_large',
      `The chunk must be at most the remaining ${remainingBytes} bytes, got ${content.length}`,
    );
  }
  const minBytes = Math.min(MIN_CHUNK_BYTES, remainingBytes);
  if (content.length < minBytes) {
    throw new HttpError(
      'invalid_request',
      `The chunk must be at least ${minBytes} bytes, got ${content.length}`,
    );
  }
}

/** Returns false if another request has advanced, superseded or deleted `upload` since it was read. */
function recordChunk(
  { db, jobQueue }: Dependencies,
  { id, episodeId, offsetBytes, sizeBytes }: Upload,
  chunkKey: string,
  nextOffsetBytes: number,
): Promise<boolean> {
  const isLastChunk = nextOffsetBytes === sizeBytes;
  return db.transaction(async (transaction) => {
    if (isLastChunk) await lockSeriesOfEpisode(transaction, episodeId);
    const { rowCount } = await transaction
      .update(uploads)
      .set({
        offsetBytes: nextOffsetBytes,
        chunkKeys: sql`array_append(${uploads.chunkKeys}, ${chunkKey})`,
        updatedAt: new Date(),
      })
      .where(and(eq(uploads.id, id), eq(uploads.offsetBytes, offsetBytes)));
    if (rowCount === 0) return false;

    if (isLastChunk) {
      await transaction
        .update(episodes)
        .set({ status: 'processing' })
        .where(eq(episodes.id, episodeId));
      await jobQueue.enqueueJob(transaction, processUploadJob, { uploadId: id });
    }
    return true;
  });
}

/** Returns the offset of the next chunk. */
export async function appendChunk(
  dependencies: Dependencies,
  userId: string,
  episodeId: string,
  chunk: Chunk,
): Promise<number> {
  const upload = await findEditableUpload(dependencies, userId, episodeId);
  if (upload?.id !== chunk.uploadId) {
    throw new HttpError('upload_superseded', `Upload ${chunk.uploadId} is superseded or expired`);
  }
  validateChunk(upload, chunk);

  const chunkKey = createChunkKey(upload);
  const nextOffsetBytes = chunk.offsetBytes + chunk.content.length;
  await dependencies.storage.writeObject(chunkKey, chunk.content);
  if (await recordChunk(dependencies, upload, chunkKey, nextOffsetBytes)) return nextOffsetBytes;

  await dependencies.storage.deleteObject(chunkKey);
  throw new HttpError(
    'upload_offset_mismatch',
    `A concurrent request changed upload ${upload.id} at Upload-Offset ${chunk.offsetBytes}`,
  );
}

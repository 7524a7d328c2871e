import clamp from 'lodash/clamp';
import { BYTES_PER_MEGABYTE } from '@/constants/media-limits';
import { updateUpload, type Upload } from '@/store/upload-store';
import type { FileAccess } from '@/types/native-modules';
import { getErrorCode } from './api-error';
import { getEpisode } from './series-api';
import { appendChunk, getUploadOffset, startUpload } from './upload-api';
import { getStoredFileNames, throwVideoFileError } from './upload-files';

const MIN_CHUNK_BYTES = 256 * 1024;
const MAX_CHUNK_BYTES = 4 * BYTES_PER_MEGABYTE;
/** Progress is reported once per chunk, so chunks are sized by the connection's speed. */
const CHUNK_DURATION_SEC = 1;
const LATEST_SPEED_WEIGHT = 0.3;

function getChunkSize(bytesPerSec: number | null): number {
  const sizeBytes = Math.round((bytesPerSec ?? 0) * CHUNK_DURATION_SEC);
  return clamp(sizeBytes, MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);
}

/** An exponential moving average, in bytes per second. */
function estimateSpeed(previousSpeed: number | null, sentBytes: number, elapsedMs: number): number {
  const latestSpeed = (sentBytes * 1000) / Math.max(elapsedMs, 1);
  if (previousSpeed === null) return latestSpeed;
  return previousSpeed + (latestSpeed - previousSpeed) * LATEST_SPEED_WEIGHT;
}

async function startOrResumeUpload(upload: Upload, signal: AbortSignal) {
  if (upload.uploadId === null) return { ...(await startUpload(upload, signal)), offsetBytes: 0 };
  return {
    uploadId: upload.uploadId,
    offsetBytes: await getUploadOffset(upload.episodeId, signal),
  };
}

async function sendRemainingChunks(
  fileAccess: FileAccess,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  const { uploadId, offsetBytes: startOffsetBytes } = await startOrResumeUpload(upload, signal);
  updateUpload(upload.localId, { uploadId });

  const { original, compressed } = getStoredFileNames(upload);
  const fileName = upload.compression === 'applied' ? compressed : original;
  const file = await fileAccess.openStoredFile(fileName).catch(throwVideoFileError);

  let offsetBytes = startOffsetBytes;
  let bytesPerSec: number | null = null;
  while (offsetBytes < upload.sizeBytes) {
    const startTime = performance.now();
    const bytes = await file
      .readBytes(offsetBytes, getChunkSize(bytesPerSec))
      .catch(throwVideoFileError);
    offsetBytes = await appendChunk(upload.episodeId, { uploadId, offsetBytes, bytes }, signal);
    bytesPerSec = estimateSpeed(bytesPerSec, bytes.length, performance.now() - startTime);
    updateUpload(upload.localId, { offsetBytes, bytesPerSec, errorCode: null });
  }
}

/** Sends the bytes that the server lacks, and rejects at the first request that fails. */
export async function transferVideo(
  fileAccess: FileAccess,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  try {
    await sendRemainingChunks(fileAccess, upload, signal);
  } catch (error) {
    if (getErrorCode(error) !== 'upload_superseded') throw error;
    // Restarting an upload that another device has superseded would supersede that one in turn.
    const { failureReason } = await getEpisode(upload.episodeId);
    if (failureReason?.code !== 'upload_expired') throw error;
    await sendRemainingChunks(fileAccess, { ...upload, uploadId: null }, signal);
  }
}

import { findUpload, updateUpload } from '@/store/upload-store';
import type { FileAccess } from '@/types/native-modules';
import { getErrorCode, isTransientError, type ApiErrorCode } from './api-error';
import { runWhileOnline, waitForConnection } from './connection';
import { VideoFileError } from './upload-files';
import { transferVideo } from './upload-transfer';

const RETRY_DELAYS_MS = [0, 1000, 2000, 4000, 8000, 16_000];
const MAX_RETRY_DELAY_MS = 30_000;
const RETRYABLE_ERROR_CODES: ApiErrorCode[] = [
  'upload_offset_mismatch',
  'rate_limited',
  'storage_full',
];

function isRetryableError(error: unknown): boolean {
  if (error instanceof VideoFileError) return false;
  const code = getErrorCode(error);
  // The error has no code when the connection drops in the middle of a response body.
  return code === undefined || isTransientError(error) || RETRYABLE_ERROR_CODES.includes(code);
}

/** Resolves when the upload is complete or aborted, and rejects when it can never succeed. */
export async function transferWithRetries(
  fileAccess: FileAccess,
  localId: string,
  signal: AbortSignal,
): Promise<void> {
  let retryCount = 0;
  let delayMs = 0;
  while (true) {
    await waitForConnection(delayMs, signal);
    const upload = findUpload(localId);
    if (!upload || signal.aborted) return;

    try {
      await runWhileOnline(
        (onlineSignal) => transferVideo(fileAccess, upload, onlineSignal),
        signal,
      );
      return;
    } catch (error) {
      if (signal.aborted) return;
      if (!isRetryableError(error)) throw error;

      const hasAdvanced = findUpload(localId)?.offsetBytes !== upload.offsetBytes;
      if (hasAdvanced) retryCount = 0;
      delayMs = RETRY_DELAYS_MS[retryCount] ?? MAX_RETRY_DELAY_MS;
      retryCount += 1;
      // An immediate retry is not shown as a pause.
      const errorCode = delayMs === 0 ? null : (getErrorCode(error) ?? 'network_failed');
      updateUpload(localId, { errorCode, bytesPerSec: null });
    }
  }
}

import { BYTES_PER_MEGABYTE, VIDEO_LIMITS } from '@/constants/media-limits';
import { updateUpload, type Upload } from '@/store/upload-store';
import type { LocalFile, NativeModules } from '@/types/native-modules';
import { getStoredFileNames } from './upload-files';

const MAX_EDGE_PIXELS = 1920;
/** Keeps the longest episode within the size limit, with room for audio and encoder overshoot. */
const TARGET_BITS_PER_SEC = 4_500_000;
/** Below either of these, compression would cost quality and save little time. */
const MIN_COMPRESSIBLE_BITS_PER_SEC = 5_300_000;
const MIN_COMPRESSIBLE_BYTES = 10 * BYTES_PER_MEGABYTE;

export type UploadModules = Pick<NativeModules, 'fileAccess' | 'videoTools'>;

function needsCompression({ sizeBytes, durationSec }: Upload): boolean {
  // The server rejects such a video by its declared duration, before any byte is sent.
  if (Math.floor(durationSec) > VIDEO_LIMITS.maxMinutes * 60) return false;
  return (
    sizeBytes > MIN_COMPRESSIBLE_BYTES &&
    sizeBytes * 8 > durationSec * MIN_COMPRESSIBLE_BITS_PER_SEC
  );
}

async function storeThumbnail(
  { fileAccess, videoTools }: UploadModules,
  upload: Upload,
): Promise<LocalFile> {
  const fileNames = getStoredFileNames(upload);
  const original = await fileAccess.openStoredFile(fileNames.original);
  return fileAccess.storeFile(await videoTools.createThumbnail(original.uri), fileNames.thumbnail);
}

async function storeCompressedVideo(
  { fileAccess, videoTools }: UploadModules,
  upload: Upload,
  signal: AbortSignal,
): Promise<LocalFile> {
  const fileNames = getStoredFileNames(upload);
  const original = await fileAccess.openStoredFile(fileNames.original);
  const outputUri = await videoTools.compressVideo(original.uri, {
    maxEdgePixels: MAX_EDGE_PIXELS,
    bitsPerSec: TARGET_BITS_PER_SEC,
    signal,
    onProgress: (compressionProgress) => updateUpload(upload.localId, { compressionProgress }),
  });
  return fileAccess.storeFile(outputUri, fileNames.compressed);
}

/**
 * Creates the thumbnail and chooses the file to send. Neither step has to succeed, because the
 * server decodes formats that the phone cannot.
 */
export async function prepareUpload(
  modules: UploadModules,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  const thumbnail = await storeThumbnail(modules, upload).catch(() => null);
  updateUpload(upload.localId, { thumbnailUri: thumbnail?.uri ?? null });
  if (upload.compression !== 'pending') return;

  const compressed = needsCompression(upload)
    ? await storeCompressedVideo(modules, upload, signal).catch(() => null)
    : null;
  if (signal.aborted) return;
  updateUpload(
    upload.localId,
    compressed && compressed.sizeBytes < upload.sizeBytes
      ? { compression: 'applied', sizeBytes: compressed.sizeBytes }
      : { compression: 'skipped' },
  );
}

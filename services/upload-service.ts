import { notifyManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ImagePickerAsset } from 'expo-image-picker';
import {
  addUpload,
  findUpload,
  removeUpload,
  useUploadStore,
  type Upload,
} from '@/store/upload-store';
import { getErrorCode } from './api-error';
import { queryClient } from './query-client';
import { showToast } from './toast';
import {
  deleteOrphanedFiles,
  deleteUploadFiles,
  getStoredFileNames,
  throwVideoFileError,
  VideoFileError,
} from './upload-files';
import { prepareUpload, type UploadModules } from './upload-preparation';
import { transferWithRetries } from './upload-retry';
import { describeUploadError } from './upload-text';

/** Moves the picked video into the app's storage, and hands it to the running service. */
export async function enqueueUpload(
  { fileAccess, videoTools }: UploadModules,
  episodeId: string,
  asset: ImagePickerAsset,
): Promise<void> {
  const localId = randomUUID();
  const fileExtension = /\.\w+$/.exec(asset.uri)?.[0] ?? '';
  const { original } = getStoredFileNames({ localId, fileExtension });
  const { sizeBytes } = await fileAccess.storeFile(asset.uri, original).catch(throwVideoFileError);
  if (sizeBytes === 0) throw new VideoFileError(`File ${asset.uri} is empty`);

  addUpload({
    localId,
    episodeId,
    fileName: asset.fileName ?? null,
    fileExtension,
    thumbnailUri: null,
    durationSec: videoTools.getDurationSec(asset),
    width: asset.width,
    height: asset.height,
    sizeBytes,
    compression: 'pending',
    compressionProgress: 0,
    uploadId: null,
    offsetBytes: 0,
    bytesPerSec: null,
    errorCode: null,
  });
}

/** The episode stays, and can take another video. */
export function cancelUpload(episodeId: string): void {
  removeUpload(episodeId);
  void queryClient.invalidateQueries();
}

function reportUploadError(error: unknown): void {
  const code = getErrorCode(error);
  // These fail the episode, whose `failureReason` says more than the error does.
  if (code === 'video_rejected' || code === 'payload_too_large') return;
  showToast(describeUploadError(error), 'error');
}

/** Components receive refetched data in a later task than the one in which the refetch resolves. */
async function refreshScreens(): Promise<void> {
  await queryClient.invalidateQueries();
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

async function runUpload(
  modules: UploadModules,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  await prepareUpload(modules, upload, signal);
  await transferWithRetries(modules.fileAccess, upload.localId, signal).catch(reportUploadError);

  // Refetching comes first: without its upload, a stale `uploading` episode shows as abandoned.
  if (!signal.aborted) await refreshScreens();
  if (!signal.aborted) removeUpload(upload.episodeId);
  if (!findUpload(upload.localId)) await deleteUploadFiles(modules.fileAccess, upload);
}

/**
 * Runs each upload in the store, and aborts one that leaves it. Returns the function that stops the
 * service, which keeps the uploads for its next start.
 */
export function startUploadService(modules: UploadModules): () => void {
  const controllersByLocalId = new Map<string, AbortController>();

  function syncWithStore() {
    for (const [localId, controller] of controllersByLocalId) {
      if (findUpload(localId)) continue;
      controllersByLocalId.delete(localId);
      controller.abort();
    }
    for (const upload of Object.values(useUploadStore.getState())) {
      if (controllersByLocalId.has(upload.localId)) continue;
      const controller = new AbortController();
      controllersByLocalId.set(upload.localId, controller);
      void runUpload(modules, upload, controller.signal);
    }
  }

  void deleteOrphanedFiles(modules.fileAccess);
  syncWithStore();
  const unsubscribe = useUploadStore.subscribe(syncWithStore);
  return () => {
    unsubscribe();
    for (const controller of controllersByLocalId.values()) controller.abort();
  };
}

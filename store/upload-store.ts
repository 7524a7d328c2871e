import omit from 'lodash/omit';
import type { ErrorResponse } from '@/types/api';
import { createPersistedStore } from './create-persisted-store';

export interface Upload {
  /** Identifies the upload's files on the device. Each picked video gets a new one. */
  localId: string;
  episodeId: string;
  fileName: string | null;
  /** Of the picked file, with its dot. iOS detects a video's container by it. */
  fileExtension: string;
  thumbnailUri: string | null;
  /** 0 when the picker could not measure it, as are `width` and `height`. */
  durationSec: number;
  width: number;
  height: number;
  sizeBytes: number;
  compression: 'pending' | 'applied' | 'skipped';
  /** From 0 to 1. */
  compressionProgress: number;
  /** Null until the server has accepted the declared size. */
  uploadId: string | null;
  offsetBytes: number;
  bytesPerSec: number | null;
  /** Why the last request failed. Set until a retry succeeds. */
  errorCode: ErrorResponse['code'] | 'network_failed' | null;
}

/** This device's unfinished uploads, by episode id. The upload service runs each entry until it is removed. */
export const useUploadStore = createPersistedStore<Record<string, Upload>>('uploads', {});

export function addUpload(upload: Upload): void {
  useUploadStore.setState({ [upload.episodeId]: upload });
}

export function findUpload(localId: string): Upload | undefined {
  return Object.values(useUploadStore.getState()).find((upload) => upload.localId === localId);
}

/** Does nothing once the upload has been removed or replaced. */
export function updateUpload(localId: string, changes: Partial<Upload>): void {
  const upload = findUpload(localId);
  if (upload) addUpload({ ...upload, ...changes });
}

export function removeUpload(episodeId: string): void {
  useUploadStore.setState((uploads) => omit(uploads, episodeId), true);
}

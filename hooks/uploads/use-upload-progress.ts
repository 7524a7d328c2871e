import { useNetworkStore } from '@/store/network-store';
import { useUploadStore, type Upload } from '@/store/upload-store';

export interface UploadProgress extends Upload {
  phase: 'compressing' | 'uploading' | 'paused';
  /** Of the current phase, from 0 to 1. */
  progressRatio: number;
}

/** Null unless this device is uploading the episode. */
export function useUploadProgress(episodeId: string | undefined): UploadProgress | null {
  const upload = useUploadStore((uploads) => (episodeId ? uploads[episodeId] : undefined));
  const isOnline = useNetworkStore((state) => state.isOnline);

  if (!upload) return null;
  if (upload.compression === 'pending') {
    return { ...upload, phase: 'compressing', progressRatio: upload.compressionProgress };
  }
  return {
    ...upload,
    phase: isOnline && !upload.errorCode ? 'uploading' : 'paused',
    progressRatio: upload.offsetBytes / upload.sizeBytes,
  };
}

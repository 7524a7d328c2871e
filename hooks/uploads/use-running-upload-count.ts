import { useUploadStore } from '@/store/upload-store';

export function useRunningUploadCount(): number {
  return useUploadStore((uploads) => Object.keys(uploads).length);
}

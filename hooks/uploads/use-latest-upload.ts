import { useState } from 'react';
import { useUploadStore, type Upload } from '@/store/upload-store';

/** The episode's running upload, or else the last one that ran while the caller was mounted. */
export function useLatestUpload(episodeId: string): Upload | undefined {
  const upload = useUploadStore((uploads) => uploads[episodeId]);
  const [latestUpload, setLatestUpload] = useState(upload);
  if (upload && upload !== latestUpload) setLatestUpload(upload);
  return latestUpload;
}

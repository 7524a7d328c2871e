import type { Upload } from '@/store/upload-store';
import { api, createBinaryBodyOptions, getBody } from './api-client';
import { ApiError, type ApiErrorCode } from './api-error';

/** A HEAD response has no body to state the code in. */
const ERROR_CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  429: 'rate_limited',
};

interface Chunk {
  uploadId: string;
  offsetBytes: number;
  bytes: Uint8Array;
}

function readOffsetBytes(response: Response): number {
  const header = response.headers.get('Upload-Offset');
  if (header !== null) return Number(header);
  throw new ApiError(
    ERROR_CODES_BY_STATUS[response.status] ?? 'service_unavailable',
    `Status ${response.status} without an Upload-Offset header`,
  );
}

export function startUpload({ episodeId, sizeBytes, durationSec }: Upload, signal: AbortSignal) {
  return api
    .PUT('/episodes/{episodeId}/upload', {
      params: { path: { episodeId } },
      body: { sizeBytes, durationSec: durationSec > 0 ? durationSec : undefined },
      signal,
    })
    .then(getBody);
}

export async function getUploadOffset(episodeId: string, signal: AbortSignal): Promise<number> {
  const { response } = await api.HEAD('/episodes/{episodeId}/upload', {
    params: { path: { episodeId } },
    signal,
  });
  return readOffsetBytes(response);
}

/** Resolves to the offset of the next chunk. */
export async function appendChunk(
  episodeId: string,
  { uploadId, offsetBytes, bytes }: Chunk,
  signal: AbortSignal,
): Promise<number> {
  const { response } = await api.POST('/episodes/{episodeId}/upload', {
    params: {
      path: { episodeId },
      header: { 'upload-id': uploadId, 'upload-offset': offsetBytes },
    },
    ...createBinaryBodyOptions(bytes),
    signal,
  });
  return readOffsetBytes(response);
}

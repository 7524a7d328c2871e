import { BYTES_PER_MEGABYTE, SUBTITLE_LIMITS } from '@/constants/media-limits';
import type { SubtitleEncoding } from '@/constants/subtitle-encodings';
import type { LocalFile } from '@/types/native-modules';
import { api, createBinaryBodyOptions, getBody } from './api-client';
import { ApiError } from './api-error';

const MAX_SUBTITLE_BYTES = SUBTITLE_LIMITS.maxMegabytes * BYTES_PER_MEGABYTE;

export async function saveSubtitleTrack(
  episodeId: string,
  language: string,
  file: LocalFile,
  encoding: SubtitleEncoding,
) {
  // The picker offers every file, and a video must not be read into memory.
  if (file.sizeBytes > MAX_SUBTITLE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `sizeBytes must be at most ${MAX_SUBTITLE_BYTES}, got ${file.sizeBytes}`,
    );
  }
  return api
    .PUT('/episodes/{episodeId}/subtitles/{language}', {
      params: { path: { episodeId, language }, query: { encoding } },
      ...createBinaryBodyOptions(await file.readBytes(0, file.sizeBytes)),
    })
    .then(getBody);
}

export async function deleteSubtitleTrack(episodeId: string, language: string): Promise<void> {
  await api.DELETE('/episodes/{episodeId}/subtitles/{language}', {
    params: { path: { episodeId, language } },
  });
}

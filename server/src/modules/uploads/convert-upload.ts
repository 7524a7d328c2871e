import { runFfmpeg } from '../../adapters/ffmpeg.ts';
import { createMediaKey, type MediaStorage } from '../../adapters/media-storage.ts';
import { CARD_THUMBNAIL_WIDTH, storeImage } from '../media/store-image.ts';
import { getUploadFileName, type Upload } from './upload-files.ts';
import { buildConversionArguments } from './video/conversion-arguments.ts';
import { extractPoster } from './video/extract-poster.ts';
import { inspectVideo } from './video/inspect-video.ts';
import { PRIMARY_RENDITION } from './video/renditions.ts';
import { findLimitViolation, VideoRejectedError } from './video/video-limits.ts';
import type { WorkFiles } from './work-directory.ts';

/** Validates the uploaded file, stores its MP4 and poster, and returns the episode's media columns. */
export async function convertUpload(storage: MediaStorage, upload: Upload, files: WorkFiles) {
  const video = await inspectVideo(files.inputPath);
  const violation = findLimitViolation(video);
  if (violation) throw new VideoRejectedError(violation);

  await runFfmpeg(
    buildConversionArguments({ ...files, video, rendition: PRIMARY_RENDITION, allowsRemux: true }),
  );
  const output = await inspectVideo(files.outputPath);
  const { width, height } = output;

  const poster = await storeImage(storage, await extractPoster(files.outputPath, output), {
    groupId: upload.episodeId,
    baseName: getUploadFileName(upload, 'poster'),
    thumbnailWidth: CARD_THUMBNAIL_WIDTH,
  });
  const videoKey = createMediaKey(upload.episodeId, getUploadFileName(upload, 'video.mp4'));
  await storage.importFile(videoKey, files.outputPath);
  return { videoKey, poster, width, height, durationSec: Math.round(output.durationSec) };
}

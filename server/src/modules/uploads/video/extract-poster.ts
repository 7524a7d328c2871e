import sharp from 'sharp';
import { DecodeError, runFfmpeg } from '../../../adapters/ffmpeg.ts';
import { openBitmap, type Bitmap } from '../../media/store-image.ts';
import { getInputColorMatrix } from './filter-chain.ts';
import type { VideoInfo } from './inspect-video.ts';

/** Fractions of the duration. The first frame is preferred: playback replaces it without a jump. */
const CANDIDATE_POSITIONS = [0, 0.1, 0.25, 0.5, 0.75];
/** The standard deviation of luminance, from 0 to 255, below which a frame looks blank. */
const MIN_CONTRAST = 12;
const CONTRAST_SAMPLE_WIDTH = 64;

/** Undefined when no frame starts at or after `timeSec`. */
async function extractFrame(filePath: string, video: VideoInfo, timeSec: number) {
  const { width, height } = video;
  const scaleOptions = `in_color_matrix=${getInputColorMatrix(video)}:flags=accurate_rnd+full_chroma_int`;
  const pixels = await runFfmpeg(
    [
      ['-ss', timeSec.toFixed(3), '-i', filePath],
      ['-frames:v', '1', '-filter:v', `scale=${width}:${height}:${scaleOptions}`],
      ['-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
    ].flat(),
  );
  return pixels.length > 0 ? { pixels, width, height } : undefined;
}

async function measureContrast(frame: Bitmap): Promise<number> {
  // stats() ignores the operations of its own pipeline, so the sample is rendered first.
  const sample = await openBitmap(frame).resize(CONTRAST_SAMPLE_WIDTH).grayscale().png().toBuffer();
  const { channels } = await sharp(sample).stats();
  return channels[0]?.stdev ?? 0;
}

/** The earliest candidate frame that is not blank, or else the one with the most contrast. */
export async function extractPoster(filePath: string, video: VideoInfo): Promise<Bitmap> {
  let best: { frame: Bitmap; contrast: number } | undefined;
  for (const position of CANDIDATE_POSITIONS) {
    const frame = await extractFrame(filePath, video, position * video.durationSec);
    if (!frame) break;
    const contrast = await measureContrast(frame);
    if (contrast >= MIN_CONTRAST) return frame;
    if (!best || contrast > best.contrast) best = { frame, contrast };
  }
  if (!best) throw new DecodeError('The video stream has no decodable frame');
  return best.frame;
}

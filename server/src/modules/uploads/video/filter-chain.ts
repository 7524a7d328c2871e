import { fitDimensions, type Dimensions } from '../../media/dimensions.ts';
import type { VideoInfo } from './inspect-video.ts';
import { exceedsFrameRate, MAX_FRAME_RATE, type Rendition } from './renditions.ts';

const MIN_HD_SIDE_PIXELS = 720;

const TONE_MAPPING_FILTERS = [
  'zscale=primariesin=bt2020:matrixin=bt2020nc:primaries=bt2020:transfer=linear:npl=100',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=hable:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
];

/** Both dimensions are even, as 4:2:0 chroma subsampling requires. */
function getOutputDimensions(video: Dimensions, rendition: Rendition): Dimensions {
  const { width, height } = fitDimensions(video, rendition.maxDimensions);
  const roundDownToEven = (length: number) => Math.max(2, length - (length % 2));
  return { width: roundDownToEven(width), height: roundDownToEven(height) };
}

/** Players read untagged HD video as BT.709, whereas FFmpeg would assume BT.601. */
export function getInputColorMatrix({ videoStream }: VideoInfo): string {
  const isHd = Math.min(videoStream.width, videoStream.height) >= MIN_HD_SIDE_PIXELS;
  return isHd && !videoStream.color_space ? 'bt709' : 'auto';
}

/** Converts to progressive BT.709 with square pixels. FFmpeg rotates before the first filter. */
export function buildFilterChain(video: VideoInfo, rendition: Rendition): string {
  const { width, height } = getOutputDimensions(video, rendition);
  const filters = [];
  if (video.isInterlaced) filters.push('bwdif=mode=send_frame');
  if (exceedsFrameRate(video, MAX_FRAME_RATE)) filters.push(`fps=${MAX_FRAME_RATE}`);
  if (video.isHdr) {
    // Tone mapping is the slowest step, so it gets the smaller frames.
    filters.push(`scale=${width}:${height}`, ...TONE_MAPPING_FILTERS);
  } else {
    const colorOptions = `in_color_matrix=${getInputColorMatrix(video)}:out_color_matrix=bt709`;
    filters.push(`scale=${width}:${height}:${colorOptions}:out_range=tv`);
  }
  return [...filters, 'format=yuv420p', 'setsar=1'].join();
}

import { buildFilterChain } from './filter-chain.ts';
import type { VideoInfo } from './inspect-video.ts';
import {
  canRemuxAudio,
  canRemuxVideo,
  MAX_CHANNEL_COUNT,
  MAX_H264_LEVEL,
  MAX_SAMPLE_RATE,
  type Rendition,
} from './renditions.ts';

const KEYFRAME_INTERVAL_SEC = 4;

interface Conversion {
  inputPath: string;
  outputPath: string;
  video: VideoInfo;
  rendition: Rendition;
  allowsRemux: boolean;
}

function buildVideoArguments({ video, rendition, allowsRemux }: Conversion): string[] {
  const mapping = ['-map', `0:${video.videoStream.index}`];
  if (allowsRemux && canRemuxVideo(video)) return [...mapping, '-c:v', 'copy'];
  return [
    mapping,
    ['-filter:v', buildFilterChain(video, rendition)],
    // Keeps the frames of variable-rate video at their own timestamps.
    ['-fps_mode', 'vfr', '-enc_time_base:v', '1/90000'],
    ['-c:v', 'libx264', '-profile:v', 'high', '-level:v', `${MAX_H264_LEVEL}`],
    ['-preset', rendition.preset, '-tune', 'animation', '-crf', `${rendition.crf}`],
    ['-maxrate', `${rendition.maxVideoBitrate}`, '-bufsize', `${2 * rendition.maxVideoBitrate}`],
    ['-force_key_frames', `expr:gte(t,n_forced*${KEYFRAME_INTERVAL_SEC})`],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-color_range', 'tv'],
  ].flat();
}

function buildAudioArguments({ video, rendition, allowsRemux }: Conversion): string[] {
  const { audioStream } = video;
  if (!audioStream) return [];
  const mapping = ['-map', `0:${audioStream.index}`];
  if (allowsRemux && canRemuxAudio(audioStream)) return [...mapping, '-c:a', 'copy'];
  return [
    mapping,
    ['-c:a', 'aac', '-b:a', `${rendition.audioBitrate}`],
    ['-ac', `${Math.min(audioStream.channels, MAX_CHANNEL_COUNT)}`, '-ar', `${MAX_SAMPLE_RATE}`],
  ].flat();
}

/** FFmpeg arguments that write an H.264 and AAC faststart MP4 with no source metadata. */
export function buildConversionArguments(conversion: Conversion): string[] {
  return [
    ['-i', conversion.inputPath],
    // By default FFmpeg succeeds with up to two thirds of the frames undecodable.
    ['-max_error_rate', '0.05'],
    buildVideoArguments(conversion),
    buildAudioArguments(conversion),
    ['-map_metadata', '-1', '-map_chapters', '-1'],
    ['-movflags', '+faststart', conversion.outputPath],
  ].flat();
}

import type { Dimensions } from '../../media/dimensions.ts';
import type { VideoInfo } from './inspect-video.ts';
import type { ProbedStream } from './probe-media.ts';

export interface Rendition {
  maxDimensions: Dimensions;
  preset: string;
  crf: number;
  maxVideoBitrate: number;
  audioBitrate: number;
}

/** The creator waits for this one, so its preset is fast. */
export const PRIMARY_RENDITION: Rendition = {
  maxDimensions: { width: 1080, height: 1920 },
  preset: 'veryfast',
  crf: 21,
  maxVideoBitrate: 6_000_000,
  audioBitrate: 160_000,
};

export const DATA_SAVER_RENDITION: Rendition = {
  maxDimensions: { width: 720, height: 1280 },
  preset: 'slow',
  crf: 25,
  maxVideoBitrate: 2_000_000,
  audioBitrate: 96_000,
};

export const MAX_FRAME_RATE = 60;
export const MAX_H264_LEVEL = 42;
export const MAX_CHANNEL_COUNT = 2;
export const MAX_SAMPLE_RATE = 48_000;
const MAX_1080P_REMUX_FRAME_RATE = 30;
/** Rounded timestamps put a measured rate slightly above the nominal one. */
const FRAME_RATE_TOLERANCE = 0.5;
const REMUXABLE_H264_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];
const LOW_BITRATE = 1_000_000;

function fitsRendition({ width, height }: Dimensions, { maxDimensions }: Rendition): boolean {
  return width <= maxDimensions.width && height <= maxDimensions.height;
}

export function exceedsFrameRate({ frameRate }: VideoInfo, maxFrameRate: number): boolean {
  return frameRate > maxFrameRate + FRAME_RATE_TOLERANCE;
}

/** Whether every phone plays the video stream as it is. */
export function canRemuxVideo(video: VideoInfo): boolean {
  const { codec_name, profile, level, pix_fmt } = video.videoStream;
  const maxFrameRate = fitsRendition(video, DATA_SAVER_RENDITION)
    ? MAX_FRAME_RATE
    : MAX_1080P_REMUX_FRAME_RATE;
  return (
    // AVI stores no presentation timestamps, which reordered frames need in MP4.
    video.container !== 'avi' &&
    codec_name === 'h264' &&
    REMUXABLE_H264_PROFILES.includes(profile) &&
    level <= MAX_H264_LEVEL &&
    pix_fmt === 'yuv420p' &&
    fitsRendition(video, PRIMARY_RENDITION) &&
    !exceedsFrameRate(video, maxFrameRate) &&
    video.hasSquarePixels &&
    !video.isRotated &&
    !video.isInterlaced &&
    !video.isHdr
  );
}

export function canRemuxAudio(stream: ProbedStream): boolean {
  return (
    stream.codec_name === 'aac' &&
    stream.profile === 'LC' &&
    stream.channels <= MAX_CHANNEL_COUNT &&
    stream.sample_rate <= MAX_SAMPLE_RATE
  );
}

export function needsDataSaverRendition(video: VideoInfo): boolean {
  const bitrate = (video.sizeBytes * 8) / video.durationSec;
  return !fitsRendition(video, DATA_SAVER_RENDITION) || bitrate > LOW_BITRATE;
}

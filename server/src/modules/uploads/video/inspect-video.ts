import { DecodeError } from '../../../adapters/ffmpeg.ts';
import type { Dimensions } from '../../media/dimensions.ts';
import {
  MAX_PROBED_PACKET_COUNT,
  probeMedia,
  type ProbedPacket,
  type ProbedStream,
  type ProbeReport,
} from './probe-media.ts';
import { VideoRejectedError } from './video-limits.ts';

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const TRUNCATION_TOLERANCE_SEC = 0.5;

/** `width` and `height` are as displayed: after the sample aspect ratio and the rotation. */
export interface VideoInfo extends Dimensions {
  container: string;
  sizeBytes: number;
  durationSec: number;
  /** The mean rate. Headers of variable-rate files state their time base instead. */
  frameRate: number;
  isRotated: boolean;
  hasSquarePixels: boolean;
  isInterlaced: boolean;
  isHdr: boolean;
  videoStream: ProbedStream;
  audioStream: ProbedStream | undefined;
}

function measurePackets(packets: ProbedPacket[]) {
  let startSec = Infinity;
  let endSec = 0;
  for (const packet of packets) {
    const timeSec = packet.pts_time ?? packet.dts_time ?? 0;
    startSec = Math.min(startSec, timeSec);
    endSec = Math.max(endSec, timeSec + (packet.duration_time ?? 0));
  }
  return { endSec, durationSec: endSec - startSec };
}

function getGeometry(stream: ProbedStream) {
  const [pixelWidth, pixelHeight] = stream.sample_aspect_ratio.split(':').map(Number);
  const pixelAspectRatio = pixelWidth && pixelHeight ? pixelWidth / pixelHeight : 1;
  const unrotatedWidth = Math.round(stream.width * pixelAspectRatio);
  const rotation = stream.side_data_list.find((sideData) => sideData.rotation)?.rotation ?? 0;
  const isTransposed = Math.abs(rotation) % 180 === 90;
  return {
    width: isTransposed ? stream.height : unrotatedWidth,
    height: isTransposed ? unrotatedWidth : stream.height,
    isRotated: rotation !== 0,
    hasSquarePixels: pixelAspectRatio === 1,
  };
}

function measureFrames(packets: ProbedPacket[], stream: ProbedStream) {
  const framePackets = packets.filter((packet) => packet.stream_index === stream.index);
  const frameCount = framePackets.length;
  return { frameCount, frameRate: frameCount / measurePackets(framePackets).durationSec };
}

/** The header of a truncated file states the full duration, and FFmpeg converts it without error. */
function isTruncated({ format, packets }: ProbeReport, stream: ProbedStream): boolean {
  const { frameCount, frameRate } = measureFrames(packets, stream);
  if (frameCount === stream.nb_frames || packets.length === MAX_PROBED_PACKET_COUNT) return false;
  const missingSec = (stream.duration ?? format.duration ?? 0) - measurePackets(packets).endSec;
  // The last packet need not state its duration, so one frame interval can be unaccounted for.
  return missingSec > TRUNCATION_TOLERANCE_SEC + 1 / frameRate;
}

export function describeVideo(report: ProbeReport): VideoInfo {
  const { format, streams, packets } = report;
  if (packets.length === 0) throw new DecodeError('The file has no packets');

  // Cover art is a video stream too.
  const videoStream = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!videoStream) throw new VideoRejectedError({ code: 'no_video_stream' });
  if (!videoStream.pix_fmt) throw new DecodeError('The video stream has no decodable frame');
  if (isTruncated(report, videoStream)) {
    throw new DecodeError('The packets end before the duration that the header states');
  }

  return {
    ...getGeometry(videoStream),
    container: format.format_name,
    sizeBytes: format.size,
    // A WebM file that was written as a stream has no duration in its header.
    durationSec: format.duration ?? measurePackets(packets).durationSec,
    frameRate: measureFrames(packets, videoStream).frameRate,
    isInterlaced: videoStream.field_order !== 'progressive',
    isHdr: HDR_TRANSFERS.includes(videoStream.color_transfer),
    videoStream,
    audioStream: streams.find((stream) => stream.codec_type === 'audio' && stream.codec_name),
  };
}

export async function inspectVideo(filePath: string): Promise<VideoInfo> {
  return describeVideo(await probeMedia(filePath));
}

import { describeVideo } from '../../../../src/modules/uploads/video/inspect-video.ts';

/** Describes a remux-eligible 10 s video by default. Other values replace fields of its stream. */
export function createVideoInfo({
  frameRate = 24,
  packetCount = Math.round(10 * frameRate),
  format = {},
  ...streamValues
} = {}) {
  const stream = {
    index: 0,
    codec_type: 'video',
    codec_name: 'h264',
    profile: 'High',
    level: 40,
    width: 1080,
    height: 1920,
    sample_aspect_ratio: '1:1',
    pix_fmt: 'yuv420p',
    field_order: 'progressive',
    color_space: 'bt709',
    color_transfer: 'bt709',
    disposition: { attached_pic: 0 },
    side_data_list: [],
    ...streamValues,
  };
  return describeVideo({
    format: { format_name: 'mov,mp4', duration: 10, size: 5_000_000, ...format },
    streams: [stream],
    packets: Array.from({ length: packetCount }, (_, index) => ({
      stream_index: 0,
      pts_time: index / frameRate,
      duration_time: 1 / frameRate,
    })),
  });
}

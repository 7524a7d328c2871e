import { z } from 'zod';
import { runFfprobe } from '../../../adapters/ffmpeg.ts';

/** Bounds the report's size. The longest episode has about 90,000 packets at 240 fps. */
export const MAX_PROBED_PACKET_COUNT = 200_000;

const optionalNumberSchema = z.coerce.number().optional();

const formatSchema = z.object({
  format_name: z.string(),
  duration: optionalNumberSchema,
  size: z.coerce.number(),
});

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  profile: z.string().default('unknown'),
  level: z.int().default(0),
  duration: optionalNumberSchema,
  nb_frames: optionalNumberSchema,
  width: z.int().default(0),
  height: z.int().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  pix_fmt: z.string().optional(),
  field_order: z.string().default('progressive'),
  color_space: z.string().optional(),
  color_transfer: z.string().default('unknown'),
  channels: z.int().default(0),
  sample_rate: z.coerce.number().default(0),
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});

const packetSchema = z.object({
  stream_index: z.int(),
  pts_time: optionalNumberSchema,
  dts_time: optionalNumberSchema,
  duration_time: optionalNumberSchema,
});

const probeReportSchema = z.object({
  format: formatSchema,
  streams: z.array(streamSchema),
  packets: z.array(packetSchema),
});

export type ProbeReport = z.infer<typeof probeReportSchema>;
export type ProbedStream = z.infer<typeof streamSchema>;
export type ProbedPacket = z.infer<typeof packetSchema>;

const REPORT_ENTRIES = [
  `format=${formatSchema.keyof().options.join()}`,
  `stream=${streamSchema.keyof().options.join()}`,
  `packet=${packetSchema.keyof().options.join()}`,
  'stream_disposition=attached_pic',
  'stream_side_data=rotation',
].join(':');

export async function probeMedia(filePath: string): Promise<ProbeReport> {
  const report = await runFfprobe(
    [
      ['-show_entries', REPORT_ENTRIES],
      ['-read_intervals', `%+#${MAX_PROBED_PACKET_COUNT}`],
      ['-i', filePath],
    ].flat(),
  );
  return probeReportSchema.parse(report);
}

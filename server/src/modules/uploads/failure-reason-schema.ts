import { z } from 'zod';

export const failureReasonSchema = z
  .discriminatedUnion('code', [
    z.object({
      code: z.enum(['decode_failed', 'no_video_stream', 'upload_expired', 'processing_error']),
    }),
    z.object({
      code: z.enum(['duration_too_short', 'duration_too_long']),
      durationSec: z.number(),
    }),
    z.object({ code: z.literal('file_too_large'), sizeBytes: z.number() }),
    z.object({ code: z.literal('invalid_orientation'), width: z.int(), height: z.int() }),
  ])
  .meta({ id: 'FailureReason' });
export type FailureReason = z.infer<typeof failureReasonSchema>;

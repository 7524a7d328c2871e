import type { FailureReason } from '../failure-reason-schema.ts';

export const MIN_DURATION_SEC = 3;
export const MAX_DURATION_SEC = 300;
export const MAX_VIDEO_BYTES = 200 * 1024 * 1024;
/** A 300 s export at 23.976 fps measures 300.009 s. */
const DURATION_TOLERANCE_SEC = 0.1;

export class VideoRejectedError extends Error {
  constructor(readonly reason: FailureReason) {
    super(`The video was rejected: ${JSON.stringify(reason)}`);
  }
}

interface VideoMeasurements {
  sizeBytes: number;
  durationSec?: number;
  width?: number;
  height?: number;
}

/** The first limit, in order of precedence, that the known measurements violate. */
export function findLimitViolation({
  sizeBytes,
  durationSec,
  width,
  height,
}: VideoMeasurements): FailureReason | undefined {
  if (durationSec !== undefined) {
    if (durationSec < MIN_DURATION_SEC - DURATION_TOLERANCE_SEC) {
      return { code: 'duration_too_short', durationSec };
    }
    if (durationSec > MAX_DURATION_SEC + DURATION_TOLERANCE_SEC) {
      return { code: 'duration_too_long', durationSec };
    }
  }
  if (sizeBytes > MAX_VIDEO_BYTES) return { code: 'file_too_large', sizeBytes };
  if (width && height && width > height) return { code: 'invalid_orientation', width, height };
  return undefined;
}

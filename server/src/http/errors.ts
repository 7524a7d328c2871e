import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  validation_failed: 400,
  invalid_cursor: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  image_invalid: 400,
  image_heic: 400,
  image_too_many_pixels: 400,
  image_expired: 400,
  subtitle_encoding_invalid: 400,
  subtitle_has_no_cues: 400,
  schedule_in_past: 400,
  unauthenticated: 401,
  forbidden: 403,
  creator_required: 403,
  owner_required: 403,
  not_found: 404,
  name_taken: 409,
  already_creator: 409,
  episode_number_taken: 409,
  episode_status_conflict: 409,
  upload_offset_mismatch: 409,
  production_limit_reached: 409,
  production_has_series: 409,
  ownership_transfer_required: 409,
  membership_conflict: 409,
  upload_superseded: 410,
  payload_too_large: 413,
  video_rejected: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export class HttpError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: {
      fieldErrors?: Record<string, string[] | undefined>;
      retryAfterSec?: number;
    } = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

/** Also the answer for an object that exists and that the caller may not see. */
export function createNotFoundError(resourceName: string, id: string): HttpError {
  return new HttpError('not_found', `${resourceName} ${id} was not found`);
}

/** For a request that was authenticated just before its user's account was deleted. */
export function createAccountDeletedError(): HttpError {
  return new HttpError('unauthenticated', 'The account was deleted during the request');
}

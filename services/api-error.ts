import { i18n } from '@/locales';
import type { ErrorResponse } from '@/types/api';

export type ApiErrorCode = ErrorResponse['code'] | 'network_failed';

const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  'network_failed',
  'internal_error',
  'service_unavailable',
];

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** For a query, whose only invalid input can be a malformed id in a link. */
export function isNotFoundError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'not_found' || code === 'forbidden' || code === 'validation_failed';
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && TRANSIENT_ERROR_CODES.includes(error.code);
}

/** The error in the user's words. */
export function describeError(error: unknown): string {
  // A newer server can send a code that has no translation in this build.
  return i18n.t([`errors.${getErrorCode(error) ?? 'unknown'}`, 'errors.unknown']);
}

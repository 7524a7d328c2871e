import type { Request } from 'express';

/** Honors TRUSTED_PROXY_COUNT. `request.ip` is undefined only after the socket has closed. */
export function getClientAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}

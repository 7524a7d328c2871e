import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Config } from './config.ts';

/** Separates the uses of SIGNING_SECRET, so that an HMAC made for one is invalid for the others. */
type HmacPurpose = 'sign-in-code' | 'media-url' | 'rate-limit' | 'reporter';

export function computeHmac(config: Config, purpose: HmacPurpose, value: string): string {
  return createHmac('sha256', config.SIGNING_SECRET).update(`${purpose}:${value}`).digest('hex');
}

export function areHmacsEqual(expected: string, actual: string): boolean {
  const expectedBytes = Buffer.from(expected);
  const actualBytes = Buffer.from(actual);
  return expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
}

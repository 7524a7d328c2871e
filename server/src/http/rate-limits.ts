import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.ts';
import { computeHmac } from '../signing.ts';
import { HOUR_MS, SECOND_MS } from '../time.ts';
import { HttpError } from './errors.ts';

export const HOURLY_LIMITS = {
  signInCodesPerEmail: 5,
  signInCodesPerIp: 100,
  verificationsPerIp: 300,
  reportsPerReporter: 20,
  invitesPerUser: 50,
  uploadsPerUser: 60,
  imagesPerUser: 100,
};

/** Counts one use by `subject`. Call it outside a transaction: it takes its own connection. */
export async function consumeRateLimit(
  { db, config }: Dependencies,
  limitName: keyof typeof HOURLY_LIMITS,
  subject: string,
): Promise<void> {
  const points = HOURLY_LIMITS[limitName];
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points,
    duration: HOUR_MS / SECOND_MS,
  });
  try {
    await limiter.consume(computeHmac(config, 'rate-limit', subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new HttpError('rate_limited', `${limitName} is limited to ${points} per hour`, {
      retryAfterSec: Math.max(1, Math.ceil(rejection.msBeforeNext / SECOND_MS)),
    });
  }
}

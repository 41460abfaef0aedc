import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { deleteRateLimitsBefore } from '../db/rateLimits.js';
import { HttpError } from '../errors.js';
import { computeSha256 } from '../hashing.js';

/**
 * Counts one use of `limit` (`{ name, maxCount, windowS }`) by `subject` on all servers, and
 * throws a 429 beyond it. It takes its own connection, so call it outside any transaction.
 */
export async function consumeRateLimit(context, limit, subject) {
  const limiter = new RateLimiterPostgres({
    storeClient: context.database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowS,
  });
  try {
    // Subjects include email and IP addresses, so only their digest is stored.
    await limiter.consume(computeSha256(subject).toString('base64url'));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterS = Math.ceil(rejection.msBeforeNext / 1000);
    const message = `The ${limit.name} limit of ${limit.maxCount} per ${limit.windowS} s is exceeded; retry after ${retryAfterS} s`;
    throw new HttpError(429, 'rateLimited', message, { retryAfterS });
  }
}

export function deleteExpiredRateLimits(context) {
  // The library stamps rows with the system clock.
  return deleteRateLimitsBefore(context.database, Date.now());
}

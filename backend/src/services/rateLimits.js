import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { deleteRateLimitsBefore } from '../db/rateLimits.js';
import { HttpError } from '../errors.js';
import { computeSha256 } from '../hashing.js';

function createLimiter(context, limit) {
  return new RateLimiterPostgres({
    storeClient: context.database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowS,
  });
}

// Subjects include email and IP addresses, so only their digest is stored.
function hashSubject(subject) {
  return computeSha256(subject).toString('base64url');
}

/**
 * Counts one use of `limit` (`{ name, maxCount, windowS }`) by `subject` on all servers, and
 * throws a 429 beyond it. It takes its own connection, so call it outside any transaction.
 */
export async function consumeRateLimit(context, limit, subject) {
  try {
    await createLimiter(context, limit).consume(hashSubject(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterS = Math.ceil(rejection.msBeforeNext / 1000);
    const message = `The ${limit.name} limit of ${limit.maxCount} per ${limit.windowS} s is exceeded; retry after ${retryAfterS} s`;
    throw new HttpError(429, 'rateLimited', message, { retryAfterS });
  }
}

/** Undoes one `consumeRateLimit`. Call it outside any transaction too. */
export async function refundRateLimit(context, limit, subject) {
  await createLimiter(context, limit).reward(hashSubject(subject));
}

export function deleteExpiredRateLimits(context) {
  // The library stamps rows with the system clock.
  return deleteRateLimitsBefore(context.database, Date.now());
}

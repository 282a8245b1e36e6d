import type { Request } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { hashSecret } from '../auth/secrets';
import type { Dependencies } from '../dependencies';
import { ApiError } from './errors';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counters live in PostgreSQL, so that all instances share them. */
function createLimiter({ pool }: Dependencies, { name, maxCount, windowSeconds }: RateLimit) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
}

/** Counts one event for `key`, and throws 429 `rate_limited` beyond the limit. Call it outside a transaction. */
export async function consumeRateLimit(dependencies: Dependencies, limit: RateLimit, key: string): Promise<void> {
  try {
    await createLimiter(dependencies, limit).consume(hashSecret(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const message = `${limit.name} allows ${limit.maxCount} in ${limit.windowSeconds} s`;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError(429, 'rate_limited', message, { 'Retry-After': String(retryAfterSeconds) });
  }
}

/**
 * Counts before `attempt` runs, so that parallel guesses cannot pass the limit. A success takes back only its own
 * count: clearing all would give unlimited guesses to a user who pairs a watch of their own in between.
 */
export async function limitFailedAttempts<Result>(
  dependencies: Dependencies,
  name: string,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const limit = { name, maxCount: 10, windowSeconds: 15 * 60 };
  await consumeRateLimit(dependencies, limit, key);
  const result = await attempt();
  await createLimiter(dependencies, limit).reward(hashSecret(key));
  return result;
}

export function consumeAddressRateLimit(dependencies: Dependencies, request: Request): Promise<void> {
  const limit = { name: 'auth_requests', maxCount: dependencies.config.authRequestsPerMinute, windowSeconds: 60 };
  return consumeRateLimit(dependencies, limit, request.ip ?? '');
}

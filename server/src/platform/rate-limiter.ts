import { SECOND_MS } from '@chef-hire/core/common/durations';
import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { RateLimitError } from './errors';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** Shown to the user who exceeds the limit. */
  message: string;
  /** Counts in memory instead of in the database. For flood guards that run on every request. */
  isPerServer?: boolean;
}

export interface RateLimiter {
  /** Counts one use by `key` and throws a `RateLimitError` past the limit. Call it outside transactions. */
  consumeQuota(limit: RateLimit, key: string): Promise<void>;
}

/** `multiplier` scales every limit, for entry points that send all of their load from one address. */
export function createRateLimiter(pool: Pool, multiplier: number): RateLimiter {
  const counters = new Map<string, RateLimiterAbstract>();

  function createCounter(limit: RateLimit): RateLimiterAbstract {
    const options = {
      keyPrefix: limit.name,
      points: limit.maxCount * multiplier,
      duration: limit.windowMs / SECOND_MS,
    };
    if (limit.isPerServer) return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    });
  }

  return {
    async consumeQuota(limit, key) {
      const counter = counters.get(limit.name) ?? createCounter(limit);
      counters.set(limit.name, counter);
      try {
        await counter.consume(key);
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes
          ? new RateLimitError(limit.message, rejection.msBeforeNext)
          : rejection;
      }
    },
  };
}

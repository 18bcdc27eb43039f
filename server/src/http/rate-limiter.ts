import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ProblemError } from './problem.js';

// A mobile carrier puts many users behind one IP address.
const USERS_PER_IP_ADDRESS = 10;

export interface RateLimiter {
  consumeForUser(userId: string, requestCount?: number): Promise<void>;
  consumeForIpAddress(ipAddress: string | undefined): Promise<void>;
}

function createConsumer(
  pool: pg.Pool,
  keyPrefix: string,
  points: number,
): (key: string | undefined, requestCount?: number) => Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration: 60,
    inMemoryBlockOnConsumed: points + 1,
  });

  return async (key = 'unknown', requestCount = 1) => {
    try {
      await limiter.consume(key, requestCount);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ProblemError('rate_limited', `more than ${points} requests in a minute`, {
        retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)),
      });
    }
  };
}

/** Counts in PostgreSQL, so that a limit holds across instances. */
export function createRateLimiter(pool: pg.Pool, requestsPerMinute: number): RateLimiter {
  return {
    consumeForUser: createConsumer(pool, 'user', requestsPerMinute),
    consumeForIpAddress: createConsumer(pool, 'ip', requestsPerMinute * USERS_PER_IP_ADDRESS),
  };
}

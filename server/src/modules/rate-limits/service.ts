import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import { incrementCounter } from './queries.js';

// A mobile carrier puts many users behind one IP address.
const USERS_PER_IP_ADDRESS = 10;
// The address can come from a header, and a key too long for its column would fail its whole batch.
const MAX_IP_ADDRESS_LENGTH = 45;

type LimitDependencies = Pick<Dependencies, 'config' | 'database' | 'clock'>;

/** Counts in PostgreSQL, so that a limit holds across instances. */
async function enforceLimit(
  { database, clock }: LimitDependencies,
  key: string,
  limit: number,
  requestCount: number,
): Promise<void> {
  const nowMs = clock.getTime().getTime();
  const counter = await incrementCounter(database, { key, requestCount, nowMs });
  if (counter.requestCount <= limit) return;
  throw new ProblemError('rate_limited', `more than ${limit} requests in a minute`, {
    retryAfterSeconds: Math.max(1, Math.ceil((counter.expiresAtMs - nowMs) / 1000)),
  });
}

export function enforceUserLimit(
  dependencies: LimitDependencies,
  userId: string,
  requestCount = 1,
): Promise<void> {
  const limit = dependencies.config.requestsPerMinute;
  return enforceLimit(dependencies, `user:${userId}`, limit, requestCount);
}

export function enforceIpAddressLimit(
  dependencies: LimitDependencies,
  ipAddress = 'unknown',
): Promise<void> {
  const limit = dependencies.config.requestsPerMinute * USERS_PER_IP_ADDRESS;
  return enforceLimit(dependencies, `ip:${ipAddress.slice(0, MAX_IP_ADDRESS_LENGTH)}`, limit, 1);
}

import { createHash } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitProblem } from '../problems/index.js';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one attempt by `subject`, and throws `rate_limited` beyond the limit. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  /** The seconds until `subject` may make another attempt, or 0. It counts no attempt. */
  getWaitSeconds(limit: RateLimit, subject: string): Promise<number>;
  /** Decrements the attempt count of `subject`. */
  refund(limit: RateLimit, subject: string): Promise<void>;
}

/** Subjects are email and IP addresses, which the table must not hold. */
const hashSubject = (subject: string) => createHash('sha256').update(subject).digest('base64url');

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const createStore = (limit: RateLimit) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxAttempts,
      duration: limit.windowSeconds,
    });

  return {
    async consume(limit, subject) {
      try {
        await createStore(limit).consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RateLimitProblem(
          `${limit.name} allows ${limit.maxAttempts} attempts in ${limit.windowSeconds} s`,
          Math.ceil(rejection.msBeforeNext / 1000),
        );
      }
    },
    async getWaitSeconds(limit, subject) {
      const usage = await createStore(limit).get(hashSubject(subject));
      return usage?.remainingPoints === 0 ? Math.ceil(usage.msBeforeNext / 1000) : 0;
    },
    async refund(limit, subject) {
      await createStore(limit).reward(hashSubject(subject));
    },
  };
}

import { ApiError } from '@rootling/domain';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSecret } from './sessions';

/** Requests allowed per duration in seconds. Limits by network address leave room for a classroom behind one router. */
const RATE_LIMITS = {
  requestsByUser: { points: 1200, duration: 60 },
  requestsByAddress: { points: 6000, duration: 60 },
  mailsByRecipient: { points: 5, duration: 15 * 60 },
  dailyMailsByRecipient: { points: 20, duration: 24 * 3600 },
  mailsByAddress: { points: 300, duration: 3600 },
  signInsByAddress: { points: 600, duration: 15 * 60 },
  speechByAddress: { points: 600, duration: 60 },
  socketsByUser: { points: 60, duration: 60 },
  recordingsByAddress: { points: 300, duration: 60 },
  sentencesByAddress: { points: 600, duration: 60 },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited', `Too many requests; retry after ${retryAfterSeconds} s`);
  }
}

/** Counts one request against `key`, and throws a `RateLimitError` when that is over the limit. */
export type ConsumeRateLimit = (name: RateLimitName, key: string) => Promise<void>;

export function createRateLimiter(pool: pg.Pool): ConsumeRateLimit {
  const limiters = new Map(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    ]),
  );
  return async (name, key) => {
    try {
      await limiters.get(name)?.consume(hashSecret(key));
    } catch (error) {
      throw error instanceof RateLimiterRes ? new RateLimitError(Math.ceil(error.msBeforeNext / 1000)) : error;
    }
  };
}

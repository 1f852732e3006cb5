import { ApiError } from '@reading-habit/core/errors';
import { REQUESTS_PER_MINUTE, type RateLimitName } from '@reading-habit/core/limits';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterMs: number,
  ) {
    super('rate_limited', message);
  }
}

export interface RateLimiter {
  /** Counts one request for `key`, and throws a `RateLimitError` past the limit. */
  consume(key: string): Promise<void>;
}

export type RateLimiters = Record<RateLimitName, RateLimiter>;

/** Counts in this process's memory, so that a request costs no database write. */
export function createRateLimiter(requestsPerMinute: number, factor: number): RateLimiter {
  const points = Math.ceil(requestsPerMinute * factor);
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return {
    async consume(key) {
      await limiter.consume(key).catch((rejection: RateLimiterRes) => {
        const message = `Rate limit of ${points} requests per minute exceeded`;
        throw new RateLimitError(message, rejection.msBeforeNext);
      });
    },
  };
}

export function createRateLimiters(factor: number): RateLimiters {
  const entries = Object.entries(REQUESTS_PER_MINUTE).map(([name, requestsPerMinute]) => [
    name,
    createRateLimiter(requestsPerMinute, factor),
  ]);
  return Object.fromEntries(entries) as RateLimiters;
}

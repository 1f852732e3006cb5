export const DEFAULT_MAX_BODY_BYTES = 128 * 1024;
export const MAX_ID_LENGTH = 128;
export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 50;

/** Counted per account, or per client address for a guest. */
export const REQUESTS_PER_MINUTE = {
  read: 1200,
  write: 300,
  search: 240,
  /** Requests that cost far more than a query: uploads, exports and roadmap generation. */
  expensive: 30,
} as const;

export type RateLimitName = keyof typeof REQUESTS_PER_MINUTE;

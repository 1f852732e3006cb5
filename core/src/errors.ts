/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_code: 400,
  future_date: 400,
  unauthorized: 401,
  forbidden: 403,
  account_suspended: 403,
  thought_locked: 403,
  not_found: 404,
  nickname_taken: 409,
  decision_conflict: 409,
  duplicate_book: 409,
  challenge_active: 409,
  challenge_ended: 409,
  import_active: 409,
  limit_exceeded: 409,
  confirmation_required: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  storage_unavailable: 503,
  mail_unavailable: 503,
  recommender_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  error: { code: ErrorCode; message: string };
}

/** An error response. Handlers throw it, and the client throws it again on the other side. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly status: number = ERROR_STATUS[code],
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message } };
  }
}

/** No API response arrived. The server may still have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status === 429 || error.status >= 500;
  return error instanceof NetworkError;
}

/** Also used for another reader's private record, so that a response never confirms it exists. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `No ${resourceName} has id "${id}"`);
}

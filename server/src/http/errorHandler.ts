import { ApiError } from '@reading-habit/core/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { toOutageError } from '../outages';
import { RateLimitError } from './rateLimit';

/** Express and its body parsers set `status`, and `limit` for an oversized body. */
interface HttpError extends Error {
  status?: number;
  limit?: number;
}

/** Converts any error to one that is safe to send, and logs it unless the client caused it. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;

  const { status = 500, limit, message } = error as HttpError;
  if (status === 413) {
    return new ApiError('payload_too_large', `The request body exceeds ${limit} bytes`);
  }
  if (status === 415) return new ApiError('unsupported_media_type', message);
  if (status < 500) return new ApiError('invalid_input', `Malformed request: ${message}`);

  logger.error({ err: error }, 'Request failed');
  return (
    toOutageError(error) ??
    new ApiError('internal_error', 'The server failed to process the request')
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const apiError = toApiError(error, logger);
    if (response.headersSent) {
      // Only a reset connection tells the client that a streamed body is incomplete.
      response.destroy();
      return;
    }
    if (apiError instanceof RateLimitError) {
      response.setHeader('Retry-After', Math.ceil(apiError.retryAfterMs / 1000));
    }
    response.status(apiError.status).json(apiError.toBody());
  };
}

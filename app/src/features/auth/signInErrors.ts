import { ApiError } from '@reading-habit/core/errors';
import { messages } from './messages';

/** Returns the server's own message for a refusal, and one message for every other failure. */
export function describeSignInError(error: unknown): string {
  return error instanceof ApiError && error.status < 500 ? error.message : messages.unavailable;
}

import type { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

const REDACTED = '[redacted]';
const MAX_MESSAGE_LENGTH = 1000;
const MAX_CAUSE_DEPTH = 3;
const MAX_CAUSE_COUNT = 5;

const SECRET_PATTERNS = {
  email: /[^\s"<(/]+@[^\s">)]+/g,
  bearerToken: /eyJ[\w.-]+/g,
  pushToken: /PushToken\[[^\]]*\]/g,
  signInCode: /\b\d{6}\b/g,
};

function redactMessage(error: Error): string {
  // PostgreSQL quotes the value that it rejects, and the value can itself hold quotes.
  const isPostgresError = 'severity' in error;
  const message = isPostgresError ? error.message.replace(/".*"/s, REDACTED) : error.message;
  return Object.values(SECRET_PATTERNS).reduce(
    (text, pattern) => text.replace(pattern, REDACTED),
    message.slice(0, MAX_MESSAGE_LENGTH),
  );
}

/** Keeps a fixed set of fields, because drivers attach rows, recipients and requests to errors. */
function serializeError(value: unknown, depth = 0): object {
  const error = value as (DatabaseError & Partial<AggregateError>) | null | undefined;
  if (typeof error?.message !== 'string') return { type: typeof value };

  const causes = [error.cause, error.errors].flat().filter(Boolean).slice(0, MAX_CAUSE_COUNT);
  const hasCauses = causes.length > 0 && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: redactMessage(error),
    code: error.code,
    table: error.table,
    column: error.column,
    constraint: error.constraint,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    causes: hasCauses ? causes.map((cause) => serializeError(cause, depth + 1)) : undefined,
  };
}

/** Log an error as `{ err }` with a message. Without one, pino copies the error's, unredacted. */
export function createLogger(level: string, destination: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: serializeError } }, destination);
}

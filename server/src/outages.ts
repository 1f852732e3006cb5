import { ApiError } from '@reading-habit/core/errors';

/** SQLite's, PostgreSQL's and the file system's codes for a write that the disk refused. */
const DISK_CODE_PATTERN = /^(SQLITE_FULL|SQLITE_IOERR.*|53100|ENOSPC|EDQUOT|EFBIG|EROFS|EIO)$/;

/**
 * A locked SQLite file, and PostgreSQL's connection failure (08), exhausted resources (53),
 * shutdown or cancellation (57), read-only standby (25006) and idle transaction timeout (25P03).
 */
const DATABASE_CODE_PATTERN = /^(SQLITE_BUSY.*|08...|53...|57...|25006|25P03)$/;

/** These come from the database's socket: every other outbound call wraps its own errors. */
const NETWORK_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** pg gives its own connection errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* is not queryable)/;

/** Thrown by a `PhotoStore` whose service fails or cannot be reached. */
export class PhotoStoreError extends Error {
  override readonly name = 'PhotoStoreError';
}

export function isDiskError(error: unknown): boolean {
  return DISK_CODE_PATTERN.test((error as NodeJS.ErrnoException).code ?? '');
}

function isDatabaseOutage(error: unknown): boolean {
  const { code = '', message } = error as NodeJS.ErrnoException;
  return (
    DATABASE_CODE_PATTERN.test(code) ||
    NETWORK_CODE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}

/** Returns the 503 for a failure of the database, disk or photo store, and null for any other. */
export function toOutageError(error: unknown): ApiError | null {
  if (error instanceof PhotoStoreError) {
    return new ApiError('storage_unavailable', 'The photo store is unavailable');
  }
  if (isDiskError(error)) {
    return new ApiError('storage_unavailable', "The server's disk is full or cannot be written");
  }
  if (isDatabaseOutage(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable');
  }
  return null;
}

const UNIQUE_VIOLATION_CODES = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];
const FOREIGN_KEY_VIOLATION_CODES = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];
const DEADLOCK_CODE = '40P01';

function getErrorCode(error: unknown): string {
  return (error as { code?: string }).code ?? '';
}

/** Check this outside the transaction: PostgreSQL aborts a transaction at its first error. */
export function isUniqueViolation(error: unknown): boolean {
  return UNIQUE_VIOLATION_CODES.includes(getErrorCode(error));
}

export function isForeignKeyViolation(error: unknown): boolean {
  return FOREIGN_KEY_VIOLATION_CODES.includes(getErrorCode(error));
}

export function isDeadlock(error: unknown): boolean {
  return getErrorCode(error) === DEADLOCK_CODE;
}

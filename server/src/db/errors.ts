const UNIQUE_VIOLATION_CODES = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];

/** Check this outside the transaction: PostgreSQL aborts a transaction at its first error. */
export function isUniqueViolation(error: unknown): boolean {
  return UNIQUE_VIOLATION_CODES.includes((error as { code?: string }).code ?? '');
}

export interface AuthTables {
  /** One row per issued token. Deleting the row revokes the token. */
  authSessions: { id: string; userId: string; expiresAt: number };
  signInCodes: { emailHash: string; codeHash: string; attemptCount: number; expiresAt: number };
  signInCounters: { keyHash: string; requestCount: number; expiresAt: number };
}

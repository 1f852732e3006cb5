import { createSigner, createVerifier } from 'fast-jwt';

export interface TokenClaims {
  /** The user's id. */
  sub: string;
  email: string;
  /** The id of the `authSessions` row. */
  sid: string;
}

export interface TokenCodec {
  sign(claims: TokenClaims): string;
  /** Returns null for a malformed token or a wrong signature. */
  verify(token: string): TokenClaims | null;
}

export function createTokenCodec(secret: string): TokenCodec {
  const verifyToken = createVerifier({ key: secret, algorithms: ['HS256'] });
  return {
    sign: createSigner({ key: secret, algorithm: 'HS256' }),
    verify(token) {
      try {
        return verifyToken(token) as TokenClaims;
      } catch {
        return null;
      }
    },
  };
}

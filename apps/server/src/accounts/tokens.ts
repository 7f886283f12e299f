import { createHmac } from 'node:crypto';
import type { Role } from '@shuttle/domain/contract/accounts';
import { ApiError } from '@shuttle/domain/contract/errors';
import { createSigner, createVerifier } from 'fast-jwt';

/** `sub` is the user's id and `sid` the session's. */
export type Claims = { sub: string; sid: string; role: Role };

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, 'unauthenticated', 'Sign in again to continue.');
}

export function createTokenCodec(secret: string) {
  const deriveKey = (purpose: string) => createHmac('sha256', secret).update(purpose).digest('hex');
  const hashKey = deriveKey('keyed hash');
  const signingKey = deriveKey('session token');
  const sign: (claims: Claims) => string = createSigner({ key: signingKey, noTimestamp: true });
  const verifySignature = createVerifier({ key: signingKey, algorithms: ['HS256'] });

  function verify(token: string): Claims {
    try {
      return verifySignature(token) as Claims;
    } catch {
      throw createUnauthenticatedError();
    }
  }

  /** A keyed hash, which a copy of the database alone cannot reverse by guessing. */
  function hash(...parts: string[]): string {
    return createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('base64url');
  }

  return { sign, verify, hash };
}
export type TokenCodec = ReturnType<typeof createTokenCodec>;

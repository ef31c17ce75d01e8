import { hash } from 'node:crypto';
import { ApiError } from '@rootling/domain';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { AppleTokenVerifier } from '../services/interfaces';

const APPLE_ISSUER = 'https://appleid.apple.com';

export function createAppleKeySet(): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER));
}

export function createAppleTokenVerifier(clientId: string, keySet: JWTVerifyGetKey): AppleTokenVerifier {
  return {
    async verifyToken(identityToken, nonce) {
      try {
        const { payload } = await jwtVerify(identityToken, keySet, {
          algorithms: ['RS256'],
          issuer: APPLE_ISSUER,
          audience: clientId,
          requiredClaims: ['exp', 'sub'],
        });
        return payload.nonce === hash('sha256', nonce) ? payload.sub : undefined;
      } catch (error) {
        if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout)) return undefined;
        throw new ApiError('unavailable', "Apple's key set could not be fetched", { cause: error });
      }
    },
  };
}

import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { IdTokenVerifier } from './identity.ts';

const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

/** These errors report a failed download of the key set, and say nothing about the token. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

type GoogleClaims = { sub: string; email?: string; email_verified?: boolean; name?: string };

/** clientIds are the accepted audiences. */
export function createGoogleVerifier(
  clientIds: string[],
  keySetUrl = GOOGLE_KEY_SET_URL,
): IdTokenVerifier {
  const keySet = createRemoteJWKSet(new URL(keySetUrl));
  return async (idToken) => {
    try {
      const { payload } = await jwtVerify<GoogleClaims>(idToken, keySet, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ['sub', 'exp'],
      });
      const email = payload.email ?? '';
      return {
        provider: 'google',
        subject: payload.sub,
        email,
        isEmailVerified: email !== '' && payload.email_verified === true,
        displayName: payload.name ?? email,
      };
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
        return undefined;
      }
      throw error;
    }
  };
}

import { errors, jwtVerify, SignJWT } from 'jose';
import type { Services } from '../services.ts';

const ALGORITHM = 'HS256';
export const SESSION_LIFETIME_MS = 15 * 60_000;

export function createSessionToken(services: Services, userId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setExpirationTime(new Date(services.getCurrentTime().getTime() + SESSION_LIFETIME_MS))
    .sign(new TextEncoder().encode(services.sessionSecret));
}

/** userId is set if the signature is correct, even if the token has expired. */
export async function verifySessionToken(
  services: Services,
  sessionToken: string,
): Promise<{ isValid: boolean; userId?: string }> {
  try {
    const key = new TextEncoder().encode(services.sessionSecret);
    const { payload } = await jwtVerify(sessionToken, key, {
      algorithms: [ALGORITHM],
      requiredClaims: ['sub', 'exp'],
      currentDate: services.getCurrentTime(),
    });
    return { isValid: true, userId: payload.sub };
  } catch (error) {
    if (error instanceof errors.JWTExpired) return { isValid: false, userId: error.payload.sub };
    if (error instanceof errors.JOSEError) return { isValid: false };
    throw error;
  }
}

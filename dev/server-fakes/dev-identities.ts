import type { Identity } from '../../server/src/auth/identity.ts';
import { DEV_USERS } from '../fakes/dev-users.ts';

/** Accepts the subject of a fixed user as its ID token. */
export function verifyDevIdToken(idToken: string): Promise<Identity | undefined> {
  const user = DEV_USERS.find(({ subject }) => subject === idToken);
  return Promise.resolve(user && { ...user, provider: 'google', isEmailVerified: true });
}

import type { SignInResponse } from '@well/domain/accounts';
import type { Services } from '../../platform/services.ts';
import { createApiClient } from '../api-client.ts';
import type { Session, SessionStore } from './session-store.ts';

export function canSignIn({ server, requestGoogleIdToken }: Services): boolean {
  return server !== undefined && requestGoogleIdToken !== undefined;
}

/** Resolves to undefined when the user cancels. */
export async function requestSession({
  server,
  requestGoogleIdToken,
}: Services): Promise<Session | undefined> {
  const idToken = await requestGoogleIdToken?.();
  if (!server || idToken === undefined) return undefined;
  const { user, ...tokens } = await createApiClient(server).requestJson<SignInResponse>(
    '/auth/google',
    {
      method: 'POST',
      json: { idToken },
    },
  );
  return { type: 'account', user, tokens };
}

/** Works offline. The account's database stays on the phone, with its unsynced changes. */
export async function signOut(store: SessionStore, { server, logError }: Services): Promise<void> {
  const session = store.getSession();
  await store.updateSession(() => ({ type: 'guest' }));
  if (!server || session.type !== 'account' || !session.tokens) return;
  const json = { refreshToken: session.tokens.refreshToken };
  createApiClient(server).requestJson('/auth/sign-out', { method: 'POST', json }).catch(logError);
}

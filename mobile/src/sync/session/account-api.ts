import type { SessionTokens } from '@well/domain/accounts';
import type { ServerConnection } from '../../platform/services.ts';
import {
  ApiError,
  createApiClient,
  hasStatus,
  type ApiClient,
  type ApiRequest,
} from '../api-client.ts';
import type { Session, SessionStore } from './session-store.ts';

type AccountSession = Extract<Session, { type: 'account' }>;

/** Returns a client that acts only as userId, even if another user signs in during a request. */
export function createAccountApi(
  server: ServerConnection,
  store: SessionStore,
  userId: string,
): ApiClient {
  let pendingRefresh: Promise<void> | undefined;

  function isOwnSession(session: Session): session is AccountSession {
    return session.type === 'account' && session.user.id === userId;
  }

  function updateOwnSession(getNextSession: (session: AccountSession) => Session): Promise<void> {
    return store.updateSession((session) =>
      isOwnSession(session) ? getNextSession(session) : session,
    );
  }

  function getTokens(path: string): SessionTokens {
    const session = store.getSession();
    if (!isOwnSession(session) || !session.tokens) throw new ApiError(path, 401);
    return session.tokens;
  }

  /** Only a 401 ends the sign-in. A network error or a server fault leaves the tokens as they are. */
  async function refreshTokens({ refreshToken }: SessionTokens): Promise<void> {
    const tokens = await createApiClient(server)
      .requestJson<SessionTokens>('/auth/refresh', { method: 'POST', json: { refreshToken } })
      .catch((error: unknown) => {
        if (hasStatus(error, 401)) return undefined;
        throw error;
      });
    await updateOwnSession((session) =>
      session.tokens?.refreshToken === refreshToken ? { ...session, tokens } : session,
    );
  }

  async function sendWithRefresh<Body>(
    path: string,
    sendRequest: (api: ApiClient) => Promise<Body>,
  ): Promise<Body> {
    const tokens = getTokens(path);
    try {
      return await sendRequest(createApiClient(server, tokens.sessionToken));
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }
    if (getTokens(path) === tokens) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = undefined));
      await pendingRefresh;
    }
    return sendRequest(createApiClient(server, getTokens(path).sessionToken));
  }

  /** Status 410 means that the account was deleted, on another device or on the web. */
  async function handleError(error: unknown): Promise<never> {
    if (hasStatus(error, 410)) await updateOwnSession(() => ({ type: 'erasing', userId }));
    throw error;
  }

  return {
    requestJson: <Body>(path: string, request?: ApiRequest) =>
      sendWithRefresh(path, (api) => api.requestJson<Body>(path, request)).catch(handleError),
    requestBytes: (path, request) =>
      sendWithRefresh(path, (api) => api.requestBytes(path, request)).catch(handleError),
  };
}

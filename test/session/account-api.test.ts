import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createAccountApi } from '../../mobile/src/sync/session/account-api.ts';
import { loadSessionStore } from '../../mobile/src/sync/session/session-store.ts';
import { createMemorySecureStore } from '../support/memory-secure-store.ts';
import { connectToServer } from '../support/server-connection.ts';
import { createTestServer } from '../support/test-server.ts';

const PULL_PATH = '/sync/pull?collection=wells&since=0';

let server;
beforeEach(async () => {
  server = await createTestServer();
});
afterEach(() => server.dispose());

async function createClient({ interceptRefresh } = {}) {
  const { user, ...tokens } = await server.signIn('first-user');
  const secureStore = createMemorySecureStore();
  const store = await loadSessionStore(secureStore);
  await store.updateSession(() => ({ type: 'account', user, tokens }));

  const { url, sendRequest } = connectToServer(server);
  const refreshUrls = [];
  async function recordRequest(requestUrl, init) {
    if (!requestUrl.endsWith('/auth/refresh')) return sendRequest(requestUrl, init);
    refreshUrls.push(requestUrl);
    return (await interceptRefresh?.()) ?? sendRequest(requestUrl, init);
  }
  const api = createAccountApi({ url, sendRequest: recordRequest }, store, user.id);
  return { api, store, secureStore, user, tokens, refreshUrls };
}

function expireSessionTokens() {
  server.setCurrentTime(Date.now() + millisecondsInDay);
}

it('refreshes once for concurrent requests', async () => {
  const { api, refreshUrls } = await createClient();
  expireSessionTokens();

  await Promise.all([api.requestJson(PULL_PATH), api.requestJson(PULL_PATH)]);

  expect(refreshUrls).toHaveLength(1);
});

it('stores the rotated refresh token', async () => {
  const { api, secureStore, tokens } = await createClient();
  expireSessionTokens();

  await api.requestJson(PULL_PATH);

  const storedTokens = (await loadSessionStore(secureStore)).getSession().tokens;
  expect(storedTokens.refreshToken).not.toBe(tokens.refreshToken);
});

it.each([
  ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ['status 503', () => new Response(null, { status: 503 })],
])('stays signed in when the refresh ends with %s', async (_description, interceptRefresh) => {
  const { api, store, tokens } = await createClient({ interceptRefresh });
  expireSessionTokens();

  await expect(api.requestJson(PULL_PATH)).rejects.toThrow();

  expect(store.getSession().tokens).toEqual(tokens);
});

it('keeps the account, without tokens, when the refresh token is revoked', async () => {
  const { api, store, user, tokens } = await createClient();
  await server.postJson('/auth/sign-out', { refreshToken: tokens.refreshToken });
  expireSessionTokens();

  await expect(api.requestJson(PULL_PATH)).rejects.toMatchObject({ status: 401 });

  expect(store.getSession()).toEqual({ type: 'account', user });
});

it('starts erasing when the account was deleted', async () => {
  const { api, store, user } = await createClient();
  await api.requestJson('/account', { method: 'DELETE' });

  await expect(api.requestJson(PULL_PATH)).rejects.toMatchObject({ status: 410 });

  expect(store.getSession()).toEqual({ type: 'erasing', userId: user.id });
});

it('never uses the tokens of the next user', async () => {
  const { api, store } = await createClient();
  const { user, ...tokens } = await server.signIn('second-user');

  await store.updateSession(() => ({ type: 'account', user, tokens }));

  await expect(api.requestJson(PULL_PATH)).rejects.toMatchObject({ status: 401 });
});

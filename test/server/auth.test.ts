import type { SessionTokens } from '@well/domain/accounts';
import { describe, expect, it } from 'vitest';
import { verifyDevIdToken } from '../../dev/server-fakes/dev-identities.ts';
import { REFRESH_TOKEN_LIFETIME_MS } from '../../server/src/auth/refresh-tokens.ts';
import { createSessionToken, SESSION_LIFETIME_MS } from '../../server/src/auth/session-tokens.ts';
import type { TestServer } from '../support/test-server.ts';
import { pullWells } from './support/account-requests.ts';
import { startServer } from './support/start-server.ts';
import { createTemporaryDirectory, findFilesContaining } from './support/temporary-files.ts';

function requestRefresh(server: TestServer, { refreshToken }: SessionTokens): Promise<Response> {
  return server.postJson('/auth/refresh', { refreshToken });
}

async function refreshTokens(server: TestServer, tokens: SessionTokens): Promise<SessionTokens> {
  return (await requestRefresh(server, tokens)).json();
}

describe('POST /auth/google', () => {
  it('returns the same user for the same subject', async () => {
    const server = await startServer();
    const first = await server.signIn('dev-owner');

    const second = await server.signIn('dev-owner');

    expect(second.user).toEqual({
      id: first.user.id,
      email: 'olivia@example.com',
      displayName: 'Olivia Hart',
    });
  });

  it('separates two subjects that have the same email', async () => {
    const profile = { email: 'same@example.com', isEmailVerified: true, displayName: 'Same' };
    const server = await startServer({
      verifyIdToken: async (subject) => ({ ...profile, provider: 'google', subject }),
    });

    const [first, second] = [await server.signIn('first'), await server.signIn('second')];

    expect(first.user.id).not.toBe(second.user.id);
  });

  it('responds with 401 to a refused ID token', async () => {
    const server = await startServer({ verifyIdToken: verifyDevIdToken });

    expect((await server.postJson('/auth/google', { idToken: 'unknown' })).status).toBe(401);
  });

  it('responds with 503 when the provider is unavailable', async () => {
    const server = await startServer({ verifyIdToken: () => Promise.reject(new Error('timeout')) });

    expect((await server.postJson('/auth/google', { idToken: 'token' })).status).toBe(503);
  });
});

describe('session tokens', () => {
  it('refuses a request without a token', async () => {
    const { app } = await startServer();

    expect((await app.request('/account', { method: 'DELETE' })).status).toBe(401);
  });

  it('refuses an expired token', async () => {
    const server = await startServer();
    const tokens = await server.signIn('alice');

    server.setCurrentTime(Date.now() + SESSION_LIFETIME_MS);

    expect((await pullWells(server, tokens)).status).toBe(401);
  });

  it('refuses a token that another secret signed', async () => {
    const server = await startServer();
    const { user } = await server.signIn('alice');

    const sessionToken = await createSessionToken(
      { ...server.services, sessionSecret: 'x'.repeat(32) },
      user.id,
    );

    expect((await pullWells(server, { sessionToken })).status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('issues a valid session token', async () => {
    const server = await startServer();
    const tokens = await server.signIn('alice');
    server.setCurrentTime(Date.now() + SESSION_LIFETIME_MS);

    const successor = await refreshTokens(server, tokens);

    expect((await pullWells(server, successor)).status).toBe(200);
  });

  it.each([0, 1])('accepts successor %i of a repeated request', async (index) => {
    const server = await startServer();
    const tokens = await server.signIn('alice');

    const successors = [await refreshTokens(server, tokens), await refreshTokens(server, tokens)];

    expect((await requestRefresh(server, successors[index]!)).status).toBe(200);
  });

  it('revokes the predecessor and the siblings of a used token', async () => {
    const server = await startServer();
    const predecessor = await server.signIn('alice');
    const sibling = await refreshTokens(server, predecessor);

    await refreshTokens(server, await refreshTokens(server, predecessor));

    expect((await requestRefresh(server, predecessor)).status).toBe(401);
    expect((await requestRefresh(server, sibling)).status).toBe(401);
  });

  it('refuses an expired token', async () => {
    const server = await startServer();
    const tokens = await server.signIn('alice');

    server.setCurrentTime(Date.now() + REFRESH_TOKEN_LIFETIME_MS);

    expect((await requestRefresh(server, tokens)).status).toBe(401);
  });

  it('stores no token in plain text', async () => {
    const dataDirectory = await createTemporaryDirectory();
    const server = await startServer({ dataDirectory });

    const { refreshToken } = await server.signIn('alice');

    expect(await findFilesContaining(dataDirectory, refreshToken.slice(-32))).toEqual([]);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes every token of that sign-in only', async () => {
    const server = await startServer();
    const otherDevice = await server.signIn('alice');
    const predecessor = await server.signIn('alice');
    const tokens = await refreshTokens(server, predecessor);

    await server.postJson('/auth/sign-out', { refreshToken: tokens.refreshToken });

    expect((await requestRefresh(server, tokens)).status).toBe(401);
    expect((await requestRefresh(server, predecessor)).status).toBe(401);
    expect((await requestRefresh(server, otherDevice)).status).toBe(200);
  });
});

describe.each(['/auth/google', '/auth/refresh', '/auth/sign-out'])('the body of %s', (path) => {
  it.each(['', '{', 'null', '[]', '{}', '{"idToken":1,"refreshToken":1}'])(
    'gets 400 if it is %j',
    async (body) => {
      const { app } = await startServer();

      expect((await app.request(path, { method: 'POST', body })).status).toBe(400);
    },
  );

  it('gets 413 above 16 KiB', async () => {
    const server = await startServer();

    expect((await server.postJson(path, 'x'.repeat(16 * 1024))).status).toBe(413);
  });
});

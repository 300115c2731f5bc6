import { auth } from '@googleapis/androidpublisher';
import type { HttpBindings } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import { describe, expect, it } from 'vitest';
import { createGooglePlayVerifier } from '../../../server/src/purchases/google-play-verifier.ts';
import { startLocalStore } from './support/local-store.ts';
import { RECHECK_TIME, startPurchaseServer } from './support/purchase-server.ts';

const PACKAGE_NAME = 'com.example.wells';
const TOKEN = 'secret-purchase-token';
const TOKEN_ROUTE = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/products/ad_free/tokens/:token`;

type Responder = (context: Context) => Response;

function respondWithPurchase(overrides: object = {}): Responder {
  return (context) => context.json({ purchaseState: 0, acknowledgementState: 0, ...overrides });
}

function respondWithError(status: number, reason: string): Responder {
  const error = { code: status, message: `Failed for ${TOKEN}`, errors: [{ reason }] };
  return () => Response.json({ error }, { status });
}

function resetConnection(context: Context): Response {
  (context.env as HttpBindings).incoming.socket.destroy();
  return context.body(null);
}

async function startGooglePlay(respondToGet = respondWithPurchase()) {
  const respondToPost: Responder = (context) => context.body(null, 204);
  const store = { respondToGet, respondToPost, postedActions: [] as string[] };
  const routes = new Hono();
  routes.get(TOKEN_ROUTE, (context) => store.respondToGet(context));
  routes.post(TOKEN_ROUTE, (context) => {
    store.postedActions.push(context.req.param('token'));
    return store.respondToPost(context);
  });
  // With a fixed access token, the SDK contacts no token endpoint or metadata server.
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'test-access-token' });
  const android = createGooglePlayVerifier({
    packageName: PACKAGE_NAME,
    auth: authClient,
    rootUrl: await startLocalStore(routes),
  });
  return { store, server: await startPurchaseServer({ purchaseVerifiers: { android } }) };
}

describe('a Google Play claim', () => {
  it.each([
    ['a valid token', 'active', respondWithPurchase()],
    ['a refunded token', 'refunded', respondWithPurchase({ purchaseState: 1 })],
    ['a pending token', 'pending', respondWithPurchase({ purchaseState: 2 })],
    ['a response for another product', 'rejected', respondWithPurchase({ productId: 'other' })],
    [
      "another product's token",
      'rejected',
      respondWithError(400, 'purchaseTokenDoesNotMatchProductId'),
    ],
    [
      "another app's token",
      'rejected',
      respondWithError(400, 'purchaseTokenDoesNotMatchPackageName'),
    ],
    ['a forged token', 'rejected', respondWithError(400, 'invalid')],
    ['a malformed token', 'rejected', respondWithError(400, 'invalidValue')],
    ['a mismatched token', 'rejected', respondWithError(400, 'purchaseTokenMismatch')],
    ['an invalidated token', 'rejected', respondWithError(410, 'purchaseTokenNoLongerValid')],
    ['an unknown token', 'rejected', respondWithError(404, 'purchaseTokenNotFound')],
    ['refused credentials', 503, respondWithError(401, 'permissionDenied')],
    ['an unknown packageName', 503, respondWithError(404, 'applicationNotFound')],
    ['an exhausted quota', 503, respondWithError(429, 'rateLimitExceeded')],
    ['an outage', 503, respondWithError(500, 'backendError')],
    ['a reset connection', 503, resetConnection],
    ['an unknown purchaseState', 503, respondWithPurchase({ purchaseState: 7 })],
  ])('answers %s with %s', async (_name, expectedStatus, respondToGet) => {
    const { server } = await startGooglePlay(respondToGet);

    expect(await server.claimToken(TOKEN, 'alice')).toBe(expectedStatus);
  });

  it('does not record a pending purchase', async () => {
    const { server } = await startGooglePlay(respondWithPurchase({ purchaseState: 2 }));

    await server.claimToken(TOKEN, 'alice');

    expect(await server.listPurchases('alice')).toEqual([]);
  });

  it('moves a reused token to the claiming account', async () => {
    const { server } = await startGooglePlay();
    await server.claimToken(TOKEN, 'alice');

    await server.claimToken(TOKEN, 'bob');

    expect(await server.listPurchases('alice')).toEqual([]);
    expect(await server.listPurchases('bob')).toMatchObject([{ active: true }]);
  });

  it('acknowledges an active purchase', async () => {
    const { server, store } = await startGooglePlay();

    await server.claimToken(TOKEN);

    expect(store.postedActions).toEqual([`${TOKEN}:acknowledge`]);
  });

  it.each([{ acknowledgementState: 1 }, { purchaseState: 1 }, { purchaseState: 2 }])(
    'does not acknowledge a purchase with %j',
    async (overrides) => {
      const { server, store } = await startGooglePlay(respondWithPurchase(overrides));

      await server.claimToken(TOKEN);

      expect(store.postedActions).toEqual([]);
    },
  );

  it('answers 503 if the acknowledgement fails', async () => {
    const { server, store } = await startGooglePlay();
    store.respondToPost = respondWithError(500, 'backendError');

    expect(await server.claimToken(TOKEN)).toBe(503);
  });

  it.each([
    [409, 'concurrentUpdate'],
    [400, 'invalidPurchaseState'],
  ])('records a purchase whose acknowledgement conflicts with %i %s', async (status, reason) => {
    const { server, store } = await startGooglePlay();
    store.respondToPost = respondWithError(status, reason);

    await server.claimToken(TOKEN, 'alice');

    expect(await server.listPurchases('alice')).toMatchObject([{ active: true }]);
  });

  it('sends a token with URL syntax as one path segment', async () => {
    const receivedTokens: unknown[] = [];
    const { server } = await startGooglePlay((context) => {
      receivedTokens.push(context.req.param('token'));
      return respondWithError(400, 'invalid')(context);
    });

    await server.claimToken('a/../b?c#d');

    expect(receivedTokens).toEqual(['a/../b?c#d']);
  });

  it.each([
    ['an error response', respondWithError(500, 'backendError')],
    ['a network error', resetConnection],
  ])('logs %s without the token', async (_name, respondToGet) => {
    const { server, store } = await startGooglePlay();
    await server.claimToken(TOKEN, 'alice');
    store.respondToGet = respondToGet;
    server.setCurrentTime(RECHECK_TIME);

    await server.claimToken(TOKEN);
    await server.recheckPurchases();

    expect(server.readLog()).toContain('Google Play request failed');
    expect(server.readLog()).not.toContain(TOKEN);
  });
});

describe('a Google Play re-check', () => {
  it.each([
    ['a refund', false, respondWithPurchase({ purchaseState: 1 })],
    ['an outage', true, respondWithError(500, 'backendError')],
    ['a changed packageName', true, respondWithError(400, 'purchaseTokenDoesNotMatchPackageName')],
  ])('after %s leaves active %s', async (_name, expectedActive, respondToGet) => {
    const { server, store } = await startGooglePlay();
    await server.claimToken(TOKEN, 'alice');
    store.respondToGet = respondToGet;
    server.setCurrentTime(RECHECK_TIME);

    await server.recheckPurchases();

    expect(await server.listPurchases('alice')).toMatchObject([{ active: expectedActive }]);
  });
});

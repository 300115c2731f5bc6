import { APIError, AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { Hono } from 'hono';
import { UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { createAppStoreVerifier } from '../../../server/src/purchases/app-store-verifier.ts';
import { startLocalStore } from './support/local-store.ts';
import { RECHECK_TIME, startPurchaseServer } from './support/purchase-server.ts';
import { createTransactionSigner } from './support/transaction-signer.ts';

const BUNDLE_ID = 'com.example.wells';
const TRANSACTION = {
  transactionId: '2000000123456789',
  bundleId: BUNDLE_ID,
  productId: 'ad_free',
  environment: 'Production',
};
const REFUND = { revocationDate: Date.parse(RECHECK_TIME) };

const trustedSigner = createTransactionSigner();
const untrustedSigner = createTransactionSigner();

type Responder = () => Response | Promise<Response>;
type SdkResponse = ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;

function signToken(overrides: object = {}): Promise<string> {
  return trustedSigner.signTransaction({ ...TRANSACTION, ...overrides });
}

async function createTamperedToken(): Promise<string> {
  const [header, , signature] = (await signToken({ productId: 'other' })).split('.');
  const payload = Buffer.from(JSON.stringify(TRANSACTION)).toString('base64url');
  return [header, payload, signature].join('.');
}

function respondWithTransaction(overrides: object = {}): Responder {
  return async () => Response.json({ signedTransactionInfo: await signToken(overrides) });
}

function respondWithError(status: number, errorCode?: APIError): Responder {
  return () => Response.json({ errorCode }, { status });
}

const respondWithNotFound = respondWithError(404, APIError.TRANSACTION_ID_NOT_FOUND);

async function startAppStore(
  respondToGet = respondWithTransaction(),
  overrides: { bundleId?: string; rootCertificate?: Buffer } = {},
) {
  const store = { respondToGet };
  const routes = new Hono();
  routes.get(`/inApps/v1/transactions/${TRANSACTION.transactionId}`, () => store.respondToGet());
  const origin = await startLocalStore(routes);

  // The library has no address option, and sends every request through this protected method.
  class LocalApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(path: string): SdkResponse {
      return fetch(origin + path) as unknown as SdkResponse;
    }
  }
  const ios = createAppStoreVerifier({
    bundleId: BUNDLE_ID,
    appAppleId: 1234,
    rootCertificate: trustedSigner.rootCertificate,
    createApiClient: (environment) =>
      new LocalApiClient(trustedSigner.privateKey, 'KEY', 'issuer', BUNDLE_ID, environment),
    ...overrides,
  });
  return { store, server: await startPurchaseServer({ purchaseVerifiers: { ios } }, 'ios') };
}

describe('an App Store claim', () => {
  it.each([
    [{ environment: 'Production' }, 'active'],
    [{ environment: 'Sandbox' }, 'active'],
    [{ environment: 'Xcode' }, 'rejected'],
    [{ environment: 'LocalTesting' }, 'rejected'],
    [{ productId: 'other' }, 'rejected'],
    [{ transactionId: '../history/1' }, 'rejected'],
    [REFUND, 'refunded'],
  ])('answers a transaction with %j with %s', async (overrides, expectedStatus) => {
    const { server } = await startAppStore(respondWithTransaction(overrides));

    expect(await server.claimToken(await signToken(overrides))).toBe(expectedStatus);
  });

  it("rejects another app's token", async () => {
    const { server } = await startAppStore(respondWithNotFound);

    expect(await server.claimToken(await signToken({ bundleId: 'com.example.other' }))).toBe(
      'rejected',
    );
  });

  it.each([
    ['an untrusted certificate chain', () => untrustedSigner.signTransaction(TRANSACTION)],
    ['a modified payload', createTamperedToken],
    ['no signature', () => new UnsecuredJWT(TRANSACTION).encode()],
    ['no JWS structure', () => 'fake-1'],
  ])('rejects a forged token with %s', async (_name, createToken) => {
    const { server } = await startAppStore();

    expect(await server.claimToken(await createToken())).toBe('rejected');
  });

  it.each([
    ['a refund after signing', 'refunded', respondWithTransaction(REFUND)],
    ['a transaction that is not listed yet', 503, respondWithNotFound],
    ['refused credentials', 503, respondWithError(401)],
    ['an exhausted quota', 503, respondWithError(429, APIError.RATE_LIMIT_EXCEEDED)],
    ['an outage', 503, respondWithError(500, APIError.GENERAL_INTERNAL)],
    ['an empty response', 503, () => Response.json({})],
  ])('answers %s with %s', async (_name, expectedStatus, respondToGet) => {
    const { server } = await startAppStore(respondToGet);

    expect(await server.claimToken(await signToken())).toBe(expectedStatus);
  });

  it.each([
    ['rootCertificate', { rootCertificate: untrustedSigner.rootCertificate }],
    ['bundleId', { bundleId: 'com.example.other' }],
  ])("answers 503 if the server's %s is wrong", async (_name, overrides) => {
    const { server } = await startAppStore(respondWithTransaction(), overrides);

    expect(await server.claimToken(await signToken())).toBe(503);
  });

  it('moves a reused transaction with a new signature to the claiming account', async () => {
    const { server } = await startAppStore();
    await server.claimToken(await signToken(), 'alice');

    await server.claimToken(await signToken(), 'bob');

    expect(await server.listPurchases('alice')).toEqual([]);
    expect(await server.listPurchases('bob')).toMatchObject([{ platform: 'ios', active: true }]);
  });

  it('logs a failure without the token or the transaction id', async () => {
    const { server } = await startAppStore(respondWithError(500));
    const token = await signToken();

    await server.claimToken(token);

    expect(server.readLog()).toContain('App Store request failed with status 500');
    expect(server.readLog()).not.toContain(token);
    expect(server.readLog()).not.toContain(TRANSACTION.transactionId);
  });
});

describe('an App Store re-check', () => {
  it.each([
    ['a refund', false, respondWithTransaction(REFUND)],
    ['an outage', true, respondWithError(500)],
    ['an unknown transaction', true, respondWithNotFound],
  ])('after %s leaves active %s', async (_name, expectedActive, respondToGet) => {
    const { server, store } = await startAppStore();
    await server.claimToken(await signToken(), 'alice');
    store.respondToGet = respondToGet;
    server.setCurrentTime(RECHECK_TIME);

    await server.recheckPurchases();

    expect(await server.listPurchases('alice')).toMatchObject([{ active: expectedActive }]);
  });
});

import { describe, expect, it } from 'vitest';
import type { TestServer } from '../../support/test-server.ts';
import { CLAIM_TIME, startPurchaseServer } from './support/purchase-server.ts';

function readPurchaseRows(server: TestServer) {
  return server.services.database.selectFrom('purchases').selectAll().execute();
}

describe('POST /purchases/claim', () => {
  it('records a repeated claim once', async () => {
    const server = await startPurchaseServer();

    await server.claimToken('fake-1', 'alice');
    await server.claimToken('fake-1', 'alice');

    expect(await server.listPurchases('alice')).toEqual([
      { productId: 'ad_free', platform: 'android', active: true, verifiedAt: CLAIM_TIME },
    ]);
  });

  it("verifies a guest's claim without recording it", async () => {
    const server = await startPurchaseServer();

    expect(await server.claimToken('fake-1')).toBe('active');
    expect(await readPurchaseRows(server)).toEqual([]);
  });

  it("keeps the owner after a guest's claim", async () => {
    const server = await startPurchaseServer();
    await server.claimToken('fake-1', 'alice');

    await server.claimToken('fake-1');

    expect(await server.listPurchases('alice')).toMatchObject([{ active: true }]);
  });

  it('does not record a rejected token', async () => {
    const server = await startPurchaseServer();

    expect(await server.claimToken('forged', 'alice')).toBe('rejected');
    expect(await readPurchaseRows(server)).toEqual([]);
  });

  it('rejects an unknown productId', async () => {
    const server = await startPurchaseServer();

    const response = await server.postClaim({ productId: 'other', purchaseToken: 'fake-1' });

    expect(await response.json()).toEqual({ status: 'rejected' });
  });

  it("revokes the owner's purchase when another user's claim finds a refund", async () => {
    const server = await startPurchaseServer();
    await server.claimToken('fake-1', 'alice');
    server.refundToken('fake-1');

    expect(await server.claimToken('fake-1', 'bob')).toBe('refunded');
    expect(await server.listPurchases('alice')).toMatchObject([{ active: false }]);
  });

  it('answers 503 without store credentials', async () => {
    const server = await startPurchaseServer({ purchaseVerifiers: {} });

    expect(await server.claimToken('fake-1', 'alice')).toBe(503);
  });

  it.each(['Bearer invalid', ''])('answers 401 to Authorization %j', async (Authorization) => {
    const server = await startPurchaseServer();

    const response = await server.postClaim({ purchaseToken: 'fake-1' }, { Authorization });

    expect(response.status).toBe(401);
  });

  it.each([
    ['a missing purchaseToken', 400, {}],
    ['a numeric purchaseToken', 400, { purchaseToken: 1 }],
    ['an unknown platform', 400, { purchaseToken: 'fake-1', platform: 'web' }],
    ['an oversized body', 413, { purchaseToken: 'x'.repeat(16 * 1024) }],
  ])('answers %s with %i', async (_name, expectedStatus, fields) => {
    const server = await startPurchaseServer();

    expect((await server.postClaim(fields)).status).toBe(expectedStatus);
  });

  it("limits the rate of a guest's claims", async () => {
    const server = await startPurchaseServer({ rateLimits: { purchaseClaim: 1 } });

    expect(await server.claimToken('fake-1')).toBe('active');
    expect(await server.claimToken('fake-1')).toBe(429);
  });
});

describe('GET /purchases', () => {
  it('answers 401 to a guest', async () => {
    const server = await startPurchaseServer();

    expect((await server.app.request('/purchases')).status).toBe(401);
  });

  it("omits other users' purchases", async () => {
    const server = await startPurchaseServer();
    await server.claimToken('fake-1', 'alice');

    expect(await server.listPurchases('bob')).toEqual([]);
  });
});

describe('DELETE /account', () => {
  it("deletes only that user's purchases", async () => {
    const server = await startPurchaseServer();
    await server.claimToken('fake-1', 'alice');
    await server.claimToken('fake-2', 'bob');
    const headers = await server.createHeaders('alice');

    await server.app.request('/account', { method: 'DELETE', headers });

    expect(await readPurchaseRows(server)).toMatchObject([{ storeId: 'fake-2' }]);
  });
});

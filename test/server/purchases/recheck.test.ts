import { describe, expect, it } from 'vitest';
import { recheckPurchases } from '../../../server/src/purchases/recheck-purchases.ts';
import { CLAIM_TIME, RECHECK_TIME, startPurchaseServer } from './support/purchase-server.ts';

const UNCHANGED_PURCHASE = { active: true, verifiedAt: CLAIM_TIME };

async function startServerWithDuePurchase() {
  const server = await startPurchaseServer();
  await server.claimToken('fake-1', 'alice');
  server.setCurrentTime(RECHECK_TIME);
  return server;
}

describe('recheckPurchases', () => {
  it('updates verifiedAt of an active purchase', async () => {
    const server = await startServerWithDuePurchase();

    await server.recheckPurchases();

    expect(await server.listPurchases('alice')).toMatchObject([
      { active: true, verifiedAt: RECHECK_TIME },
    ]);
  });

  it('skips a purchase verified less than a day ago', async () => {
    const server = await startServerWithDuePurchase();
    server.setCurrentTime(Date.parse(RECHECK_TIME) - 1);

    await server.recheckPurchases();

    expect(await server.listPurchases('alice')).toMatchObject([UNCHANGED_PURCHASE]);
  });

  it('changes nothing during an outage', async () => {
    const server = await startServerWithDuePurchase();
    server.setStoreOutage(true);

    await server.recheckPurchases();

    expect(await server.listPurchases('alice')).toMatchObject([UNCHANGED_PURCHASE]);
  });

  it('continues after a failed check', async () => {
    const server = await startPurchaseServer();
    await server.claimToken('fake-1', 'alice');
    await server.claimToken('fake-2', 'bob');
    server.setCurrentTime(RECHECK_TIME);
    server.setStoreOutage(true);

    await server.recheckPurchases();

    expect(server.readLog().match(/Purchase check failed/g)).toHaveLength(2);
  });

  it('stops when its signal is aborted', async () => {
    const server = await startServerWithDuePurchase();

    await recheckPurchases(server.services, AbortSignal.abort());

    expect(await server.listPurchases('alice')).toMatchObject([UNCHANGED_PURCHASE]);
  });
});

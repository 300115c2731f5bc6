import type { PurchaseStatus, PurchaseVerifier } from '../../server/src/purchases/verifier.ts';

type FakePurchaseVerifier = PurchaseVerifier & {
  refundToken: (purchaseToken: string) => void;
  setStoreOutage: (isEnabled: boolean) => void;
};

/** Accepts each token that starts with "fake-", and rejects all others. */
export function createFakePurchaseVerifier(): FakePurchaseVerifier {
  const refundedTokens = new Set<string>();
  let hasOutage = false;

  function fetchStatus(_productId: string, purchaseToken: string): Promise<PurchaseStatus> {
    if (hasOutage) return Promise.reject(new Error('Simulated store outage'));
    if (!purchaseToken.startsWith('fake-')) return Promise.resolve('rejected');
    return Promise.resolve(refundedTokens.has(purchaseToken) ? 'refunded' : 'active');
  }

  return {
    fetchStatus,
    async verifyToken(productId, purchaseToken) {
      const status = await fetchStatus(productId, purchaseToken);
      return status === 'rejected' ? { status } : { status, storeId: purchaseToken };
    },
    refundToken(purchaseToken) {
      refundedTokens.add(purchaseToken);
    },
    setStoreOutage(isEnabled) {
      hasOutage = isEnabled;
    },
  };
}

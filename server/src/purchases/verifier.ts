import type { ClaimResponse, PurchaseClaim } from '@well/domain/purchases';

/** Bounds one request to a store. */
export const STORE_TIMEOUT_MS = 8000;

export type Platform = PurchaseClaim['platform'];
export type PurchaseStatus = ClaimResponse['status'];

/** storeId is equal for all tokens of one purchase: the App Store signs a transaction repeatedly. */
export type Verification =
  { status: 'rejected' } | { status: Exclude<PurchaseStatus, 'rejected'>; storeId: string };

/** Both methods throw without a definite answer. The error is logged, so it holds no token. */
export type PurchaseVerifier = {
  verifyToken: (productId: string, purchaseToken: string) => Promise<Verification>;
  fetchStatus: (productId: string, storeId: string) => Promise<PurchaseStatus>;
};

/** A platform without credentials has no verifier. */
export type PurchaseVerifiers = Partial<Record<Platform, PurchaseVerifier>>;

export function getVerifier(verifiers: PurchaseVerifiers, platform: Platform): PurchaseVerifier {
  const verifier = verifiers[platform];
  if (!verifier) throw new Error(`No store credentials are configured for platform ${platform}`);
  return verifier;
}

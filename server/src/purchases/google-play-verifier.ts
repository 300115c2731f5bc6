import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { STORE_TIMEOUT_MS, type PurchaseStatus, type PurchaseVerifier } from './verifier.ts';

const STATUS_BY_PURCHASE_STATE = new Map<unknown, PurchaseStatus>([
  [0, 'active'],
  [1, 'refunded'],
  [2, 'pending'],
]);

/** These reasons concern the token. Others, such as applicationNotFound, concern the server. */
const REJECTION_REASONS = new Set<unknown>([
  'invalid',
  'invalidValue',
  'purchaseTokenDoesNotMatchPackageName',
  'purchaseTokenDoesNotMatchProductId',
  'purchaseTokenMismatch',
  'purchaseTokenNoLongerValid',
  'purchaseTokenNotFound',
]);

/** An acknowledgement fails with these reasons when the device or another claim also sends one. */
const ACKNOWLEDGEMENT_CONFLICT_REASONS = new Set<unknown>([
  'concurrentUpdate',
  'invalidPurchaseState',
]);

type GooglePlayOptions = {
  packageName: string;
  auth: NonNullable<androidpublisher_v3.Options['auth']>;
  /** Replaces the address of Google's API. */
  rootUrl?: string;
};

type SdkError = {
  code?: string | number;
  response?: { data?: { error?: { errors?: { reason?: string }[] } } };
};

function getErrorReason(error: unknown): string | undefined {
  return (error as SdkError).response?.data?.error?.errors?.[0]?.reason;
}

/** Omits the SDK error's message and properties, since the request URL holds the purchase token. */
function createRedactedError(error: unknown): Error {
  const { code = 'none' } = error as SdkError;
  const reason = getErrorReason(error) ?? 'none';
  return new Error(`Google Play request failed with code ${code} and reason ${reason}`);
}

export function createGooglePlayVerifier(options: GooglePlayOptions): PurchaseVerifier {
  const { packageName, auth, rootUrl } = options;
  const { products } = androidpublisher({
    version: 'v3',
    auth,
    rootUrl,
    timeout: STORE_TIMEOUT_MS,
    retry: false,
  }).purchases;

  /** Returns undefined if Google Play rejects token. */
  async function fetchPurchase(productId: string, token: string) {
    try {
      return (await products.get({ packageName, productId, token })).data;
    } catch (error) {
      if (REJECTION_REASONS.has(getErrorReason(error))) return undefined;
      throw createRedactedError(error);
    }
  }

  async function acknowledgePurchase(productId: string, token: string): Promise<void> {
    try {
      await products.acknowledge({ packageName, productId, token, requestBody: {} });
    } catch (error) {
      if (ACKNOWLEDGEMENT_CONFLICT_REASONS.has(getErrorReason(error))) return;
      throw createRedactedError(error);
    }
  }

  async function fetchStatus(productId: string, token: string): Promise<PurchaseStatus> {
    const purchase = await fetchPurchase(productId, token);
    if (purchase === undefined) return 'rejected';
    // productId is optional in the response.
    if (purchase.productId && purchase.productId !== productId) return 'rejected';
    const status = STATUS_BY_PURCHASE_STATE.get(purchase.purchaseState);
    if (!status) {
      throw new Error(`Google Play sent unknown purchaseState ${String(purchase.purchaseState)}`);
    }
    // Google Play refunds a purchase that is not acknowledged within 3 days.
    if (status === 'active' && !purchase.acknowledgementState) {
      await acknowledgePurchase(productId, token);
    }
    return status;
  }

  return {
    fetchStatus,
    async verifyToken(productId, purchaseToken) {
      const status = await fetchStatus(productId, purchaseToken);
      return status === 'rejected' ? { status } : { status, storeId: purchaseToken };
    },
  };
}

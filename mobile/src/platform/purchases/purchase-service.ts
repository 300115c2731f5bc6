import { AD_FREE_PRODUCT_ID, type PurchaseClaim } from '@well/domain/purchases';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { firstValueFrom, Observable } from 'rxjs';
import type { PurchaseService, StoreResult } from './types.ts';

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

async function finishPurchase(purchase: Purchase): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  await finishTransaction({ purchase, isConsumable: false });
}

/** Runs before each operation, because Google Play can drop the connection at any time. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

async function getPrice(): Promise<string> {
  await connectToStore();
  const products = await fetchProducts({ skus: [AD_FREE_PRODUCT_ID], type: 'in-app' });
  const price = products?.[0]?.displayPrice;
  if (!price) throw new Error(`The store has no price for product ${AD_FREE_PRODUCT_ID}`);
  return price;
}

export function createPurchaseService(platform: PurchaseClaim['platform']): PurchaseService {
  function convertPurchase(purchase: Purchase): StoreResult {
    const { productId, purchaseState, purchaseToken } = purchase;
    if ('revocationDateIOS' in purchase && purchase.revocationDateIOS)
      return { status: 'refunded' };
    if (purchaseState !== 'purchased' || !purchaseToken) return { status: 'pending' };
    return {
      status: 'purchased',
      claim: { productId, platform, purchaseToken },
      finishTransaction: () => finishPurchase(purchase),
    };
  }

  function addListener(onResult: (result: StoreResult) => void) {
    const subscription = purchaseUpdatedListener(
      (purchase) => {
        if (purchase.productId === AD_FREE_PRODUCT_ID) onResult(convertPurchase(purchase));
      },
      // A refund repeats the transaction id of its purchase, which the default would filter out.
      { dedupeTransactionIOS: false },
    );
    return () => subscription.remove();
  }

  async function getPurchase(): Promise<StoreResult> {
    await connectToStore();
    const purchases = await getAvailablePurchases();
    const purchase = purchases.find(({ productId }) => productId === AD_FREE_PRODUCT_ID);
    return purchase ? convertPurchase(purchase) : { status: 'notOwned' };
  }

  /** The outcome arrives as an event. A failure can also arrive as a rejection. */
  function observePurchaseRequest(): Observable<StoreResult> {
    return new Observable((subscriber) => {
      subscriber.add(addListener((result) => subscriber.next(result)));
      const errorSubscription = purchaseErrorListener((error) => subscriber.error(error));
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: AD_FREE_PRODUCT_ID }, google: { skus: [AD_FREE_PRODUCT_ID] } },
      }).catch((error: unknown) => subscriber.error(error));
      return () => errorSubscription.remove();
    });
  }

  /** expo-iap reports these regular outcomes as errors. */
  async function convertError(error: unknown): Promise<StoreResult> {
    const code = getErrorCode(error);
    if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
      return { status: 'pending' };
    if (code === ErrorCode.AlreadyOwned) return getPurchase();
    throw error;
  }

  return {
    getPrice,
    getPurchase,
    addListener,
    isActive: async () => (await getPurchase()).status === 'purchased',
    async buy() {
      await connectToStore();
      return firstValueFrom(observePurchaseRequest()).catch(convertError);
    },
    async restore() {
      await connectToStore();
      return restorePurchases().then(getPurchase, convertError);
    },
  };
}

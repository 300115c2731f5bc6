import { AD_FREE_PRODUCT_ID } from '@well/domain/purchases';
import type { PurchaseService, StoreResult } from '../../mobile/src/platform/purchases/types.ts';
import type { DevControls, StorePurchase } from './dev-controls.ts';

/** The dev server accepts a token that starts with `fake-`. */
export function createStorePurchase(id: string, status: StorePurchase['status']): StorePurchase {
  return { purchaseToken: `fake-${id}`, status, isFinished: false };
}

/** Answers instantly. The store account is storePurchase in controls, outside the app's storage. */
export function createFakePurchases(
  controls: DevControls,
  generateId: () => string,
): PurchaseService {
  function readPurchase(): StoreResult {
    const { storePurchase } = controls.getState();
    if (!storePurchase) return { status: 'notOwned' };
    const { status, purchaseToken } = storePurchase;
    if (status !== 'purchased') return { status };
    return {
      status,
      claim: { productId: AD_FREE_PRODUCT_ID, platform: 'android', purchaseToken },
      finishTransaction: () =>
        callStore(() =>
          controls.setState({ storePurchase: { ...storePurchase, isFinished: true } }),
        ),
    };
  }

  function buyProduct(): StoreResult {
    const { purchaseOutcome } = controls.getState();
    if (purchaseOutcome === 'failed') throw new Error('buy failed: purchaseOutcome is "failed"');
    if (purchaseOutcome === 'cancelled') return { status: 'cancelled' };
    controls.setState({ storePurchase: createStorePurchase(generateId(), purchaseOutcome) });
    return readPurchase();
  }

  function callStore<Result>(getResult: () => Result): Promise<Result> {
    return controls.getState().isStoreUnavailable
      ? Promise.reject(new Error('Store request failed: isStoreUnavailable is true'))
      : Promise.resolve().then(getResult);
  }

  return {
    getPrice: () => callStore(() => '$4.99'),
    buy: () => callStore(buyProduct),
    restore: () => callStore(readPurchase),
    isActive: () => callStore(() => readPurchase().status === 'purchased'),
    getPurchase: () => callStore(readPurchase),
    addListener(onResult) {
      let previousStatus = readPurchase().status;
      return controls.addChangeListener(() => {
        const result = readPurchase();
        if (result.status === previousStatus) return;
        previousStatus = result.status;
        onResult(result);
      });
    },
  };
}
